import {
  addOlderPage,
  applyChanges,
  createHistory,
  hasOlderMessages,
  keepLatestMessages,
  listLoadedMessages,
  mergeMessages,
} from './history';

function buildText(sequence) {
  return { id: `message-${sequence}`, sequence, revision: sequence, body: `Text ${sequence}` };
}

function buildDeletion(sequence, revision) {
  return { ...buildText(sequence), revision, body: null };
}

function buildPage(sequences) {
  return { data: sequences.map(buildText), meta: { next_cursor: sequences.at(-1) > 1 ? 'cursor' : null } };
}

function listBodies(history) {
  return listLoadedMessages(history).map(({ body }) => body);
}

it('keeps its revision when it receives the account’s own message, so the catch-up fills the gap', () => {
  const history = mergeMessages(createHistory(buildPage([1])), [buildText(3)]);

  expect(history.revision).toBe(1);
});

it('lists once a message that it receives twice', () => {
  const history = mergeMessages(createHistory(buildPage([1])), [buildText(2)]);

  expect(listBodies(applyChanges(history, [buildText(2)]))).toEqual(['Text 1', 'Text 2']);
});

it('orders a late message by its sequence', () => {
  const history = mergeMessages(createHistory(buildPage([1])), [buildText(3)]);

  expect(listBodies(applyChanges(history, [buildText(2)]))).toEqual(['Text 1', 'Text 2', 'Text 3']);
});

it('does not show the deletion of a message that is not loaded', () => {
  const history = applyChanges(createHistory(buildPage([3])), [buildDeletion(1, 4)]);

  expect(listBodies(history)).toEqual(['Text 3']);
});

it('does not restore a deleted text from an older page that was requested before the deletion', () => {
  const history = applyChanges(createHistory(buildPage([3])), [buildDeletion(1, 4)]);

  expect(listBodies(addOlderPage(history, buildPage([2, 1])))).toEqual([null, 'Text 2', 'Text 3']);
});

it.each([
  [[], false],
  [[2, 1], false],
  [[3, 2], true],
])('after the page %j, has older messages: %s', (sequences, expected) => {
  expect(hasOlderMessages(createHistory(buildPage(sequences)))).toBe(expected);
});

it('advances firstSequence when it drops older messages', () => {
  const history = keepLatestMessages(createHistory(buildPage([3, 2, 1])), 2);

  expect(history).toEqual({ messages: [buildText(2), buildText(3)], firstSequence: 2, revision: 3 });
});
