import { mergeExercises } from './mergeExercises';

// "a b2" is the exercises "a" with 1 set and "b" with 2. In a result, "*" marks an incoming exercise.
function parseExercises(text) {
  return text
    .split(' ')
    .filter(Boolean)
    .map(([name, sets = '1']) => ({ name, sets: Number(sets) }));
}

function formatExercise({ name, sets, is_incoming }) {
  return `${name}${sets > 1 ? sets : ''}${is_incoming ? '*' : ''}`;
}

function mergeTexts(base, draft, saved) {
  return mergeExercises({
    base: parseExercises(base),
    draft: parseExercises(draft),
    saved: parseExercises(saved),
  });
}

it.each([
  ['additions on both sides', 'a', 'a b', 'a c', 'a b c*'],
  ['two new programmes', '', 'a', 'b', 'a b*'],
  ['edits of different exercises', 'a b c', 'a2 b c', 'a b c3', 'a2 b c3*'],
  ['edits of the same exercise, keeping both', 'a b', 'a2 b', 'a3 b', 'a2 a3* b'],
  ['the same edit on both sides', 'a b', 'a2 b', 'a2 b c', 'a2 b c*'],
  ['removals on both sides', 'a b c', 'b c', 'a b', 'b'],
  ['a removal and the other editor’s edit', 'a b', 'b', 'a2 b', 'a2* b'],
  ['an edit and the other editor’s removal', 'a b', 'a2 b', 'b', 'a2 b'],
  ['a new order and the other editor’s addition', 'a b', 'b a', 'a b c', 'b a c*'],
  ['an addition and the other editor’s new order', 'a b', 'a b c', 'b a', 'b a c'],
  ['a repeated exercise', 'a b', 'a b a', 'a b2', 'a b2* a'],
])('merges %s', (_description, base, draft, saved, expected) => {
  expect(mergeTexts(base, draft, saved).exercises.map(formatExercise).join(' ')).toBe(expected);
});

it('names the exercises that the other editor removed, but not those that they edited', () => {
  expect(mergeTexts('a b c', 'a b c d', 'a2 c').removedNames).toEqual(['b']);
});
