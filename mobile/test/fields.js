import { fireEvent, screen } from '@testing-library/react-native';
import { pressButton } from './press';

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function typeAndBlur(label, text) {
  await typeText(label, text);
  fireEvent(screen.getByLabelText(label), 'blur');
}

/** `localTime` is `YYYY-MM-DDTHH:mm`. */
export async function pickDateTime(label, localTime) {
  await pressButton(label);
  fireEvent.changeText(screen.getByTestId('date-time-picker'), localTime);
}
