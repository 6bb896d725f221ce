// Exercises have no id, so an edit counts as a removal and an addition. When two editors change the same
// exercise, both versions remain.

/** Returns `{ key, exercise }` entries. Equal exercises of one list get distinct keys. */
function toEntries(exercises) {
  const contents = exercises.map(({ name, sets, reps, reps_unit, per_week, note }) =>
    JSON.stringify([name, sets, reps, reps_unit, per_week, note]),
  );
  return contents.map((content, index) => {
    const duplicateCount = contents.slice(0, index).filter((other) => other === content).length;
    return { key: `${content} ${duplicateCount}`, exercise: exercises[index] };
  });
}

function hasEntry(entries, { key }) {
  return entries.some((entry) => entry.key === key);
}

function subtractEntries(entries, otherEntries) {
  return entries.filter((entry) => !hasEntry(otherEntries, entry));
}

function isReordered(baseEntries, entries) {
  const keptEntries = entries.filter((entry) => hasEntry(baseEntries, entry));
  return baseEntries
    .filter((entry) => hasEntry(entries, entry))
    .some(({ key }, index) => key !== keptEntries[index].key);
}

/** Applies to `entries` the removals and additions that led from `baseEntries` to `changedEntries`. */
function applyChanges(entries, baseEntries, changedEntries) {
  const result = subtractEntries(entries, subtractEntries(baseEntries, changedEntries));
  for (const entry of subtractEntries(changedEntries, [...baseEntries, ...entries])) {
    result.splice(changedEntries.indexOf(entry), 0, entry);
  }
  return result;
}

/**
 * Merges the `draft` and another editor's `saved` exercises, which both started from `base`. Returns the
 * `exercises`, with `is_incoming` on those that the other editor added or changed, and the `removedNames`.
 */
export function mergeExercises({ base, draft, saved }) {
  const [baseEntries, draftEntries, savedEntries] = [base, draft, saved].map(toEntries);
  const entries = isReordered(baseEntries, draftEntries)
    ? applyChanges(draftEntries, baseEntries, savedEntries)
    : applyChanges(savedEntries, baseEntries, draftEntries);
  const exercises = entries.map((entry) => ({
    ...entry.exercise,
    is_incoming: !hasEntry(draftEntries, entry),
  }));
  const names = exercises.map((exercise) => exercise.name);
  return { exercises, removedNames: draft.map(({ name }) => name).filter((name) => !names.includes(name)) };
}
