import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildAnnouncement,
  buildTodaySession,
  LEA,
  renderAppAs,
  SENT_ANNOUNCEMENT,
} from '../../../test/announcements';
import { listRequests, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { setServerTime } from '../../../test/clock';
import { setOnline } from '../../../test/device';
import { waitForElementCount } from '../../../test/elements';
import { typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildPlayer } from '../../../test/records';
import { renderApp, restartApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';
import { mockSessions } from '../../../test/staff';

const PATH = '/announcements/announcement';

describe('a recipient', () => {
  function mockReceived(overrides) {
    const announcement = buildAnnouncement(overrides);
    mockList('GET /announcements', [announcement]);
    mockData(`GET ${PATH}`, announcement);
    mockData(`POST ${PATH}/read`);
  }

  it('sees on the home tab which of the cancelled sessions is back on', async () => {
    const sessions = [
      buildTodaySession('17:00', { cancelled_at: '2027-01-13T08:00:00.000Z' }),
      buildTodaySession('18:00', { title: 'Fitness' }),
    ];
    mockReceived({ is_cancellation: true, sessions });

    await renderAppAs('family');

    expect(await screen.findByText('Fitness is back on')).toBeOnTheScreen();
  });

  it.each(['family', 'coach', 'specialist'])('who is a %s reads it from the home tab', async (role) => {
    mockReceived({ is_staff_recipient: role !== 'family' });
    await renderAppAs(role);

    await pressText('Club party');

    await waitFor(() => expect(listRequests(`POST ${PATH}/read`)).toHaveLength(1));
    expect(screen.queryByLabelText('Announcement actions')).toBeNull();
  });

  it('is told which of their children it concerns', async () => {
    mockReceived();
    setServerTime('2027-01-13T10:00');

    await renderApp({ account: buildAccount({ players: [buildPlayer({ first_name: 'Hugo' }), LEA] }) });

    expect(await screen.findByText('For Léa')).toBeOnTheScreen();
  });

  async function readOffline() {
    mockReceived();
    const adapters = await renderAppAs('family');
    await screen.findByText('Club party');
    setOnline(false);
    await pressText('Club party');
    await screen.findByText('For Léa');
    return adapters;
  }

  it('reports an offline reading after a restart', async () => {
    await restartApp(await readOffline());

    setOnline(true);

    expect(await waitForBody(`POST ${PATH}/read`)).toEqual({ edited_at: null });
  });

  it('sees it as read while still offline', async () => {
    await readOffline();

    await pressLabel('Back');

    await screen.findByText('Club party');
    expect(screen.queryByLabelText('Not read yet')).toBeNull();
  });

  it('is told when the open announcement is deleted', async () => {
    mockReceived();
    const { realtime } = await renderAppAs('family');
    await pressText('Club party');
    mockError(`GET ${PATH}`, 404, 'NOT_FOUND');

    act(() => realtime.emitEvent('announcement.changed'));

    expect(await screen.findByText('Announcement unavailable')).toBeOnTheScreen();
  });

  it('finds the message in the sheet of the cancelled session', async () => {
    const session = buildTodaySession('17:00', { cancelled_at: '2027-01-13T08:00:00.000Z' });
    mockSessions([session]);
    mockReceived({ is_cancellation: true, title: null, body: 'Flooded courts.', sessions: [session] });
    await renderAppAs('family');

    await pressText('U12 Competition');

    await waitForElementCount(
      () => screen.queryAllByText('Flooded courts.', { includeHiddenElements: true }),
      2,
    );
  });
});

describe('the author', () => {
  async function openSentAnnouncement() {
    mockList('GET /announcements/sent', [SENT_ANNOUNCEMENT]);
    mockData(`GET ${PATH}`, SENT_ANNOUNCEMENT);
    mockRoute(`GET ${PATH}/recipients`).reply(({ params }) => {
      const display_name = params.is_read ? 'Claire Martin' : 'Nathalie Petit';
      const recipient = {
        id: display_name,
        display_name,
        role: 'family',
        player_names: ['Léa'],
        read_at: null,
      };
      return [200, { data: [recipient], meta: { next_cursor: null } }];
    });
    await renderAppAs('coach');
    await pressLabel('Announcements');
    await pressText('Read by 2 of 3');
  }

  it('sees who has not read it', async () => {
    await openSentAnnouncement();

    expect(await screen.findByText('Nathalie Petit')).toBeOnTheScreen();
  });

  it('sees who has read it', async () => {
    await openSentAnnouncement();

    await pressText('Read (2)');

    expect(await screen.findByText('Claire Martin')).toBeOnTheScreen();
  });

  it('corrects it without notifying again', async () => {
    mockData(`PATCH ${PATH}`, SENT_ANNOUNCEMENT);
    await openSentAnnouncement();

    await pressLabel('Announcement actions');
    await pressText('Edit');
    await typeText('Message', 'Bring two cakes.');
    await pressLabel('No, it’s minor');
    await pressLabel('Save');

    expect(await waitForBody(`PATCH ${PATH}`)).toEqual({
      title: 'Club party',
      body: 'Bring two cakes.',
      is_resent: false,
    });
  });

  it('returns to the updated list after deleting it', async () => {
    mockData(`DELETE ${PATH}`);
    await openSentAnnouncement();
    mockList('GET /announcements/sent', []);

    await pressLabel('Announcement actions');
    await pressText('Delete');

    expect(await screen.findByText('No announcements yet')).toBeOnTheScreen();
  });
});
