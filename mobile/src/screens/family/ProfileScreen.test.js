import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { listRequests, mockData, mockError, mockList, mockRoute } from '../../../test/apiMock';
import { setOnline } from '../../../test/device';
import { typeText } from '../../../test/fields';
import { pressLabel, pressText } from '../../../test/press';
import { buildAccount, buildFile, buildPlayer } from '../../../test/records';
import { navigateTo, renderApp, restartApp } from '../../../test/renderApp';
import { waitForBody } from '../../../test/requests';
import { mockUploadRoutes } from '../../../test/uploadMock';

const PROFILE_ROUTE = 'PATCH /players/lea/profile';
const CONSENT_ROUTE = 'POST /players/lea/consent';
const TUESDAY_SLOT = { day: 2, start: '17:00', end: '18:30' };

async function renderProfile(fields) {
  const player = buildPlayer({ id: 'lea', relations: ['guardian'], ...fields });
  const saveChanges = ({ data }) => [200, { data: Object.assign(player, JSON.parse(data)) }];
  mockRoute('GET /players/lea').reply(() => [200, { data: player }]);
  mockRoute(PROFILE_ROUTE).reply(saveChanges);
  mockRoute(CONSENT_ROUTE).reply(saveChanges);
  mockData('GET /files/portrait', buildFile({ key: 'portrait', kind: 'image' }));
  mockList('GET /coaches', [{ id: 'anne', display_name: 'Anne Perrin', role: 'coach' }]);
  const adapters = await renderApp({ account: buildAccount({ players: [player] }) });
  navigateTo('Profile');
  await screen.findByText('Contacts');
  return adapters;
}

it('shows the attendance rate with the sessions that it counts', async () => {
  await renderProfile({ attendance_rate: 94, attendance_counts: { present: 15, excused: 1 } });

  expect(screen.getByText('94% attendance')).toBeOnTheScreen();
  expect(screen.getByText('of 16 recorded sessions')).toBeOnTheScreen();
});

it('keeps the account settings when the profile fails to load', async () => {
  mockError('GET /players/lea', 500, 'INTERNAL_ERROR');
  await renderApp({ account: buildAccount({ players: [buildPlayer({ id: 'lea' })] }) });

  navigateTo('Profile');

  await screen.findByText('This didn’t load');
  expect(screen.getByText('Sign out')).toBeOnTheScreen();
});

describe('the photo', () => {
  async function pickPhoto({ filePicker }) {
    mockUploadRoutes();
    filePicker.selectFiles({ kind: 'image', file_name: 'lea.jpg' });
    await pressLabel('Add a photo');
    await pressText('Choose from the library');
  }

  it('is uploaded, then attached to the player', async () => {
    await pickPhoto(await renderProfile());

    expect(await waitForBody(PROFILE_ROUTE)).toEqual({ photo_key: 'key:lea.jpg' });
  });

  it('is removed after a confirmation', async () => {
    await renderProfile({ photo_key: 'portrait' });
    await pressLabel('Change photo');

    await pressText('Remove photo');

    expect(await screen.findByLabelText('Add a photo')).toBeOnTheScreen();
  });

  it('is downloaded for a child who is not selected', async () => {
    mockData('GET /files/portrait', buildFile({ key: 'portrait', kind: 'image' }));

    await renderApp({
      account: buildAccount({ players: [buildPlayer(), buildPlayer({ photo_key: 'portrait' })] }),
    });

    await waitFor(() => expect(Image.loadAsync).toHaveBeenCalledTimes(1));
  });

  it('shows in the switcher after an offline restart', async () => {
    const adapters = await renderProfile({ photo_key: 'portrait' });
    await screen.findAllByTestId('remote-image', { hidden: true });
    setOnline(false);

    await restartApp(adapters);

    expect(screen.getByTestId('remote-image', { hidden: true }).props.source.cacheKey).toBe(
      'portrait/thumbnail',
    );
  });
});

describe('the consent', () => {
  async function refuseConsent() {
    await pressText('Tell the coaches whether you agree');
    await pressText('No, I refuse');
    await pressText('Save');
  }

  it('shows the saved answer', async () => {
    await renderProfile();

    await refuseConsent();

    expect(await screen.findByText('Photos and videos refused')).toBeOnTheScreen();
  });

  it('reports a failed save', async () => {
    await renderProfile();
    mockError(CONSENT_ROUTE, 403, 'FORBIDDEN');

    await refuseConsent();

    expect(await screen.findByText('Your account isn’t allowed to do this.')).toBeOnTheScreen();
  });
});

describe('the contacts', () => {
  async function chooseCoach() {
    await pressLabel('Edit contacts');
    await pressLabel('Club coach');
    await pressText('Anne Perrin');
    await pressText('Save');
  }

  it('sends only the field that changed', async () => {
    await renderProfile({ emergency_name: 'Claire Martin' });
    await pressText('Add an emergency contact');

    await typeText('Phone number', '06 39 98 12 34');
    await pressText('Save');

    expect(await waitForBody(PROFILE_ROUTE)).toEqual({ emergency_phone: '06 39 98 12 34' });
  });

  it('saves a new club coach once confirmed', async () => {
    await renderProfile();

    await chooseCoach();

    expect(await waitForBody(PROFILE_ROUTE)).toEqual({ club_coach_id: 'anne' });
  });

  it('keeps the club coach when the confirmation is declined', async () => {
    const { dialogs } = await renderProfile();
    dialogs.confirm.mockResolvedValue(false);

    await chooseCoach();

    await waitFor(() => expect(dialogs.confirm).toHaveBeenCalled());
    expect(listRequests(PROFILE_ROUTE)).toEqual([]);
  });
});

describe('the typical week', () => {
  async function renderEditor() {
    await renderProfile({ typical_week: [TUESDAY_SLOT] });
    await pressLabel('Edit typical week');
  }

  async function addSlot(weekday) {
    await pressText('Add a time slot');
    await pressLabel(weekday);
    await pressText('Add');
  }

  it('gives a new slot the times of the last one', async () => {
    await renderEditor();

    await addSlot('Monday');
    await screen.findByText('3 h a week');
    await pressText('Save');

    expect(await waitForBody(PROFILE_ROUTE)).toEqual({
      typical_week: [{ ...TUESDAY_SLOT, day: 1 }, TUESDAY_SLOT],
    });
  });

  it('refuses an overlapping slot', async () => {
    await renderEditor();

    await addSlot('Tuesday');

    expect(await screen.findByText('This overlaps 17:00 – 18:30 on the same day.')).toBeOnTheScreen();
  });

  it('edits a slot without comparing it with itself', async () => {
    await renderEditor();
    await pressText('Tuesday');

    await pressText('17:00');
    fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-01-12T17:30');
    await pressText('Done');

    expect(await screen.findByText('17:30 – 19:00')).toBeOnTheScreen();
  });

  it('removes a slot', async () => {
    await renderEditor();

    await pressLabel('Remove Tuesday 17:00 – 18:30');
    await pressText('Save');

    expect(await screen.findByText('Fill in the typical week')).toBeOnTheScreen();
  });
});
