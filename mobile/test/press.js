import { fireEvent, screen } from '@testing-library/react-native';

export async function pressText(text) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressLabel(label) {
  fireEvent.press(await screen.findByLabelText(label));
}

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}
