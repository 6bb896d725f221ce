import AsyncStorage from '@react-native-async-storage/async-storage';
import { AUDIT_ACTIONS } from '@tamis/domain';
import { screen, waitFor } from '@testing-library/react-native';
import { buildAdmin, renderAdminTab } from '../../../test/admin';
import { listRequests, mockData, mockError, mockList } from '../../../test/apiMock';
import { setServerTime } from '../../../test/clock';
import { buildAuditEntry, buildDeletionRequest } from '../../../test/dataRights';
import { typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccess, buildAccount, buildPlayer } from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { en } from '../../i18n/en';
import { persistCache } from '../../services/cachePersistence';

const player = buildPlayer({ id: 'lea' });
const family = buildAccount({ id: 'claire' });

async function submitErasure(typedName) {
  await typeText(/^To confirm, type/, typedName);
  await pressText('Erase for good');
}

describe('erasing a player', () => {
  async function renderErasure() {
    await renderAdminTab({ players: [player] });
    navigateTo('PlayerAdmin', { playerId: 'lea' });
    await pressText('Erase player');
  }

  it.each(['', 'Hugo Martin'])('is refused when the typed name is "%s"', async (typedName) => {
    await renderErasure();

    await submitErasure(typedName);

    await screen.findByText('Type the full name shown above.');
    expect(listRequests('DELETE /players/lea')).toEqual([]);
  });

  it('takes the name without its capitals and accents', async () => {
    mockData('DELETE /players/lea');
    await renderErasure();

    await submitErasure('lea martin ');

    await screen.findByLabelText('Audit log');
    expect(listRequests('DELETE /players/lea')).toHaveLength(1);
  });

  it('removes the player from another phone that was closed meanwhile', async () => {
    mockData('GET /players/lea', player);
    const adapters = await renderApp({ account: buildAccount({ id: 'anne', role: 'section_head' }) });
    navigateTo('Player', { playerId: 'lea' });
    await screen.findByText('1 January 2015');
    mockData('GET /me/access', buildAccess({ erasure_count: 1 }));

    await restartApp(adapters);

    await waitFor(async () => {
      await persistCache();
      expect(await AsyncStorage.getItem('cache:anne')).not.toContain('Léa');
    });
  });
});

describe('erasing an account', () => {
  it('warns that a coach’s sessions need another coach', async () => {
    await renderAdminTab({ accounts: [buildAccount({ role: 'coach', display_name: 'Julien Roche' })] });

    await pressText('Julien Roche');
    await pressText('Erase account');

    expect(await screen.findByText('They stay planned, and need another coach')).toBeOnTheScreen();
  });

  it('explains the refusal for the last admin', async () => {
    const admin = buildAdmin();
    mockError(`DELETE /accounts/${admin.id}`, 409, 'LAST_ADMIN');
    await renderAdminTab({ admin, accounts: [admin] });
    navigateTo('EraseAccount', { accountId: admin.id });

    await submitErasure('Marc Girard');

    expect(await screen.findByText(/^This is the only active admin/)).toBeOnTheScreen();
  });
});

describe('a pending request', () => {
  beforeEach(() => {
    mockList('GET /deletion-requests', [buildDeletionRequest({ id: 'request', requester: family })]);
  });

  it.each([
    ['2027-02-13T20:00', 'Answer by 13 Feb 2027'],
    ['2027-02-14T08:00', 'Overdue since 13 Feb 2027'],
  ])('shows in the Admin tab at %s as "%s"', async (time, expectedText) => {
    setServerTime(time);

    await renderAdminTab();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('leads to the erasure', async () => {
    await renderAdminTab({ accounts: [family] });

    await pressText('1 deletion request');
    await pressText('Erase…');

    expect(await screen.findByLabelText('To confirm, type “Claire Martin”')).toBeOnTheScreen();
  });

  it('leaves the list once declined', async () => {
    await renderAdminTab();
    await pressText('1 deletion request');
    mockData('POST /deletion-requests/request/decline');
    mockList('GET /deletion-requests', []);

    await pressText('Decline');

    expect(await screen.findByText('No pending requests')).toBeOnTheScreen();
  });
});

describe('the audit log', () => {
  async function renderAuditLog(entries) {
    mockList('GET /audit-entries', entries);
    await renderAdminTab();
    await pressLabel('Audit log');
  }

  it('has a sentence for every action', () => {
    expect(AUDIT_ACTIONS.filter((action) => !en.audit.actions[action])).toEqual([]);
  });

  it.each([
    [{ player_name: '<b>Zoé</b> {{actor}}' }, 'Marc Girard linked Claire Martin to <b>Zoé</b> {{actor}}.'],
    [
      { actor_name: null, account_name: null, player_name: null },
      'A former member linked a former member to an erased player.',
    ],
    [{ action: 'action_of_a_newer_server' }, 'Marc Girard made a change.'],
  ])('shows an entry with %j as "%s"', async (fields, expectedSentence) => {
    await renderAuditLog([buildAuditEntry(fields)]);

    expect(await screen.findByText(expectedSentence)).toBeOnTheScreen();
  });

  it('filters by category', async () => {
    await renderAuditLog([]);

    await pressText('Access');

    await waitFor(() =>
      expect(listRequests('GET /audit-entries').at(-1).params).toEqual({ category: 'access' }),
    );
  });
});
