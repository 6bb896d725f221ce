import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_FILE_SIZE_MB } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { mixed, object } from 'yup';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { FileField } from '../../features/files/FileField';
import { useKnownPlayer } from '../../features/players/hooks';
import { PlayerAvatar } from '../../features/players/PlayerAvatar';
import { formatQuarterName } from '../../features/quarters/formatters';
import { useOwnReview } from '../../features/reviews/hooks';
import { LockedReviewState } from '../../features/reviews/LockedReviewState';
import { REVIEW_UPLOAD_TYPE } from '../../features/reviews/uploadHandler';
import { enqueueUpload } from '../../services/uploadQueue';
import { formatFullName } from '../../utils/names';
import { createMessage } from '../../utils/validation';

const schema = object({ file: mixed().required(createMessage('reviews:upload.fileRequired')) });

export function UploadReviewScreen({ route }) {
  const { t } = useTranslation('reviews');
  const { playerId, quarter } = route.params;
  const { player } = useKnownPlayer(playerId);
  const { review, isLocked } = useOwnReview(playerId, quarter);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { file: null } });

  function enqueueFile({ file }) {
    const payload = { player_id: playerId, quarter, review_id: review?.id };
    return enqueueUpload({ type: REVIEW_UPLOAD_TYPE, file, payload });
  }

  if (isLocked) {
    return (
      <Screen isScrollable title={t('upload.title')} subtitle={formatQuarterName(quarter)}>
        <LockedReviewState review={review} />
      </Screen>
    );
  }
  return (
    <FormScreen
      isQueued
      form={form}
      title={t('upload.title')}
      submitLabel={t('assessments:publish.action')}
      footerNote={t(review ? 'replacementNote' : 'notificationNote')}
      onSubmit={enqueueFile}
    >
      {player && (
        <ListGroup>
          <ListRow
            leading={<PlayerAvatar player={player} />}
            title={formatFullName(player)}
            subtitle={formatQuarterName(quarter)}
          />
        </ListGroup>
      )}
      {review && <Banner tone="warning" message={t('upload.replacementWarning')} />}
      <FileField
        name="file"
        kinds={['pdf']}
        label={t('title')}
        placeholder={t('upload.placeholder')}
        hint={t('upload.hint', { maxSizeMb: MAX_FILE_SIZE_MB.pdf })}
      />
    </FormScreen>
  );
}
