import { screen } from '@testing-library/react-native';
import { pressLabel } from '../../test/press';
import { buildAccount } from '../../test/records';
import { renderApp } from '../../test/renderApp';
import { lea } from '../../test/schedule';

it('renders the sign-in screen without an account', async () => {
  await renderApp();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('opens the link of a launch whose URL takes a second to arrive', async () => {
  const url = new Promise((resolve) => setTimeout(resolve, 1000, 'tamis://reset-password?token=link-token'));

  await renderApp({ url });

  expect(screen.getByLabelText('New password')).toBeOnTheScreen();
});

it.each([
  ['family', 'Schedule'],
  ['family', 'Progress'],
  ['family', 'Media'],
  ['family', 'Messages'],
  ['family', 'Profile'],
  ['coach', 'Today'],
  ['coach', 'Players'],
  ['coach', 'Media'],
  ['coach', 'Messages'],
  ['specialist', 'Home'],
  ['admin', 'Admin'],
])('renders the %s tab %s', async (role, tabTitle) => {
  await renderApp({ account: buildAccount({ role, players: [lea] }) });

  await pressLabel(tabTitle);

  expect(await screen.findByRole('heading', { name: tabTitle })).toBeOnTheScreen();
});
