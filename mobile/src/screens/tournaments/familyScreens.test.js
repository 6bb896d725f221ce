import { act, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import { setServerTime } from '../../../test/clock';
import { setOnline } from '../../../test/device';
import { pickDateTime, typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { buildResult } from '../../../test/records';
import { renderScreen } from '../../../test/renderScreen';
import { waitForBody } from '../../../test/requests';
import {
  buildCallUp,
  buildEntry,
  buildTournament,
  COMMITTEE_FIELDS,
  renderTournaments,
  TOURNAMENT,
} from '../../../test/tournaments';
import { openNotification } from '../../features/notifications/openNotification';
import { CatalogueFilterSheet } from '../../features/tournaments/CatalogueFilterSheet';

const PAST_TOURNAMENT = buildTournament({
  id: 'winter',
  name: 'Winter Open',
  start_date: '2027-01-09',
  end_date: '2027-01-10',
});

function renderCallUp(fields) {
  return renderTournaments('family', 'Tournaments', { callUps: [buildCallUp({ id: 'first', ...fields })] });
}

function mockAnswer(status) {
  const callUp = buildCallUp({ id: 'first', status });
  mockData('POST /callups/first/answer', callUp);
  mockList('GET /callups', [callUp]);
}

describe('the Schedule tab', () => {
  it('counts only the call-ups that can still be answered', async () => {
    const callUps = [
      buildCallUp(),
      buildCallUp({ status: 'declined' }),
      buildCallUp({ deadline: '2027-01-13T09:00' }),
    ];

    await renderTournaments('family', null, { callUps });

    expect(await screen.findByText('1 call-up to answer')).toBeOnTheScreen();
  });

  it('lists, in their week, only the tournaments that are not withdrawn', async () => {
    const withdrawnEntry = buildEntry({
      status: 'withdrawn',
      tournament: buildTournament({ name: 'County Cup' }),
    });

    await renderTournaments('family', null, { entries: [buildEntry(), withdrawnEntry] });

    expect(await screen.findByText('25 Jan – 31 Jan')).toBeOnTheScreen();
    expect(screen.getByText('Regional Championship')).toBeOnTheScreen();
    expect(screen.queryByText('County Cup')).toBeNull();
  });

  it('opens a planned tournament offline', async () => {
    await renderTournaments('family', null, { entries: [buildEntry({ status: 'entered' })] });
    await screen.findByText('Regional Championship');
    setOnline(false);

    await pressText('Regional Championship');

    expect(await screen.findByText('The organiser has the entry.')).toBeOnTheScreen();
  });
});

describe('a call-up', () => {
  it('shows its deadline, issuer, organisation and note', async () => {
    await renderCallUp({ ...COMMITTEE_FIELDS, note: 'Bring lunch.' });

    expect(await screen.findByText('Answer by Friday 18:00')).toBeOnTheScreen();
    expect(screen.getByText('Called up by Anne Perrin, section head')).toBeOnTheScreen();
    expect(screen.getByText('Comité du Rhône')).toBeOnTheScreen();
    expect(screen.getByText('Bring lunch.')).toBeOnTheScreen();
  });

  it.each([
    ['pending', 'Accept', 'accepted', 'Accepted by Paul Martin on 12 Jan'],
    ['accepted', 'Decline instead', 'declined', 'Declined by Paul Martin on 12 Jan'],
  ])('that is %s is answered with "%s"', async (status, buttonLabel, expectedStatus, expectedText) => {
    await renderCallUp({ status });
    await screen.findByText(buttonLabel);
    mockAnswer(expectedStatus);

    await pressText(buttonLabel);

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(listRequests('POST /callups/first/answer')).toMatchObject([{ body: { status: expectedStatus } }]);
  });

  it('explains a refused answer', async () => {
    await renderCallUp();
    mockError('POST /callups/first/answer', 409, 'CALL_UP_EXPIRED');

    await pressText('Accept');

    expect(await screen.findByText(/^The deadline has passed/)).toBeOnTheScreen();
  });

  it('expires by the server’s clock', async () => {
    await renderCallUp();
    await screen.findByText('Accept');

    setServerTime('2027-01-15T18:01');

    expect(await screen.findByText('Expired')).toBeOnTheScreen();
    expect(screen.queryByText('Accept')).toBeNull();
  });

  it.each([
    ['Accepted', { status: 'accepted', deadline: '2027-01-12T18:00' }],
    ['Cancelled', { tournament: buildTournament({ is_cancelled: true }) }],
  ])('that is closed as %s has no buttons', async (expectedBadge, fields) => {
    await renderCallUp(fields);

    expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
    expect(screen.queryByText(/^Decline/)).toBeNull();
  });

  it('is opened alone, with its tournament, by its notification', async () => {
    await renderTournaments('family', null, { callUps: [buildCallUp()] });

    act(() =>
      openNotification({
        id: 'first',
        type: 'call_up_reminder',
        audience: 'family',
        player_id: 'lea',
        subject_id: TOURNAMENT.id,
      }),
    );

    expect(await screen.findByText('Accept')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Tournament' })).toBeOnTheScreen();
  });

  it('appears on callup.changed', async () => {
    const { realtime } = await renderTournaments('family', 'Tournaments');
    await screen.findByText('No call-ups yet');
    mockList('GET /callups', [buildCallUp({ author_id: null, author_name: null, author_role: null })]);

    act(() => realtime.emitEvent('callup.changed'));

    expect(await screen.findByText('Called up by TC Les Tilleuls')).toBeOnTheScreen();
  });
});

describe('the programme', () => {
  it('flags an overlap', async () => {
    const entries = [buildEntry({ overlapping_tournaments: [{ id: 'cup', name: 'County Cup' }] })];

    await renderTournaments('family', 'Tournaments', { segment: 'programme', entries });

    expect(await screen.findByText('Overlaps with County Cup')).toBeOnTheScreen();
  });

  it('has one row for a tournament that two organisations planned', async () => {
    const entries = [buildEntry(), buildEntry({ ...COMMITTEE_FIELDS, status: 'entered' })];

    await renderTournaments('family', 'Tournaments', { segment: 'programme', entries });

    await screen.findByText('Entered');
    expect(screen.getAllByText('Regional Championship')).toHaveLength(1);
  });
});

describe('the catalogue', () => {
  async function expectLastParams(expectedParams) {
    await waitFor(() => expect(listRequests('GET /tournaments').at(-1).params).toMatchObject(expectedParams));
  }

  it('searches from today on', async () => {
    await renderTournaments('family', 'Tournaments', { segment: 'catalogue' });

    await typeText('Name or place', 'bron');

    await expectLastParams({ search: 'bron', from: '2027-01-13' });
  });

  it('filters by dates, category and level', async () => {
    await renderTournaments('family', 'Tournaments', { segment: 'catalogue' });
    await pressLabel('Filter tournaments');

    await pickDateTime('From', '2026-12-01T12:00');
    await pickDateTime('Until', '2027-02-28T12:00');
    await pressText('Girls');
    await pressText('Regional');
    await pressText('Show tournaments');

    await expectLastParams({ from: '2026-12-01', to: '2027-02-28', category: 'Girls', level: 'regional' });
  });

  it('reports a first day after the last one as soon as it is picked', async () => {
    renderScreen(<CatalogueFilterSheet filters={{ from: null, to: '2027-02-01' }} onClose={jest.fn()} />);

    await pickDateTime('From', '2027-03-01T12:00');

    expect(await screen.findByText('Choose a date on or after the start.')).toBeOnTheScreen();
  });
});

describe('results', () => {
  async function saveResult() {
    mockData('POST /results', buildResult());
    await typeText('Score', '6-4 6-3');
    await pressText('Save');
    const body = await waitForBody('POST /results');
    await screen.findByText('Result added');
    return body;
  }

  it('of a tournament are shown on its screen', async () => {
    mockList('GET /results', [buildResult({ score: '6-2 6-1' })]);

    await renderTournaments('family', 'Tournament', { tournament: PAST_TOURNAMENT });

    expect(await screen.findByText('6–2 6–1')).toBeOnTheScreen();
    expect(listRequests('GET /results').at(-1).params).toMatchObject({
      player_id: 'lea',
      tournament_id: 'winter',
    });
  });

  it('added from a tournament take its id and last day', async () => {
    await renderTournaments('family', 'Tournament', { tournament: PAST_TOURNAMENT });

    await pressLabel('Add a result');

    expect(await saveResult()).toMatchObject({ tournament_id: 'winter', date: '2027-01-10' });
  });

  it('can take their tournament from the catalogue', async () => {
    await renderTournaments('family', 'NewResult', { tournament: PAST_TOURNAMENT });

    await pressText('Choose from the catalogue');
    await pressText('Winter Open');

    expect(await saveResult()).toMatchObject({ tournament_id: 'winter' });
  });
});
