import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { mockData, mockRoute } from '../../../test/apiMock';
import { pickDateTime, typeText } from '../../../test/fields';
import {
  ADAM,
  COACH,
  fillAssignmentFields,
  LEA,
  renderPlanningScreen,
  SERIES,
  SERIES_SESSIONS,
} from '../../../test/planning';
import { pressButton, pressText } from '../../../test/press';
import { buildSeries } from '../../../test/records';
import { waitForBody, waitForRequest } from '../../../test/requests';

const HOLIDAY = { start_date: '2027-01-23', end_date: '2027-01-31' };
const OTHER_SERIES = buildSeries({
  title: 'École de tennis',
  weekday_index: 6,
  start_date: '2026-09-07',
  end_date: '2027-02-07',
  skipped_ranges: [HOLIDAY],
});
const SERIES_PATH = `/session-series/${SERIES.id}`;

function renderSeries(routeName, account) {
  return renderPlanningScreen(routeName, {
    params: { seriesId: SERIES.id },
    series: [SERIES, OTHER_SERIES],
    sessions: SERIES_SESSIONS,
    account,
  });
}

async function toggleHoliday() {
  fireEvent.press(await screen.findByRole('checkbox', { name: /23 Jan – 31 Jan/ }));
}

describe('class list', () => {
  it('searches without accents', async () => {
    await renderSeries('Sessions');
    await screen.findByText('École de tennis');

    fireEvent.changeText(screen.getByLabelText('Class, day or coach'), 'ecole');

    await waitFor(() => expect(screen.queryByText('U12 Competition')).not.toBeOnTheScreen());
    expect(screen.getByText('École de tennis')).toBeOnTheScreen();
  });

  it('has no search field without a class', async () => {
    await renderPlanningScreen('Sessions');

    await screen.findByText('No weekly classes yet');

    expect(screen.queryByLabelText('Class, day or coach')).not.toBeOnTheScreen();
  });

  it('leads from its empty state to a class that runs to the end of the school year', async () => {
    await renderPlanningScreen('Sessions');

    await pressButton('New weekly class');

    expect(await screen.findByRole('button', { name: 'End date' })).toHaveTextContent('30 Jun 2027');
  });

  it('drops its empty state while the first class is fetched', async () => {
    await renderPlanningScreen('Sessions');
    await pressButton('New weekly class');
    await typeText('Class name', 'U10');
    fireEvent.press(screen.getByRole('radio', { name: 'Sunday' }));
    await pickDateTime('Start time', '2027-01-11T09:30');
    await fillAssignmentFields();
    mockData('POST /session-series', SERIES);
    mockRoute('GET /session-series').reply(() => new Promise(() => {}));

    await pressButton('Create class');

    await screen.findByLabelText('Loading');
    expect(screen.queryByText('No weekly classes yet')).toBeNull();
  });
});

describe('new class', () => {
  it('counts the sessions without the holidays', async () => {
    await renderSeries('NewSeries');

    await toggleHoliday();
    fireEvent.press(screen.getByRole('radio', { name: 'Wednesday' }));

    expect(screen.getByText('3 sessions, from 13 Jan to 3 Feb')).toBeOnTheScreen();
  });

  it('takes its end date and holidays from the other classes', async () => {
    await renderSeries('NewSeries');
    mockData('POST /session-series', SERIES);

    await toggleHoliday();
    fireEvent.changeText(screen.getByLabelText('Class name'), 'U10 ');
    fireEvent.press(screen.getByRole('radio', { name: 'Sunday' }));
    await pickDateTime('Start time', '2027-01-11T09:30');
    await fillAssignmentFields();
    await pressButton('Create class');

    expect(await waitForBody('POST /session-series')).toEqual({
      title: 'U10',
      weekday_index: 0,
      start_time: '09:30',
      end_time: '10:30',
      start_date: '2027-01-11',
      end_date: '2027-02-07',
      skipped_ranges: [HOLIDAY],
      court: '3',
      coach_id: COACH.id,
      player_ids: [LEA.id],
    });
  });
});

