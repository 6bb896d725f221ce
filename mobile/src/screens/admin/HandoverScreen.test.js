import { fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import { renderAdminTab } from '../../../test/admin';
import { listRequests, mockData } from '../../../test/apiMock';
import { pressText } from '../../../test/press';
import { buildAccount } from '../../../test/records';

const HANDOVER_ROUTE = 'POST /accounts/julien/handover';
const ASSIGNMENT_COUNTS = { series_count: 2, session_count: 40, player_count: 0 };

const julien = buildAccount({ id: 'julien', role: 'coach', display_name: 'Julien Roche' });
const karim = buildAccount({ id: 'karim', role: 'coach', display_name: 'Karim Haddad' });

async function renderCoachScreen(account = julien) {
  mockData(HANDOVER_ROUTE, ASSIGNMENT_COUNTS);
  const adapters = await renderAdminTab({
    accounts: [account],
    coaches: [julien, karim],
    assignmentCounts: ASSIGNMENT_COUNTS,
  });
  await pressText('Julien Roche');
  return adapters;
}

async function submitHandover() {
  await pressText('2 weekly classes · 40 sessions to come');
  fireEvent.press(screen.getByRole('button', { name: 'Who takes over' }));
  await pressText('Karim Haddad');
  await fireEventAsync.press(screen.getByText('Hand over'));
}

it('hands a coach’s assignments to the chosen coach', async () => {
  await renderCoachScreen();

  await submitHandover();

  await screen.findByText('Karim Haddad has taken over');
  expect(listRequests(HANDOVER_ROUTE)).toMatchObject([{ body: { coach_id: 'karim' } }]);
});

it('sends nothing when the admin cancels the dialog', async () => {
  const { dialogs } = await renderCoachScreen();
  dialogs.confirm.mockResolvedValue(false);

  await submitHandover();

  expect(dialogs.confirm).toHaveBeenCalled();
  expect(listRequests(HANDOVER_ROUTE)).toEqual([]);
});

it('says that a suspended coach needs replacing', async () => {
  await renderCoachScreen({ ...julien, status: 'suspended' });

  expect(await screen.findByText('Another coach is needed')).toBeOnTheScreen();
});
