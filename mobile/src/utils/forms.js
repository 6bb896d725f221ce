/**
 * Returns the entries of `fields` that differ from `initialFields`, so that an edit does not overwrite
 * another person's change. The API takes `linkedNames` only together: if one differs, all are returned.
 */
export function pickChangedFields(initialFields, fields, linkedNames = []) {
  const hasChanged = (name) => JSON.stringify(fields[name]) !== JSON.stringify(initialFields[name]);
  const isIncluded = (name) => (linkedNames.includes(name) ? linkedNames.some(hasChanged) : hasChanged(name));
  return Object.fromEntries(Object.entries(fields).filter(([name]) => isIncluded(name)));
}
