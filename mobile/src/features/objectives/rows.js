// The form holds one row per objective: its `text`, and the `savedText` of the item that it edits, if any.

export function createRow(text = '') {
  return { text, savedText: null };
}

export function createSavedRow(item) {
  return { text: item, savedText: item };
}

/** Returns the item that the API stores for `text`: one trimmed line. */
export function toItem(text) {
  return text.normalize().replace(/\s+/g, ' ').trim();
}

/** Returns the API's fields for `rows`. A reworded item of `savedObjective` stays achieved. */
export function toObjectiveFields(rows, savedObjective) {
  const listItems = (itemRows) => [...new Set(itemRows.map(({ text }) => toItem(text)))].filter(Boolean);
  const isAchieved = ({ text, savedText }) =>
    savedObjective?.achieved_items.includes(savedText ?? toItem(text));
  return {
    items: listItems(rows),
    achieved_items: listItems(rows.filter(isAchieved)),
    version: savedObjective?.version,
  };
}

/** Applies to `rows` what a colleague changed from `baseItems` to `latestItems`. Edited rows always stay. */
export function mergeRows(rows, baseItems, latestItems) {
  const keptRows = rows.filter(
    ({ text, savedText }) => text !== savedText || latestItems.includes(savedText),
  );
  const knownItems = [...baseItems, ...keptRows.map(({ text }) => toItem(text))];
  const addedItems = latestItems.filter((item) => !knownItems.includes(item));
  const mergedRows = [...keptRows, ...addedItems.map(createSavedRow)];
  return mergedRows.length > 0 ? mergedRows : [createRow()];
}
