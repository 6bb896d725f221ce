import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { NoMatchState } from '../../components/NoMatchState';
import { QueryList } from '../../components/QueryList';
import { SearchField } from '../../components/SearchField';
import { useDraftStore } from '../../services/drafts';
import { useServerNow } from '../../services/serverClock';
import { spacing } from '../../theme';
import { useUnsentMessages } from '../messages/unsentMessages';
import { useThreadSearch } from './hooks';
import { OtherAudienceBanner } from './OtherAudienceBanner';
import { ThreadRow } from './ThreadRow';

const CLOCK_INTERVAL_MS = 60_000;

/** The threads of `audience`, with search. It fills a Screen, and shows `empty` when there are none. */
export function ThreadList({ audience, empty }) {
  const { t } = useTranslation('threads');
  const now = useServerNow(CLOCK_INTERVAL_MS);
  const [search, setSearch] = useState('');
  const threadsQuery = useThreadSearch(audience, search);
  const draftThreadIds = useDraftStore(useShallow((drafts) => Object.keys(drafts.messages)));
  const unsentThreadIds = useUnsentMessages().map(({ thread_id }) => thread_id);

  // A direct thread exists as soon as someone looks at it, but is a conversation only once they write.
  const threads = threadsQuery.data?.filter(
    ({ id, group_id, last_message }) =>
      group_id || last_message || draftThreadIds.includes(id) || unsentThreadIds.includes(id),
  );
  const noMatchState = <NoMatchState message={t('noMatch')} />;

  return (
    <>
      <View style={styles.controls}>
        <OtherAudienceBanner audience={audience} />
        {(search !== '' || threads?.length !== 0) && <SearchField label={t('search')} onSearch={setSearch} />}
      </View>
      <QueryList
        // A new search starts at the top of the list.
        key={search}
        query={threadsQuery}
        items={threads}
        empty={search ? noMatchState : empty}
        renderItem={({ item }) => <ThreadRow thread={item} now={now} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
