// These actions work in both languages.

const LONG_PRESS_DURATION_MS = 600;

export function openMessagesTab(page) {
  return page.getByRole('tab', { name: /^Messages/ }).click();
}

export function getComposer(page) {
  return page.getByRole('textbox', { name: 'Message', exact: true });
}

export async function writeMessage(page, text) {
  await getComposer(page).fill(text);
  await page.getByRole('button', { name: /^(Send|Envoyer)$/ }).click();
}

/** Locates the bubbles of the open thread whose label has `content`. */
export function getBubble(page, content) {
  return page.getByTestId('message-list').getByLabel(content);
}

export function longPressBubble(page, content) {
  return getBubble(page, content).click({ delay: LONG_PRESS_DURATION_MS, position: { x: 20, y: 8 } });
}
