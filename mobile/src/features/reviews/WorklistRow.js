import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useQueueStore } from '../../services/offlineQueue';
import { formatFullName } from '../../utils/names';
import { ASSESSMENT_ITEM_TYPE } from '../assessments/queueHandler';
import { usePendingUploads } from '../files/hooks';
import { PendingUploadRow } from '../files/PendingUploadRow';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { ReviewStatusBadge } from './ReviewStatusBadge';
import { REVIEW_UPLOAD_TYPE } from './uploadHandler';

/** `player` is an entry of the worklist of `quarter`. */
export function WorklistRow({ player, quarter }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const [upload] = usePendingUploads(REVIEW_UPLOAD_TYPE, { player_id: player.id, quarter });
  const hasQueuedEdit = useQueueStore(({ items }) =>
    items.some(
      ({ type, payload }) =>
        type === ASSESSMENT_ITEM_TYPE && payload.player_id === player.id && payload.quarter === quarter,
    ),
  );
  const status = hasQueuedEdit && player.status === 'to_write' ? 'draft' : player.status;

  function openEntry() {
    if (player.review_id && !player.has_unpublished_changes) {
      navigation.navigate('Review', { reviewId: player.review_id });
    } else {
      navigation.navigate('Assessment', { playerId: player.id, quarter });
    }
  }

  if (upload) return <PendingUploadRow upload={upload} title={formatFullName(player)} />;
  return (
    <ListRow
      leading={<PlayerAvatar player={player} />}
      title={formatFullName(player)}
      subtitle={player.has_unpublished_changes && t('unpublishedChanges')}
      badge={<ReviewStatusBadge status={status} />}
      onPress={openEntry}
    >
      <OrganisationLabel record={player} />
    </ListRow>
  );
}
