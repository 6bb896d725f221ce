import { chooseFiles } from './files.js';

// Scenes use these actions too, so they work in both languages.

/** From the Today tab, opens the session named `title`, which is a row or the hero card. */
export async function openRoster(page, title) {
  const heroButton = page.getByText(`${title} · `).locator('..').getByRole('button');
  await page.getByRole('button', { name: title }).or(heroButton).first().click();
}

export async function openSessionFiles(page, title) {
  await openRoster(page, title);
  await page.getByRole('button', { name: /^(Files|Fichiers)/ }).click();
}

export async function openFilePicker(page) {
  await page.getByRole('button', { name: /^(Add a file|Ajouter un fichier)$/ }).click();
}

export async function pickSessionFiles(page, files) {
  await openFilePicker(page);
  await chooseFiles(page.getByRole('button', { name: /Browse files|Parcourir les fichiers/ }), files);
}

export async function sendToAudience(page, audienceName) {
  await page.getByRole('radio', { name: audienceName }).first().click();
  await page.getByRole('button', { name: /^(Send|Envoyer)( \d|$)/ }).click();
}
