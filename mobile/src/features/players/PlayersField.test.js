import '../../../test/resetState';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { listRequests, mockList, mockRoute } from '../../../test/apiMock';
import { QueryProvider } from '../../../test/QueryProvider';
import { buildAccount, buildPlayer } from '../../../test/records';
import { useAccountStore } from '../../services/accountStore';
import { PlayersField } from './PlayersField';

const LEA = buildPlayer();
const ADAM = buildPlayer({ first_name: 'Adam', last_name: 'Diallo' });

function TestForm({ players = [] }) {
  const form = useForm({ defaultValues: { players } });
  return (
    <QueryProvider>
      <FormProvider {...form}>
        <PlayersField name="players" label="Players" />
      </FormProvider>
    </QueryProvider>
  );
}

function listChipLabels() {
  return screen.queryAllByRole('button', { name: /^Remove/ }).map((chip) => chip.props.accessibilityLabel);
}

beforeEach(() => useAccountStore.setState({ account: buildAccount({ role: 'admin' }) }));

it('requests no players until it is opened', () => {
  mockList('GET /players', [LEA]);

  render(<TestForm players={[LEA]} />);

  expect(listRequests('GET /players')).toEqual([]);
});

it('adds a player found by the server to those already selected', async () => {
  mockRoute('GET /players').reply(({ params }) => [
    200,
    { data: params.search === 'diallo' ? [ADAM] : [LEA], meta: { next_cursor: null } },
  ]);
  render(<TestForm players={[LEA]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Players' }));
  fireEvent.changeText(screen.getByLabelText('Search'), 'diallo');
  fireEvent.press(await screen.findByRole('checkbox', { name: /Adam Diallo/ }));

  expect(listChipLabels()).toEqual(['Remove Léa Martin', 'Remove Adam Diallo']);
});

it('removes a player through their chip', () => {
  render(<TestForm players={[LEA, ADAM]} />);

  fireEvent.press(screen.getByRole('button', { name: 'Remove Léa Martin' }));

  expect(listChipLabels()).toEqual(['Remove Adam Diallo']);
});

it('collapses a long selection until it is expanded', () => {
  render(<TestForm players={Array.from({ length: 15 }, () => buildPlayer())} />);
  expect(listChipLabels()).toHaveLength(12);

  fireEvent.press(screen.getByRole('button', { name: 'Show 3 more' }));

  expect(listChipLabels()).toHaveLength(15);
});
