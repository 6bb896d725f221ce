import { fireEvent, screen } from '@testing-library/react-native';
import { mockError } from '../../../test/apiMock';
import { setServerTime } from '../../../test/clock';
import { setOnline } from '../../../test/device';
import { waitForElementCount } from '../../../test/elements';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount } from '../../../test/records';
import { restartApp } from '../../../test/renderApp';
import {
  buildReportedPlayer,
  buildSessionAt,
  findSession,
  hugo,
  lea,
  mockSchedule,
  renderSchedule,
} from '../../../test/schedule';

const training = buildSessionAt('2027-01-13T17:00');
const fitness = buildSessionAt('2027-01-15T18:00', { title: 'Fitness', court: 'Gym' });
const siblingSession = buildSessionAt('2027-01-14T17:00', { title: 'U10 Green', players: [hugo] });

function listHeadings() {
  return screen.getAllByRole('heading').map((heading) => heading.props.children);
}

async function showPastSessions() {
  await pressText('Past');
}

function switchToHugo() {
  fireEvent.press(screen.getByLabelText('Léa, switch child'));
  fireEvent.press(screen.getByText('Hugo Martin'));
}

describe('the hero card', () => {
  it('describes the next session', async () => {
    mockSchedule([training]);

    await renderSchedule();

    expect(await findSession('U12 Competition')).toHaveTextContent(
      [
        'Next session · in 7 hours',
        '17:00 – 18:30',
        'U12 Competition',
        'Expected',
        'Court 3',
        'Julien Roche',
      ].join(''),
    );
  });

  it('shows a session in progress', async () => {
    mockSchedule([buildSessionAt('2027-01-13T09:30'), fitness]);

    await renderSchedule();

    expect(await findSession('U12 Competition')).toHaveTextContent(/^In progress/);
  });

  it('skips a cancelled session, which stays in the list', async () => {
    mockSchedule([{ ...training, cancelled_at: '2027-01-12T08:00:00.000Z' }, fitness]);

    await renderSchedule();

    expect(await findSession('Fitness')).toHaveTextContent(/^Next session · Friday 15 January/);
    expect(await findSession('U12 Competition')).toHaveTextContent(/Cancelled/);
  });
});

describe('upcoming sessions', () => {
  it('show their date, time, court, coach and status', async () => {
    mockSchedule([training, { ...fitness, players: [buildReportedPlayer(lea)] }]);

    await renderSchedule();

    const row = await findSession('Fitness');
    expect(row).toHaveTextContent(/^Fri15.*18:00 – 19:30 · GymJulien Roche/);
    expect(row).toHaveTextContent(/Excused/);
  });

  it('are grouped by week, from Monday', async () => {
    const startTimes = ['2027-01-17T23:00', '2027-01-18T00:30', '2027-01-27T17:00'];
    mockSchedule([training, ...startTimes.map((startTime) => buildSessionAt(startTime))]);

    await renderSchedule();

    await screen.findByText('25 Jan – 31 Jan');
    expect(listHeadings()).toEqual(['Schedule', 'This week', 'Next week', '25 Jan – 31 Jan']);
  });

  it('name their organisation only when it is not the club', async () => {
    mockSchedule([training, { ...fitness, org_id: 'committee', organisation_name: 'Comité du Finistère' }]);

    await renderSchedule();

    expect(await findSession('Fitness')).toHaveTextContent(/Comité du Finistère/);
    expect(screen.queryByText('TC Les Tilleuls')).not.toBeOnTheScreen();
  });

  it('exclude a session that the child left after a report', async () => {
    mockSchedule([{ ...training, players: [buildReportedPlayer(lea)], player_ids: [] }, fitness]);

    await renderSchedule();

    await screen.findByText('Fitness');
    expect(screen.queryByText('U12 Competition')).not.toBeOnTheScreen();
  });

  it('load their next page at the end of the list', async () => {
    mockSchedule([training, fitness, buildSessionAt('2027-01-16T10:00', { title: 'Match play' })], 2);

    await renderSchedule();

    expect(await screen.findByText('Match play')).toBeOnTheScreen();
  });
});

