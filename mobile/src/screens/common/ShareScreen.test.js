import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { listRequests, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccess, buildAccount, buildNotification, buildPlayer } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { persistCache } from '../../services/cachePersistence';

const SHARES_PATH = '/players/lea/shares';

const player = buildPlayer({ id: 'lea' });
const committee = { id: 'committee', name: 'Comité du Rhône', type: 'committee', time_zone: 'Europe/Paris' };

const unsharedTarget = {
  player_id: 'lea',
  target_org_id: committee.id,
  organisation_name: committee.name,
  organisation_type: committee.type,
  status: 'unshared',
  shared_at: null,
  revoked_at: null,
};
const activeShare = { ...unsharedTarget, status: 'active', shared_at: '2025-10-08T12:00' };
const revokedShare = { ...activeShare, status: 'revoked', revoked_at: '2025-12-01T12:00' };

function mockShares(shares) {
  mockData('GET /players/lea', player);
  mockData(`GET ${SHARES_PATH}`, shares);
}

function mockShareWrite(route, savedShare) {
  mockRoute(route).reply(() => {
    mockShares([savedShare]);
    return [200, { data: savedShare }];
  });
}

describe('the club', () => {
  async function openShare(share, role = 'section_head') {
    mockShares([share]);
    const adapters = await renderApp({ account: buildAccount({ role }) });
    navigateTo('Player', { playerId: 'lea' });
    await pressText('Comité du Rhône');
    await screen.findByText('What stays private');
    return adapters;
  }

  it('shares a player', async () => {
    mockShareWrite(`POST ${SHARES_PATH}`, activeShare);
    await openShare(unsharedTarget);

    await pressText('Share with the committee');

    expect(await screen.findByText('What the committee sees')).toBeOnTheScreen();
    expect(listRequests(`POST ${SHARES_PATH}`)).toMatchObject([{ body: { target_org_id: 'committee' } }]);
  });

  it('is told when sharing fails', async () => {
    mockRoute(`POST ${SHARES_PATH}`).networkError();
    await openShare(unsharedTarget);

    await pressText('Share with the committee');

    expect(await screen.findByText(/connection/)).toBeOnTheScreen();
  });

  it('can share again after revoking', async () => {
    mockShareWrite(`DELETE ${SHARES_PATH}/committee`, revokedShare);
    await openShare(activeShare);

    await pressText('Stop sharing');

    expect(await screen.findByText('Share with the committee')).toBeOnTheScreen();
  });

  it('revokes nothing without a confirmation', async () => {
    const { dialogs } = await openShare(activeShare);
    dialogs.confirm.mockResolvedValueOnce(false);

    await pressText('Stop sharing');

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
    expect(listRequests(`DELETE ${SHARES_PATH}/committee`)).toEqual([]);
  });

  it('offers a coach no action', async () => {
    await openShare(activeShare, 'coach');

    expect(screen.queryByText('Stop sharing')).toBeNull();
  });
});

describe('the family', () => {
  async function renderProfile(shares) {
    mockShares(shares);
    await renderApp({ account: buildAccount({ players: [player] }) });
    navigateTo('Profile');
  }

  it('sees that only the club follows the child', async () => {
    await renderProfile([]);

    expect(await screen.findByText('Keeps the record. No other organisation sees it.')).toBeOnTheScreen();
  });

  it('is told whom to ask to end a share', async () => {
    await renderProfile([activeShare]);

    await pressText('Shared since 8 Oct 2025');

    expect(await screen.findByText('To end this sharing, contact TC Les Tilleuls.')).toBeOnTheScreen();
  });

  it('opens the effects of a revocation from its notification', async () => {
    const data = { player_name: 'Léa', organisation_name: committee.name };
    mockList('GET /notifications', [
      buildNotification({ type: 'share_revoked', player_id: 'lea', subject_id: committee.id, data }),
    ]);
    await renderProfile([revokedShare]);
    navigateTo('Inbox');

    await pressText('Sharing has ended for Léa');

    expect(await screen.findByText('You keep the history')).toBeOnTheScreen();
  });
});

describe('the committee', () => {
  const account = buildAccount({
    id: 'olivier',
    role: 'section_head',
    org_id: committee.id,
    organisation: committee,
  });

  async function renderCommittee(routeName, params) {
    mockShares([activeShare]);
    mockList('GET /players', [player]);
    mockList('GET /clubs', [{ id: 'beaurivage', name: 'AS Beaurivage', player_count: 3 }]);
    const adapters = await renderApp({ account });
    navigateTo(routeName, params);
    return adapters;
  }

  async function filterByClub() {
    await pressLabel('Filter by club: All clubs');
    await pressText('AS Beaurivage');
  }

  function emitRevocation({ realtime }) {
    mockList('GET /players', []);
    mockError('GET /players/lea', 404, 'NOT_FOUND');
    mockData('GET /me/access', buildAccess({ revoked_player_ids: ['lea'] }));
    act(() => realtime.emitEvent('share.changed'));
  }

  it('sees each player’s club', async () => {
    await renderCommittee('Players');

    expect(await screen.findByText(/years · TC Les Tilleuls$/)).toBeOnTheScreen();
  });

  it('filters the players by club', async () => {
    await renderCommittee('Players');

    await filterByClub();

    await waitFor(() => expect(listRequests('GET /players').at(-1).params.org_id).toBe('beaurivage'));
  });

  it('filters a picker by club', async () => {
    await renderCommittee('NewSession');
    await pressLabel('Players');

    await filterByClub();

    await waitFor(() => expect(listRequests('GET /players').at(-1).params.org_id).toBe('beaurivage'));
  });

  it('loses an open player at the revocation', async () => {
    const adapters = await renderCommittee('Player', { playerId: 'lea' });
    await screen.findByText('Léa Martin');

    emitRevocation(adapters);

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  it('loses the cached list of a closed picker at the revocation', async () => {
    const adapters = await renderCommittee('NewSession');
    await pressLabel('Players');
    await screen.findByText('Léa Martin');
    await pressText('Done');

    emitRevocation(adapters);

    await waitFor(async () => {
      await persistCache();
      expect(await AsyncStorage.getItem('cache:olivier')).not.toContain('Léa');
    });
  });
});
