// These actions work in both languages.

export function openMediaTab(page) {
  return page.getByRole('tab', { name: /^(Media|Médias)$/ }).click();
}

/** Opens a player's feed from the staff's Media tab. */
export async function openPlayerFeed(page, fullName) {
  await openMediaTab(page);
  await page.getByRole('button', { name: fullName, exact: true }).click();
}
