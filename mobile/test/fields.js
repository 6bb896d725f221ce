import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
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

/** Presses the submit button `name`, and resolves to the element that the form measures to scroll to it. */
export async function submitAndFindScrollTarget(name) {
  const { measureLayout } = View.prototype;
  measureLayout.mockClear();
  await pressButton(name);
  await waitFor(() => expect(measureLayout).toHaveBeenCalled());
  const measuredView = measureLayout.mock.contexts.at(-1);
  return screen.UNSAFE_getAllByType(View).find(({ instance }) => instance === measuredView).children[0];
}
