import Camera from 'lucide-react-native/icons/camera';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Mic from 'lucide-react-native/icons/mic';
import Video from 'lucide-react-native/icons/video';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useAudience } from '../../services/accountStore';
import { spacing } from '../../theme';
import { PostList } from './PostList';

const ICONS_BY_FILTER = { all: Clapperboard, video: Video, photo: Camera, voice: Mic };

/** Fills a Screen with the posts of `player`, or only those of the group `groupId`, under a filter by kind. */
export function PlayerFeed({ player, groupId }) {
  const { t } = useTranslation('media');
  const audience = useAudience();
  const [filter, setFilter] = useState('all');
  const kind = filter === 'all' ? undefined : filter;

  return (
    <>
      <View style={styles.filter}>
        <SegmentedControl
          label={t('filterLabel')}
          options={Object.keys(ICONS_BY_FILTER).map((value) => ({ value, label: t(`filters.${value}`) }))}
          value={filter}
          onChange={setFilter}
        />
      </View>
      <PostList
        // Another filter starts at the top of the list.
        key={filter}
        filters={{ player_id: player.id, group_id: groupId, kind }}
        empty={
          <EmptyState
            icon={ICONS_BY_FILTER[filter]}
            title={t(`empty.titles.${filter}`)}
            message={t(`empty.messages.${audience}`, { name: player.first_name })}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  filter: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
