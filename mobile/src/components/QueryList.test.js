import { QueryClient, useInfiniteQuery } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../../test/press';
import '../i18n';
import { CourtIllustration } from './CourtIllustration';
import { ListRow } from './ListRow';
import { QueryList } from './QueryList';

const FIRST_PAGE = { items: [{ id: 'Adam' }, { id: 'Anna' }], nextCursor: 1 };
const LAST_PAGE = { items: [{ id: 'Hugo' }], nextCursor: null };

function PlayerList({ queryClient, fetchPage, ...listProps }) {
  const query = useInfiniteQuery(
    {
      queryKey: ['players'],
      queryFn: fetchPage,
      initialPageParam: 0,
      getNextPageParam: (page) => page.nextCursor,
      select: ({ pages }) => pages.flatMap((page) => page.items),
    },
    queryClient,
  );
  return <QueryList query={query} renderItem={({ item }) => <ListRow title={item.id} />} {...listProps} />;
}

function renderList(props) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { retry: false, gcTime: Infinity } } });
  render(<PlayerList queryClient={queryClient} {...props} />);
}

it('loads the next page at the end of the list', async () => {
  renderList({ fetchPage: jest.fn().mockResolvedValueOnce(FIRST_PAGE).mockResolvedValueOnce(LAST_PAGE) });

  expect(await screen.findByText('Hugo')).toBeOnTheScreen();
});

it('loads a failed next page on Retry', async () => {
  const fetchPage = jest
    .fn()
    .mockResolvedValueOnce(FIRST_PAGE)
    .mockRejectedValueOnce({ code: 'TIMEOUT' })
    .mockResolvedValueOnce(LAST_PAGE);
  renderList({ fetchPage });

  await pressButton('Retry');

  expect(await screen.findByText('Hugo')).toBeOnTheScreen();
});

it('starts a section wherever the section title changes', async () => {
  const items = [{ id: 'Adam' }, { id: 'Anna' }, { id: 'Hugo' }];
  renderList({ fetchPage: async () => ({ items }), getSectionTitle: ({ id }) => id[0] });

  const headings = await screen.findAllByRole('heading');

  expect(headings.map((heading) => heading.props.children)).toEqual(['A', 'H']);
});

it('can unmount right after it scrolls to its error', async () => {
  renderList({
    fetchPage: jest.fn().mockRejectedValue({ code: 'TIMEOUT' }),
    header: <ListRow title="Import" />,
  });
  fireEvent(await screen.findByText('Retry'), 'contentSizeChange', 320, 900);

  screen.unmount();

  expect(() => jest.runOnlyPendingTimers()).not.toThrow();
});

describe('offline, under a header', () => {
  it.each([
    [390, 1],
    [320, 0],
  ])('at %d points wide, has %d illustration', (width, expectedCount) => {
    Dimensions.set({ window: { width, height: 640, scale: 2, fontScale: 1 } });

    render(<QueryList query={{ isPaused: true }} header={<ListRow title="Import" />} />);

    expect(screen.getByText('You’re offline')).toBeOnTheScreen();
    expect(screen.UNSAFE_queryAllByType(CourtIllustration)).toHaveLength(expectedCount);
  });
});
