import { buildMessage, buildParticipant } from '../../../test/records';
import { applyUnsentChanges, buildRows } from './rows';

const mother = { id: 'mother', display_name: 'Claire', role: 'family' };
const father = { id: 'father', display_name: 'Thomas', role: 'family' };
const coach = { id: 'coach', display_name: 'Julien', role: 'coach' };

/** Builds the mother's rows. `readSequences` has the read position of the other participants, by id. */
function buildMotherRows(messageFields, { readSequences = {}, ...options } = {}) {
  const participants = [coach, mother, father].map((account) =>
    buildParticipant(account, { read_sequence: readSequences[account.id] ?? 0, read_at: 'read-time' }),
  );
  const messages = messageFields.map((fields, index) =>
    buildMessage({ sender: coach, sequence: index + 1, ...fields }),
  );
  return buildRows({
    thread: { participants },
    messages,
    accountId: mother.id,
    readSequence: Infinity,
    ...options,
  });
}

function listStatuses(rows) {
  return rows.filter(({ type }) => type === 'message').map(({ status }) => status);
}

describe('headings', () => {
  it('separates the days at local midnight', () => {
    const rows = buildMotherRows(
      ['2027-01-12T23:59', '2027-01-13T00:00', '2027-01-13T23:59'].map((sent_at) => ({ sent_at })),
    );

    expect(rows.filter(({ isNewDay }) => isNewDay).map(({ message }) => message.sequence)).toEqual([1, 2]);
  });

  it('starts a run at each change of sender', () => {
    const rows = buildMotherRows([{}, {}, { sender: father }]);

    expect(rows.map(({ type }) => type)).toEqual(['heading', 'message', 'message', 'heading', 'message']);
  });

  it('marks the first message after the read position', () => {
    const rows = buildMotherRows([{}, {}, {}], { readSequence: 1 });

    expect(rows.filter(({ isFirstUnread }) => isFirstUnread).map(({ message }) => message.sequence)).toEqual([
      2,
    ]);
  });

  it('gives the first message none while older ones may precede it', () => {
    expect(buildMotherRows([{}], { hasOlder: true }).map(({ type }) => type)).toEqual(['message']);
  });
});

describe('delivery statuses', () => {
  const ownMessage = { sender: mother };

  it('appear under the last read and the last sent message', () => {
    const rows = buildMotherRows(Array(4).fill(ownMessage), { readSequences: { coach: 2 } });

    expect(listStatuses(rows).map((status) => status?.name)).toEqual([undefined, 'read', undefined, 'sent']);
  });

  it('names the reader, so that the other guardian is not taken for the coach', () => {
    const rows = buildMotherRows([ownMessage], { readSequences: { father: 1 } });

    expect(listStatuses(rows)).toEqual([
      { name: 'read', readerNames: ['Thomas'], isReadByAll: false, readAt: 'read-time' },
    ]);
  });

  it('gives no time when the reader has read a later message since', () => {
    const rows = buildMotherRows([ownMessage, { sender: father }], { readSequences: { coach: 2 } });

    expect(listStatuses(rows)[0].readAt).toBeNull();
  });
});

it('shows once a message that a catch-up brings while it is still queued', () => {
  const message = buildMessage({ sender: mother, sequence: 1 });

  const messages = applyUnsentChanges(
    { messages: [message], firstSequence: 1 },
    [{ id: message.id, entry: {} }],
    [],
  );

  expect(messages).toEqual([message]);
});
