import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import { typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import {
  buildAccess,
  buildAccount,
  buildGroup,
  buildGroupMember,
  buildNotification,
  buildPlayer,
  buildPushData,
  buildSession,
} from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';
import { persistCache } from '../../services/cachePersistence';

const player = buildPlayer({ id: 'lea' });
const coach = buildAccount({ id: 'julien', role: 'coach', display_name: 'Julien Roche' });
const specialist = buildAccount({ id: 'sofia', role: 'specialist', display_name: 'Sofia Benali' });
const family = buildAccount({ players: [player] });

function mockGroup(fields) {
  const members = [
    buildGroupMember({ account: coach }),
    buildGroupMember({ account: specialist, role_label: 'Physio' }),
  ];
  const group = buildGroup({ id: 'team', player, members, ...fields });
  mockData('GET /players/lea', player);
  mockData('GET /groups/team', group);
  mockList('GET /groups', [group]);
  return group;
}

async function renderGroup(account, fields) {
  mockGroup(fields);
  const adapters = await renderApp({ account });
  navigateTo('Group', { groupId: 'team' });
  await screen.findByText('Members');
  return adapters;
}

describe('a group', () => {
  const ACTIONS = ['Add a member', 'Leave group', 'Delete group', 'Archive group'];

  it.each([
    ['a coach in it', coach, {}, ['Add a member', 'Leave group', 'Delete group']],
    ['a specialist in it', specialist, {}, ['Add a member', 'Leave group']],
    [
      'a section head, when it has content',
      buildAccount({ role: 'section_head' }),
      { has_content: true },
      ['Archive group'],
    ],
    ['a coach, once it is archived', coach, { archived_at: '2027-01-13T12:00:00Z' }, []],
    ['the family', family, {}, []],
  ])('offers the permitted actions to %s', async (_description, account, fields, expectedActions) => {
    await renderGroup(account, fields);

    expect(ACTIONS.filter((action) => screen.queryByText(action))).toEqual(expectedActions);
  });

  it('is created from the player, with a suggested name and role', async () => {
    mockData('POST /groups', mockGroup());
    await renderApp({ account: coach });
    navigateTo('Player', { playerId: 'lea' });

    await pressLabel('New sharing group');
    await pressText('Create group');

    expect(await waitForBody('POST /groups')).toEqual({
      player_id: 'lea',
      name: 'Team Léa',
      role_label: 'Coach',
    });
  });

  it('shows its new name after a rename', async () => {
    await renderGroup(coach);
    fireEvent.press(screen.getByLabelText('Rename group'));
    await typeText('Group name', 'Recovery');
    mockData('PATCH /groups/team', mockGroup({ name: 'Recovery' }));

    await pressText('Save');

    expect(await screen.findByText('Recovery')).toBeOnTheScreen();
  });

  it('reports that it was archived when content arrived before its deletion', async () => {
    await renderGroup(coach);
    mockData('DELETE /groups/team', buildGroup({ id: 'team', archived_at: '2027-01-13T12:00:00Z' }));

    await pressText('Delete group');

    expect(await screen.findByText('Group archived')).toBeOnTheScreen();
  });

  it('opens from the notification of a new member', async () => {
    mockGroup();
    const notification = buildNotification({
      type: 'group_member_added',
      player_id: 'lea',
      subject_id: 'team',
    });

    await renderApp({ account: family, launchPushData: buildPushData(family, notification) });

    expect(await screen.findByText('Sofia Benali')).toBeOnTheScreen();
  });

  it('filters the list of players', async () => {
    mockGroup();
    mockList('GET /players', []);
    await renderApp({ account: coach });
    navigateTo('Players');

    fireEvent.press(screen.getByLabelText('Filter players'));
    await pressText('Team Léa');

    await waitFor(() => expect(listRequests('GET /players').at(-1).params.group_id).toBe('team'));
  });
});

describe('its members', () => {
  async function openCandidates() {
    mockList('GET /staff', [
      specialist,
      buildAccount({ id: 'vincent', role: 'specialist', display_name: 'Vincent Aubert' }),
    ]);
    await renderGroup(coach);
    await pressText('Add a member');
    await pressLabel('Staff member');
    await screen.findByText('Vincent Aubert');
  }

  it('are not offered again', async () => {
    await openCandidates();

    expect(screen.queryByText('Sofia Benali')).toBeNull();
  });

  it('are added with a suggested role', async () => {
    mockData('POST /groups/team/members', mockGroup());
    await openCandidates();

    await pressText('Vincent Aubert');
    await pressText('Osteopath');
    await pressText('Add to group');

    expect(await waitForBody('POST /groups/team/members')).toEqual({
      account_id: 'vincent',
      role_label: 'Osteopath',
    });
  });

  it('are given another role', async () => {
    mockData('PATCH /groups/team/members/sofia', mockGroup());
    await renderGroup(coach);
    await pressText('Sofia Benali');

    await typeText('Role in the group', 'Nutritionist');
    await pressText('Save');

    expect(await waitForBody('PATCH /groups/team/members/sofia')).toEqual({ role_label: 'Nutritionist' });
  });

  it('are removed after a confirmation', async () => {
    mockData('DELETE /groups/team/members/sofia');
    await renderGroup(coach);
    await pressText('Sofia Benali');

    await pressText('Remove from group');

    expect(await screen.findByText('Sofia Benali is no longer in the group')).toBeOnTheScreen();
  });

  it('are told why they could not leave', async () => {
    mockError('DELETE /groups/team/members/sofia', 409, 'GROUP_ARCHIVED');
    await renderGroup(specialist);

    await pressText('Leave group');

    expect(await screen.findByText(/^This group has been archived/)).toBeOnTheScreen();
  });
});

describe('a specialist', () => {
  async function readStoredCache() {
    await persistCache();
    return AsyncStorage.getItem('cache:sofia');
  }

  async function renderWithCachedPlayer() {
    mockGroup();
    mockData('GET /me/access', buildAccess({ assigned_player_ids: ['lea'], group_ids: ['team'] }));
    const adapters = await renderApp({ account: specialist });
    await pressText('Léa Martin');
    await screen.findByText('1 January 2015');
    return adapters;
  }

  it('first sees the next session that a player will attend', async () => {
    mockGroup();
    mockList('GET /sessions', [
      buildSession({ title: 'Fitness', players: [{ ...player, status: 'excused' }] }),
      buildSession({ title: 'Serves', players: [player], cancelled_at: '2027-01-13T12:00:00Z' }),
      buildSession({ title: 'Match play', players: [player] }),
    ]);

    await renderApp({ account: specialist });

    expect(await screen.findByText('Léa · Match play')).toBeOnTheScreen();
  });

  it('keeps nothing about a player lost while the app was closed', async () => {
    const adapters = await renderWithCachedPlayer();
    mockList('GET /groups', []);
    mockData('GET /me/access', buildAccess());

    await restartApp(adapters);

    await waitFor(async () => expect(await readStoredCache()).not.toContain('Léa'));
  });

  it('keeps the cached players on gaining another', async () => {
    const adapters = await renderWithCachedPlayer();
    mockData('GET /me/access', buildAccess({ assigned_player_ids: ['hugo', 'lea'], group_ids: ['team'] }));

    await restartApp(adapters);

    await waitFor(async () => expect(await readStoredCache()).toContain('hugo'));
    expect(await readStoredCache()).toContain('["players","detail","lea"]');
  });
});
