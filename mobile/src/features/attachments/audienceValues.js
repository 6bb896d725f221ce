// The value of an audience field is `staff`, `families` or the id of a group.

export function toAudienceValue({ audience, group_id }) {
  return group_id ?? audience;
}

/** Returns the API's `{ audience, group_id }`. */
export function toAudienceFields(value) {
  const isGroupId = value !== 'staff' && value !== 'families';
  return isGroupId ? { audience: 'group', group_id: value } : { audience: value, group_id: null };
}
