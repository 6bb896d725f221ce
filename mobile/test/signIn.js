import { fireEvent, screen } from '@testing-library/react-native';

export function submitSignInForm({ email = 'claire.martin@example.org', password = 'any-password' } = {}) {
  fireEvent.changeText(screen.getByLabelText('E-mail address'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}