describe('past sessions', () => {
  it('are grouped by week, latest first', async () => {
    const startTimes = ['2026-12-16T17:00', '2027-01-06T17:00', '2027-01-12T17:00'];
    mockSchedule(startTimes.map((startTime) => buildSessionAt(startTime)));
    await renderSchedule();

    await showPastSessions();

    await waitForElementCount(() => screen.queryAllByText('U12 Competition'), 3);
    expect(listHeadings()).toEqual(['Schedule', 'This week', 'Last week', '14 Dec – 20 Dec 2026']);
  });

  it.each([
    ['late', 'Late'],
    ['expected', 'Not marked'],
  ])('show the status %s as "%s"', async (status, expectedLabel) => {
    mockSchedule([buildSessionAt('2027-01-06T17:00', { players: [{ ...lea, status }] })]);
    await renderSchedule();

    await showPastSessions();

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  });
});

describe('offline on the next day', () => {
  async function restartOfflineOnNextDay() {
    mockSchedule([training, siblingSession, fitness]);
    const adapters = await renderSchedule();
    await screen.findByText('Fitness');
    setOnline(false);
    setServerTime('2027-01-14T10:00');
    await restartApp(adapters);
  }

  it('moves the hero card to the next session', async () => {
    await restartOfflineOnNextDay();

    expect(await findSession('Fitness')).toHaveTextContent(/^Next session · Tomorrow/);
  });

  it('lists the previous day’s session as past', async () => {
    await restartOfflineOnNextDay();

    await showPastSessions();

    expect(await screen.findByText('U12 Competition')).toBeOnTheScreen();
  });

  it('has the schedule of a sibling who was never selected', async () => {
    await restartOfflineOnNextDay();

    switchToHugo();

    expect(await screen.findByText('U10 Green')).toBeOnTheScreen();
  });
});

describe('the player switcher', () => {
  it('shows only the sessions of the selected child', async () => {
    mockSchedule([training, siblingSession]);
    await renderSchedule();
    await screen.findByText('U12 Competition');

    switchToHugo();

    await screen.findByText('U10 Green');
    expect(screen.queryByText('U12 Competition')).not.toBeOnTheScreen();
  });

  it('gives the next session of the other child', async () => {
    mockSchedule([training, siblingSession]);
    await renderSchedule();

    await pressLabel('Léa, switch child');

    expect(await screen.findByText('Next session · Tomorrow, 17:00')).toBeOnTheScreen();
  });

  it('takes a coach with one child back to the staff tabs', async () => {
    await renderSchedule({ account: buildAccount({ role: 'coach', players: [lea] }) });
    await pressLabel('My account');
    await pressText('Switch to family view');

    await pressLabel('Léa, switch view');
    await pressText('Switch to staff view');

    expect(await screen.findByText('My sessions')).toBeOnTheScreen();
  });

  it('offers no choice with one child', async () => {
    await renderSchedule({ account: buildAccount({ players: [lea] }) });

    expect(screen.getByText('Léa')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Léa, switch child')).not.toBeOnTheScreen();
  });
});

it('explains an empty schedule', async () => {
  await renderSchedule();

  expect(await screen.findByText('No sessions scheduled yet')).toBeOnTheScreen();
});

it('tells a family without a linked child whom to ask', async () => {
  await renderSchedule({ account: buildAccount() });

  expect(screen.getByText(/^Ask TC Les Tilleuls to link your child/)).toBeOnTheScreen();
});

it('retries a failed load', async () => {
  mockError('GET /sessions', 429, 'RATE_LIMITED');
  await renderSchedule();
  await screen.findByText('This didn’t load');
  mockSchedule([training]);

  fireEvent.press(screen.getByText('Retry'));

  expect(await screen.findByText('U12 Competition')).toBeOnTheScreen();
});
