/** Returns a copy of `items` with `item` removed if it is present, and appended otherwise. */
export function toggleItem(items, item) {
  return items.includes(item) ? items.filter((otherItem) => otherItem !== item) : [...items, item];
}
