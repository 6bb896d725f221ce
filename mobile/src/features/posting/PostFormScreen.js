import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { getPostKind, isPictureKind } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { useAdapters } from '../../adapters/AdaptersContext';
import { FormScreen } from '../../components/form/FormScreen';
import { useConnectionStatus } from '../../services/connectivity';
import { discardFile } from '../../services/uploadDrafts';
import { formatFullName } from '../../utils/names';
import { createRequiredSelectionSchema } from '../../utils/validation';
import { usePlayer } from '../players/hooks';
import { CaptionField, captionSchema } from './CaptionField';
import { ConsentBanner } from './ConsentBanner';
import { usePostAudiences } from './hooks';
import { GENERAL_AUDIENCE, PostAudienceField } from './PostAudienceField';
import { enqueuePost } from './postQueue';

const schema = object({ caption: captionSchema, audience: createRequiredSelectionSchema() });

function getDefaultAudience({ hasGeneralAudience, groups }) {
  if (hasGeneralAudience) {
    return GENERAL_AUDIENCE;
  }
  return groups.length === 1 ? groups[0].id : '';
}

/**
 * Queues one post per local file of the form's `files`, which the field in `children` fills, then shows the
 * feed. `group` is the audience to start from, and `initialKind` the kind of file expected first.
 * `savedValues` are those of a post that is already in the queue, where it stays if the user leaves.
 */
export function PostFormScreen({ player: initialPlayer, group, initialKind, savedValues, children }) {
  const { t } = useTranslation('posting');
  const { fileSystem } = useAdapters();
  const navigation = useNavigation();
  const isOffline = useConnectionStatus() === 'offline';
  const player = usePlayer(initialPlayer.id).data ?? initialPlayer;
  const defaultAudience = getDefaultAudience(usePostAudiences(player));
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: savedValues ?? { files: [], caption: '', audience: group?.id ?? defaultAudience },
  });
  const files = useWatch({ control: form.control, name: 'files' });
  const isRefused = player.media_consent === 'refused' && files.some((file) => isPictureKind(file.kind));

  async function enqueueFiles({ caption, audience }) {
    const group_id = audience === GENERAL_AUDIENCE ? null : audience;
    for (const [index, file] of files.entries()) {
      try {
        await enqueuePost(player, file, { caption, group_id });
      } catch (error) {
        form.setValue('files', files.slice(index));
        throw error;
      }
    }
    return group_id;
  }

  function discardFiles() {
    files.forEach((file) => discardFile(fileSystem, file));
  }

  function showFeed(groupId) {
    navigation.popTo('PlayerMedia', {
      playerId: player.id,
      group: groupId === group?.id ? group : undefined,
      lastPostTime: Date.now(),
    });
  }

  return (
    <FormScreen
      isQueued
      form={form}
      title={t(`titles.${files.length > 1 ? 'several' : getPostKind(files[0]?.kind ?? initialKind)}`, {
        count: files.length,
      })}
      subtitle={formatFullName(player)}
      submitLabel={t('submit')}
      footerNote={t(isOffline ? 'offlineNote' : 'notificationNote')}
      isSubmitDisabled={files.length === 0 || isRefused}
      onSubmit={enqueueFiles}
      onSuccess={showFeed}
      onDiscard={savedValues ? undefined : discardFiles}
    >
      {isRefused && <ConsentBanner player={player} />}
      {children}
      <CaptionField hint={files.length > 1 ? t('sharedCaptionHint') : undefined} />
      <PostAudienceField name="audience" player={player} />
    </FormScreen>
  );
}
