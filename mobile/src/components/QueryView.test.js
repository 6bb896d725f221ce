import { MutationObserver } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import '../../test/resetState';
import '../i18n';
import { ignoreError } from '../services/async';
import { queryClient } from '../services/queryClient';
import { QueryView } from './QueryView';
import { Text } from './Text';

function renderQuery(query, isCompact) {
  render(
    <QueryView query={query} isCompact={isCompact} empty={<Text>No players yet</Text>}>
      {(names) => <Text>{names.join()}</Text>}
    </QueryView>,
  );
}

function runMutation(mutationFn) {
  return new MutationObserver(queryClient, { mutationFn }).mutate();
}

describe.each([false, true])('without data, when isCompact is %s', (isCompact) => {
  it('shows a skeleton during the first load', () => {
    renderQuery({}, isCompact);

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });

  it('explains that nothing is cached when offline', () => {
    renderQuery({ isPaused: true }, isCompact);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
  });

  it.each(['NOT_FOUND', 'FORBIDDEN'])('offers no Retry for a record that answers %s', (code) => {
    renderQuery({ isError: true, error: { code } }, isCompact);

    expect(screen.getByText('No longer available')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  it('refetches a failed query on Retry', () => {
    const refetch = jest.fn();
    renderQuery({ isError: true, error: { code: 'TIMEOUT' }, refetch }, isCompact);

    fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

    expect(refetch).toHaveBeenCalledTimes(1);
  });
});

it('shows cached data instead of an error', () => {
  renderQuery({ data: ['Léa'], isError: true, error: { code: 'TIMEOUT' } });

  expect(screen.getByText('Léa')).toBeOnTheScreen();
});

it('shows the empty state for an empty array', () => {
  renderQuery({ data: [] });

  expect(screen.getByText('No players yet')).toBeOnTheScreen();
});

describe('while an empty array is refetched', () => {
  it('keeps the empty state', () => {
    renderQuery({ data: [], dataUpdatedAt: Date.now(), isFetching: true });

    expect(screen.getByText('No players yet')).toBeOnTheScreen();
  });

  it('keeps the empty state of the previous search', async () => {
    await runMutation(async () => {});

    renderQuery({ data: [], dataUpdatedAt: 0, isFetching: true, isPlaceholderData: true });

    expect(screen.getByText('No players yet')).toBeOnTheScreen();
  });

  it('keeps the empty state if the user’s write failed', async () => {
    await runMutation(() => Promise.reject(new Error('Timeout'))).catch(ignoreError);

    renderQuery({ data: [], dataUpdatedAt: Date.now() - 1, isFetching: true });

    expect(screen.getByText('No players yet')).toBeOnTheScreen();
  });

  it('shows a skeleton if the user has written since', async () => {
    const dataUpdatedAt = Date.now() - 1;
    await runMutation(async () => {});

    renderQuery({ data: [], dataUpdatedAt, isFetching: true });

    expect(screen.getByLabelText('Loading')).toBeOnTheScreen();
  });
});