describe('class edit', () => {
  it('sends the changed field from the date of the chosen session', async () => {
    await renderSeries('Series');
    mockData(`PATCH ${SERIES_PATH}`);
    fireEvent.press(await screen.findByRole('tab', { name: 'Upcoming' }));
    await pressText('20');
    await pressButton('Edit this and following');

    await typeText('Court', '5');
    await pressButton('Save');

    expect(await waitForBody(`PATCH ${SERIES_PATH}`)).toEqual({
      court: '5',
      from_date: '2027-01-20',
    });
  });

  it('says what a new holiday cancels', async () => {
    await renderSeries('EditSeries');

    await toggleHoliday();

    expect(await screen.findByText('Cancels 1 session. Families will be notified.')).toBeOnTheScreen();
  });

  it('ends the class from the chosen date', async () => {
    await renderSeries('Series');
    mockData(`DELETE ${SERIES_PATH}`);
    await pressButton('Class actions');
    await pressButton('End class');

    await pickDateTime('No sessions from', '2027-01-25T12:00');
    await screen.findByText('Cancels 2 sessions. Families will be notified.');
    await pressButton('End class');

    expect((await waitForRequest(`DELETE ${SERIES_PATH}`)).params).toEqual({ from_date: '2027-01-25' });
  });
});

describe('class correction', () => {
  it.each([
    ['2027-01-11', 'Deletes the sessions before this date. Families won’t be notified.'],
    ['2026-08-24', 'Adds 2 sessions. Families won’t be notified.'],
  ])('moves the start date to %s after saying what that does', async (start_date, expectedNote) => {
    await renderSeries('EditSeriesStart');
    mockData(`PATCH ${SERIES_PATH}`);

    await pickDateTime('Start date', `${start_date}T12:00`);
    await screen.findByText(expectedNote);
    await pressButton('Save');

    expect(await waitForBody(`PATCH ${SERIES_PATH}`)).toEqual({ start_date });
  });

  it('deletes a class that has ended', async () => {
    const series = [{ ...SERIES, end_date: '2027-01-10' }];
    await renderPlanningScreen('Series', { params: { seriesId: SERIES.id }, series });
    mockData(`DELETE ${SERIES_PATH}`);

    await pressButton('Class actions');
    await pressButton('Delete class');

    expect((await waitForRequest(`DELETE ${SERIES_PATH}`)).params).toEqual({ scope: 'all' });
  });
});

describe('class roster', () => {
  it('is read-only for a coach', async () => {
    await renderSeries('Series', COACH);

    await screen.findByText('Léa Martin');

    expect(screen.queryAllByRole('button', { name: /Edit|Add|actions/i })).toEqual([]);
  });

  it('shows an added player', async () => {
    await renderSeries('Series');
    await pressButton('Add players');
    await pressButton('Players');
    fireEvent.press(await screen.findByRole('checkbox', { name: /Adam Diallo/ }));
    await pressButton('Done');
    mockData(`PATCH ${SERIES_PATH}`);
    mockData(`GET ${SERIES_PATH}`, { ...SERIES, players: [ADAM, LEA] });

    await pressButton('Save');

    expect(await screen.findByLabelText('Actions for Adam Diallo')).toBeOnTheScreen();
  });

  it('removes a player', async () => {
    await renderSeries('Series');
    mockData(`PATCH ${SERIES_PATH}`);

    await pressButton('Actions for Léa Martin');
    await pressButton('Remove from class');

    expect(await waitForBody(`PATCH ${SERIES_PATH}`)).toEqual({ removed_player_ids: [LEA.id] });
  });

  it('moves a player to the only other class', async () => {
    await renderSeries('Series');
    mockData(`POST ${SERIES_PATH}/transfers`);
    await pressButton('Actions for Léa Martin');
    await pressButton('Move to another class');

    await pressButton('New class');
    fireEvent.press(await screen.findByRole('radio'));
    await pressButton('Move player');

    expect(await waitForBody(`POST ${SERIES_PATH}/transfers`)).toEqual({
      player_id: LEA.id,
      target_series_id: OTHER_SERIES.id,
      from_date: '2027-01-11',
    });
  });
});
