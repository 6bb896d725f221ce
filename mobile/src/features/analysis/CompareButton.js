import { useNavigation } from '@react-navigation/native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { renderSheetScrollView, Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatMediumDate, formatTime } from '../../utils/dates';
import { formatPlaybackTime } from '../../utils/files';
import { FileThumbnail } from '../files/FileThumbnail';
import { usePosts } from '../media/hooks';

/** Asks for another video of the same player, and compares it with `post` from the current frame. */
export function CompareButton({ post, controller }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function openSheet() {
    controller.pause();
    setIsOpen(true);
  }

  function openComparison(otherPost) {
    const frameMs = controller.frameTimes[controller.store.getState().frameIndex];
    navigation.navigate('Comparison', { postId: post.id, frameMs, otherPostId: otherPost.id });
  }

  return (
    <>
      <IconButton icon={Columns2} label={t('comparison.open')} onPress={openSheet} />
      <Sheet
        isFullHeight
        isOpen={isOpen}
        title={t('comparison.pickerTitle')}
        onClose={() => setIsOpen(false)}
      >
        <OtherVideoList post={post} onSelect={openComparison} />
      </Sheet>
    </>
  );
}

function OtherVideoList({ post, onSelect }) {
  const { t } = useTranslation('analysis');
  const insets = useSafeAreaInsets();
  const query = usePosts({ player_id: post.player_id, kind: 'video' });

  function renderVideo({ item }) {
    return (
      <ListRow
        leading={<FileThumbnail file={item.file} size={72} />}
        title={`${formatMediumDate(item.created_at)} · ${formatTime(item.created_at)}`}
        onPress={() => onSelect(item)}
      >
        <Text variant="caption" tone="secondary" numberOfLines={2}>
          {[formatPlaybackTime(item.file.duration_ms), item.caption].filter(Boolean).join(' · ')}
        </Text>
      </ListRow>
    );
  }

  return (
    <QueryList
      query={query}
      items={query.data?.filter(({ id }) => id !== post.id)}
      renderItem={renderVideo}
      renderScrollComponent={renderSheetScrollView}
      empty={
        <EmptyState
          icon={Columns2}
          title={t('comparison.emptyTitle')}
          message={t('comparison.emptyMessage', { name: post.player.first_name })}
        />
      }
      contentContainerStyle={{ paddingBottom: insets.bottom + spacing.lg }}
      // Pulling down closes the sheet.
      onRefresh={null}
    />
  );
}
