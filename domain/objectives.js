export const OBJECTIVE_WRITE_RULE = { isCollaborative: true };

export const MAX_OBJECTIVE_ITEM_COUNT = 12;
export const MAX_OBJECTIVE_ITEM_LENGTH = 200;

export function listUnfinishedItems({ items, achieved_items }) {
  return items.filter((item) => !achieved_items.includes(item));
}

/** Whether an edit does more than remove items, reorder them or reword a single one. */
export function hasNewItems(previousItems, items) {
  const unknownItems = items.filter((item) => !previousItems.includes(item));
  return items.length > previousItems.length || unknownItems.length > 1;
}
