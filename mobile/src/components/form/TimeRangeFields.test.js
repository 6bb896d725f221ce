import { fireEvent, render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { createTestAdapters } from '../../../test/adapters';
import { AdaptersContext } from '../../adapters/AdaptersContext';
import '../../i18n';
import { TimeRangeFields } from './TimeRangeFields';

function TestForm({ defaultValues }) {
  const form = useForm({ defaultValues });
  return (
    <AdaptersContext value={createTestAdapters()}>
      <FormProvider {...form}>
        <TimeRangeFields />
      </FormProvider>
    </AdaptersContext>
  );
}

it.each([
  ['lasts an hour by default', { start_time: null, end_time: null }, '10:15'],
  ['keeps its duration', { start_time: '17:00', end_time: '18:30' }, '10:45'],
  ['keeps an end that was picked first', { start_time: null, end_time: '12:00' }, '12:00'],
  ['keeps an end that preceded the previous start', { start_time: '17:00', end_time: '12:00' }, '12:00'],
])('a range that now starts at 9:15 %s', async (_description, defaultValues, expectedEndTime) => {
  render(<TestForm defaultValues={defaultValues} />);

  fireEvent.press(screen.getByRole('button', { name: 'Start time' }));
  fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-01-13T09:15');

  expect(await screen.findByRole('button', { name: 'End time' })).toHaveTextContent(expectedEndTime);
});
