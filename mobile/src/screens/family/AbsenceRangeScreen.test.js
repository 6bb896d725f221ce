import { fireEvent, screen } from '@testing-library/react-native';
import { setOnline } from '../../../test/device';
import { pressText } from '../../../test/press';
import {
  buildReportedPlayer,
  buildSessionAt,
  expectSentUpdates,
  hugo,
  lea,
  mockSchedule,
  openSession,
  renderSchedule,
} from '../../../test/schedule';

function pickDate(label, date) {
  fireEvent.press(screen.getByLabelText(label));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), `${date}T12:00`);
}

async function renderForm(sessions, pageSize) {
  mockSchedule(sessions, pageSize);
  await renderSchedule();
  await pressText('Away for several days?');
}

// Only the first page of a sibling's schedule is prefetched.
async function renderFormWithPartlyCachedSibling() {
  const siblingSessions = ['2027-01-14T17:00', '2027-01-15T17:00'].map((startTime) =>
    buildSessionAt(startTime, { players: [hugo] }),
  );
  await renderForm([buildSessionAt('2027-01-13T17:00'), ...siblingSessions], 1);
}

async function submitForm(submitLabel) {
  fireEvent.press(screen.getByText('School'));
  await pressText(submitLabel);
}

it('reports the sessions from the start of the first day to the end of the last', async () => {
  await renderForm([
    buildSessionAt('2027-01-17T23:30'),
    buildSessionAt('2027-01-18T00:00', { id: 'first' }),
    buildSessionAt('2027-01-22T23:30', { id: 'last' }),
    buildSessionAt('2027-01-23T00:00'),
  ]);
  pickDate('First day', '2027-01-18');
  pickDate('Last day', '2027-01-22');

  await submitForm('Report 2 absences');

  await expectSentUpdates([
    { session_id: 'first', player_id: lea.id, status: 'excused', reason: 'school', source: 'family' },
    { session_id: 'last', player_id: lea.id, status: 'excused', reason: 'school', source: 'family' },
  ]);
});

it('lists sessions beyond the first page', async () => {
  await renderFormWithPartlyCachedSibling();

  fireEvent.press(screen.getByLabelText('Hugo'));
  pickDate('Last day', '2027-01-22');

  expect(await screen.findByText('Friday 15 January, 17:00')).toBeOnTheScreen();
});

it('reports only the chosen child of a shared session', async () => {
  await renderForm([buildSessionAt('2027-01-14T17:00', { players: [hugo, lea] })]);
  pickDate('Last day', '2027-01-22');

  await submitForm('Report 1 absence');

  await expectSentUpdates([{ player_id: lea.id }]);
});

it('reports each chosen child of a shared session once', async () => {
  await renderForm([buildSessionAt('2027-01-14T17:00', { players: [hugo, lea] })]);
  fireEvent.press(screen.getByLabelText('Hugo'));
  pickDate('Last day', '2027-01-22');

  await submitForm('Report 2 absences');

  await expectSentUpdates([{ player_id: hugo.id }, { player_id: lea.id }]);
});

it('skips sessions that have started, are cancelled or are already reported', async () => {
  await renderForm([
    buildSessionAt('2027-01-13T09:30'),
    buildSessionAt('2027-01-14T17:00', { cancelled_at: '2027-01-12T08:00:00.000Z' }),
    buildSessionAt('2027-01-15T17:00', { players: [buildReportedPlayer(lea)] }),
    buildSessionAt('2027-01-16T17:00', { id: 'reportable' }),
  ]);
  pickDate('Last day', '2027-01-22');

  await submitForm('Report 1 absence');

  await expectSentUpdates([{ session_id: 'reportable' }]);
});

it('withdraws the reports of the range', async () => {
  await renderForm([
    buildSessionAt('2027-01-14T17:00'),
    buildSessionAt('2027-01-15T17:00', { id: 'inside', players: [buildReportedPlayer(lea)] }),
    buildSessionAt('2027-01-29T17:00', { players: [buildReportedPlayer(lea)] }),
  ]);
  pickDate('Last day', '2027-01-22');

  await pressText('Withdraw');

  await expectSentUpdates([{ session_id: 'inside', status: 'expected' }]);
});

it('queues the reports offline, from the cached schedule', async () => {
  await renderForm([buildSessionAt('2027-01-14T17:00'), buildSessionAt('2027-01-29T17:00')]);
  setOnline(false);
  pickDate('Last day', '2027-01-22');

  await submitForm('Report 1 absence');

  expect(await screen.findByLabelText('Excused, waiting to be sent')).toBeOnTheScreen();
});

it('waits for the network when the cached schedule ends within the range', async () => {
  await renderFormWithPartlyCachedSibling();
  setOnline(false);

  fireEvent.press(screen.getByLabelText('Hugo'));
  pickDate('Last day', '2027-01-22');

  await screen.findByText('You’re offline');
  expect(screen.getByLabelText('Report absence')).toBeDisabled();
});

it('has nothing to submit for a range without sessions', async () => {
  await renderForm([buildSessionAt('2027-01-29T17:00')]);

  pickDate('Last day', '2027-01-22');

  await screen.findByText('No upcoming session falls between these dates.');
  expect(screen.getByLabelText('Report absence')).toBeDisabled();
});

it('requires a child, a last day and a reason', async () => {
  await renderForm([buildSessionAt('2027-01-14T17:00')]);
  fireEvent.press(screen.getByLabelText('Léa'));

  fireEvent.press(screen.getByText('Report absence'));

  await screen.findByText('Choose at least one child.');
  expect(screen.getAllByText('Make a choice to continue.')).toHaveLength(2);
});

it('clears a last day that precedes the new first day', async () => {
  await renderForm([buildSessionAt('2027-01-14T17:00')]);
  pickDate('Last day', '2027-01-22');

  pickDate('First day', '2027-01-25');

  expect(screen.getByLabelText('Last day')).toHaveTextContent('Choose');
});

it('starts on the day of the session whose sheet opened it', async () => {
  mockSchedule([buildSessionAt('2027-01-20T17:00')]);
  await renderSchedule();
  await openSession();

  fireEvent.press(screen.getAllByText('Away for several days?').at(-1));

  expect(screen.getByLabelText('First day')).toHaveTextContent('20 Jan');
});
