import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockAttendanceSave, mockData, mockError, mockList } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import { waitForElementCount } from '../../../test/elements';
import { buildCoachThread, coach, family, mockThread, player } from '../../../test/messages';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildGroup, buildGroupMember, buildPlayer } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { expectRequestBodies } from '../../../test/requests';
import { buildSessionAt, mockSchedule, openSession, renderSchedule } from '../../../test/schedule';

function buildListedThread(body, overrides) {
  return buildCoachThread({ last_message: { sender_id: coach.id, body }, ...overrides });
}

async function expectCoachThreadOpened() {
  expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  await expectRequestBodies('POST /threads', [{ player_id: player.id, participant_ids: [coach.id] }]);
}

describe('the Messages tab', () => {
  async function renderTab(threads) {
    mockList('GET /threads', threads);
    await renderSchedule({ account: family });
    await pressLabel('Messages');
  }

  it('shows the player, last message, time and unread count of a thread', async () => {
    await renderTab([buildListedThread('Court 5', { unread_count: 2 })]);

    expect(await screen.findByRole('button', { name: /Court 5/ })).toHaveTextContent(
      /Julien Roche9:00Coach · about LéaCourt 52$/,
    );
  });

  it('leaves out a direct thread in which nobody has written', async () => {
    await renderTab([buildCoachThread()]);

    expect(await screen.findByText('No conversations yet')).toBeOnTheScreen();
  });

  it('searches the threads on the phone while offline', async () => {
    const brother = buildPlayer({ first_name: 'Noé' });
    await renderTab([buildListedThread('Court 5'), buildListedThread('Court 2', { player: brother })]);
    await screen.findByText('Court 5');
    setOnline(false);

    fireEvent.changeText(screen.getByLabelText('Search by name'), 'noe');

    await waitForElementCount(() => screen.queryAllByText(/^Court \d$/), 1);
    expect(screen.getByText('Court 2')).toBeOnTheScreen();
  });

  it('sends a coach who is also a parent to the unread messages of the family tabs', async () => {
    mockData('GET /threads/unread-count', { family: 2, staff: 1 });
    await renderApp({ account: { ...coach, players: [player] } });
    await pressLabel('Messages, 1 unread');

    await pressText('Switch');
    await pressLabel('Messages, 2 unread');

    await waitFor(() =>
      expect(listRequests('GET /threads').map(({ params }) => params.audience)).toEqual(['staff', 'family']),
    );
  });

  it('offers a specialist no new message', async () => {
    await renderApp({ account: buildAccount({ role: 'specialist' }) });

    await pressLabel('Messages');

    await screen.findByText('Each sharing group that you join has its conversation here.');
    expect(screen.queryByLabelText('New message')).toBeNull();
  });
});

describe('a family messages the coach', () => {
  async function renderSession(localTime) {
    mockThread();
    mockSchedule([buildSessionAt(localTime, { players: [player], coach_id: coach.id })]);
    await renderSchedule({ account: family });
    await openSession();
  }

  it('from the banner of a session that has started', async () => {
    await renderSession('2027-01-13T09:50');

    await pressText('Message the coach');

    await expectCoachThreadOpened();
  });

  it('from the refusal of a report that arrived too late', async () => {
    await renderSession('2027-01-13T17:00');
    mockAttendanceSave(() => 'SESSION_STARTED');
    await pressText('Illness');

    await pressText('Message the coach');

    await expectCoachThreadOpened();
  });

  it('after choosing a club coach, if there is nobody to write to', async () => {
    mockData('GET /threads/recipients', []);
    mockData(`GET /players/${player.id}`, player);
    await renderSchedule({ account: family });
    await pressText('Message the coach');

    await pressText('Choose the club coach');

    expect(await screen.findByLabelText('Club coach')).toBeOnTheScreen();
  });

  it('or someone else, if the coach of a session cannot be reached', async () => {
    await renderSession('2027-01-13T17:00');
    mockError('POST /threads', 409, 'PARTICIPANT_NOT_ELIGIBLE');
    mockData('GET /threads/recipients', [
      buildAccount({ role: 'section_head', display_name: 'Anne Perrin' }),
    ]);
    await pressLabel('Message the coach');

    await pressText('Write to someone else');

    expect(await screen.findByText('Anne Perrin')).toBeOnTheScreen();
  });
});

describe('staff', () => {
  it('message the family from the player’s screen', async () => {
    mockThread([], buildCoachThread({ audience: 'staff' }));
    mockData(`GET /players/${player.id}`, { ...player, guardians: [family] });
    await renderApp({ account: coach });
    navigateTo('Player', { playerId: player.id });

    await pressText('Message the family');

    await expectCoachThreadOpened();
    expect(screen.getByText('Visible to Claire Martin')).toBeOnTheScreen();
  });

  it('choose a club coach for their own child, if there is nobody to write to', async () => {
    mockData('GET /threads/recipients', []);
    mockData(`GET /players/${player.id}`, player);
    await renderApp({ account: { ...coach, players: [player] } });
    navigateTo('ThreadRecipients', { playerId: player.id });

    await pressText('Choose the club coach');

    expect(await screen.findByLabelText('Club coach')).toBeOnTheScreen();
  });

  it.each([
    ['a member', 1, coach],
    ['an admin outside it', 0, buildAccount({ role: 'admin' })],
  ])('who open a group as %s see %i conversation', async (_caller, expectedCount, account) => {
    const group = buildGroup({ player, members: [buildGroupMember({ account: coach })] });
    mockData(`GET /groups/${group.id}`, group);
    await renderApp({ account });

    navigateTo('Group', { groupId: group.id });

    await screen.findByText('Team Léa');
    expect(screen.queryAllByText('Conversation')).toHaveLength(expectedCount);
  });
});
