import { Alert } from 'react-native';
import { dialogs } from './dialogs';

function openDialog() {
  const alertSpy = jest.spyOn(Alert, 'alert').mockImplementation(() => {});
  const result = dialogs.confirm({ title: 'Delete?', confirmLabel: 'Delete', isDestructive: true });
  const [, , [cancelButton, confirmButton], options] = alertSpy.mock.lastCall;
  return { result, cancelButton, confirmButton, options };
}

it('resolves to true on the confirm button', async () => {
  const { result, confirmButton } = openDialog();

  confirmButton.onPress();

  expect(await result).toBe(true);
});

it('resolves to false on the cancel button', async () => {
  const { result, cancelButton } = openDialog();

  cancelButton.onPress();

  expect(await result).toBe(false);
});

it('resolves to false when the alert is dismissed', async () => {
  const { result, options } = openDialog();

  options.onDismiss();

  expect(await result).toBe(false);
});

it('gives a destructive action the destructive style', () => {
  expect(openDialog().confirmButton).toMatchObject({ text: 'Delete', style: 'destructive' });
});
