import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { AdaptersContext } from '../../adapters/AdaptersContext';
import '../../i18n';
import { Text } from '../Text';
import { DateField } from './DateField';
import { TimeField } from './TimeField';

const DateTimePicker = jest.fn(() => null);

function TestForm({ initialValue = null, children }) {
  const form = useForm({ defaultValues: { start: initialValue } });
  const value = useWatch({ control: form.control, name: 'start' });
  return (
    <AdaptersContext value={{ DateTimePicker }}>
      <FormProvider {...form}>{children}</FormProvider>
      <Text testID="form-value">{String(value)}</Text>
    </AdaptersContext>
  );
}

function openPicker(field) {
  render(<TestForm>{field}</TestForm>);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  return DateTimePicker.mock.lastCall[0];
}

it('stores a picked date as a calendar date', () => {
  const picker = openPicker(<DateField name="start" label="Start" />);

  act(() => picker.onConfirm(new Date(2015, 0, 1)));

  expect(screen.getByTestId('form-value')).toHaveTextContent('2015-01-01');
});

it('stores a picked time as HH:mm', () => {
  const picker = openPicker(<TimeField name="start" label="Start" />);

  act(() => picker.onConfirm(new Date(2015, 0, 1, 9, 5)));

  expect(screen.getByTestId('form-value')).toHaveTextContent('09:05');
});

it('opens on minDate when initialDate precedes it', () => {
  const picker = openPicker(
    <DateField name="start" label="Start" initialDate="2027-01-01" minDate="2027-03-10" />,
  );

  expect(picker.value).toEqual(new Date(2027, 2, 10));
});

it('clears an optional date', () => {
  render(
    <TestForm initialValue="2027-03-10">
      <DateField name="start" label="Start" isOptional />
    </TestForm>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Clear Start' }));

  expect(screen.getByTestId('form-value')).toHaveTextContent('null');
});
