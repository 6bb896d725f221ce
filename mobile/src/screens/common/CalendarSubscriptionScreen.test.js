import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { Linking } from 'react-native';
import { listRequests, mockData, mockError } from '../../../test/apiMock';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount } from '../../../test/records';
import { navigateTo, renderApp } from '../../../test/renderApp';
import { buildSessionAt, family, lea, mockSchedule, renderSchedule } from '../../../test/schedule';
import { persistCache } from '../../services/cachePersistence';
import { getErrorMessage } from '../../utils/errors';

const FEED_URL = 'https://tamis.test/calendar.ics?token=calendar-token';

const SUBSCRIPTION = {
  audience: 'family',
  created_at: '2027-01-02T09:00:00.000Z',
  fetched_at: new Date('2027-01-13T08:30').toISOString(),
};

const NEW_SUBSCRIPTION = { audience: 'family', created_at: '2027-01-13T09:00:00.000Z', fetched_at: null };

async function renderCalendar(subscriptions = [], account = family) {
  mockData('GET /me/calendars', subscriptions);
  mockData('POST /me/calendars', { ...NEW_SUBSCRIPTION, url: FEED_URL });
  mockData('DELETE /me/calendars/family');
  const adapters = await renderApp({ account });
  navigateTo('Account');
  await pressText('Calendar subscription');
  return adapters;
}

async function renderNewAddress() {
  await renderCalendar();
  await pressText('Create my private address');
  await screen.findByText(FEED_URL);
}

describe('before subscribing', () => {
  it('opens from the schedule without creating an address', async () => {
    mockData('GET /me/calendars', []);
    mockSchedule([buildSessionAt('2027-01-14T17:00'), buildSessionAt('2027-01-15T17:00')]);
    await renderSchedule();

    await pressLabel('Add to calendar');

    expect(await screen.findByText(/Your child’s first name/)).toBeOnTheScreen();
    expect(listRequests('POST /me/calendars')).toEqual([]);
  });

  it('lets a coach who is a parent choose either calendar', async () => {
    await renderCalendar([SUBSCRIPTION], buildAccount({ role: 'coach', players: [lea] }));
    await screen.findByText('Create my private address');

    await pressText('My family');

    expect(screen.getByText('Last updated on 13 Jan 2027 at 8:30')).toBeOnTheScreen();
  });

  it('reports a refusal', async () => {
    await renderCalendar();
    mockError('POST /me/calendars', 403, 'FORBIDDEN');

    await pressText('Create my private address');

    expect(await screen.findByText(getErrorMessage({ code: 'FORBIDDEN' }))).toBeOnTheScreen();
  });
});

describe('a new address', () => {
  it('opens as webcal', async () => {
    Linking.openURL.mockResolvedValueOnce(true);
    await renderNewAddress();

    await pressText('Subscribe');

    expect(Linking.openURL).toHaveBeenCalledWith('webcal://tamis.test/calendar.ics?token=calendar-token');
  });

  it('says so when no app opens it', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No activity handles the intent'));
    await renderNewAddress();

    await pressText('Subscribe');

    expect(await screen.findByText(/No app on this phone subscribes/)).toBeOnTheScreen();
  });

  it('is copied as https', async () => {
    await renderNewAddress();

    await pressText('Copy');

    await screen.findByText('Address copied');
    expect(setStringAsync).toHaveBeenCalledWith(FEED_URL);
  });

  it('is not stored on the phone', async () => {
    await renderNewAddress();

    await persistCache();

    const storedText = await AsyncStorage.getItem(`cache:${family.id}`);
    expect(storedText).toContain(NEW_SUBSCRIPTION.created_at);
    expect(storedText).not.toContain('calendar-token');
  });
});

describe('a subscription', () => {
  it('gets a new address', async () => {
    await renderCalendar([SUBSCRIPTION]);

    await pressText('Get a new address');

    expect(await screen.findByText(FEED_URL)).toBeOnTheScreen();
  });

  it('keeps its address unless the user confirms', async () => {
    const { dialogs } = await renderCalendar([SUBSCRIPTION]);
    dialogs.confirm.mockResolvedValueOnce(false);

    await pressText('Get a new address');

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
    expect(listRequests('POST /me/calendars')).toEqual([]);
  });

  it('is revoked', async () => {
    await renderCalendar([SUBSCRIPTION]);

    await pressText('Turn off subscription');

    expect(await screen.findByText('Create my private address')).toBeOnTheScreen();
    expect(listRequests('DELETE /me/calendars/family')).toHaveLength(1);
  });
});
