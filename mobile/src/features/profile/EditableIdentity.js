import { Image } from 'expo-image';
import Camera from 'lucide-react-native/icons/camera';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { PERSON_HEADER_AVATAR_SIZE } from '../../components/PersonHeader';
import { showErrorToast } from '../../components/toast';
import { Touchable } from '../../components/Touchable';
import { cancelUpload, enqueueUpload } from '../../services/uploadQueue';
import { createThemedStyles, radii, useTheme } from '../../theme';
import { FilePickerSheet } from '../files/FilePickerSheet';
import { usePendingUploads } from '../files/hooks';
import { PendingUploadRow } from '../files/PendingUploadRow';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayerIdentity } from '../players/PlayerIdentity';
import { useUpdateProfile } from './hooks';
import { PHOTO_UPLOAD_TYPE } from './uploadHandler';

/** PlayerIdentity for a guardian, who presses the photo to change it. */
export function EditableIdentity({ player }) {
  const { t } = useTranslation('profile');
  const { dialogs } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const upload = usePendingUploads(PHOTO_UPLOAD_TYPE, { playerId: player.id }).at(-1);
  const updateProfile = useUpdateProfile(player.id);

  // Left in the queue, an earlier photo could be retried and replace a later choice.
  async function cancelPendingUpload() {
    if (upload) await cancelUpload(upload.id);
  }

  async function uploadPhoto([file]) {
    await cancelPendingUpload();
    await enqueueUpload({ type: PHOTO_UPLOAD_TYPE, file, payload: { playerId: player.id } }).catch(
      showErrorToast,
    );
  }

  async function confirmRemoval() {
    setIsPickerOpen(false);
    const isConfirmed = await dialogs.confirm({
      title: t('photo.removeTitle'),
      message: t('photo.removeMessage'),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await cancelPendingUpload();
    await updateProfile.mutateAsync({ photo_key: null }).catch(showErrorToast);
  }

  const unsentUri = upload && !upload.errorCode ? upload.file.uri : null;
  return (
    <>
      <PlayerIdentity
        player={player}
        avatar={<PhotoButton player={player} unsentUri={unsentUri} onPress={() => setIsPickerOpen(true)} />}
      />
      {upload && (
        <ListGroup>
          <PendingUploadRow upload={upload} title={t('photo.title')} />
        </ListGroup>
      )}
      <FilePickerSheet
        isSquare
        isOpen={isPickerOpen}
        title={t('photo.title')}
        subtitle={t('photo.audience', { name: player.first_name })}
        kinds={['image']}
        onPick={uploadPhoto}
        onClose={() => setIsPickerOpen(false)}
      >
        {player.photo_key && (
          <Button variant="danger" icon={Trash} label={t('photo.remove')} onPress={confirmRemoval} />
        )}
      </FilePickerSheet>
    </>
  );
}

function PhotoButton({ player, unsentUri, onPress }) {
  const { t } = useTranslation('profile');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable aria-label={player.photo_key ? t('photo.change') : t('photo.add')} onPress={onPress}>
      <PlayerAvatar player={player} size={PERSON_HEADER_AVATAR_SIZE} />
      {unsentUri && (
        <Image
          accessibilityLabel=""
          source={{ uri: unsentUri }}
          cachePolicy="none"
          style={styles.unsentPhoto}
        />
      )}
      <View style={styles.cameraMark}>
        <Camera size={14} color={colors.onPrimary} />
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  unsentPhoto: { position: 'absolute', inset: 0, borderRadius: PERSON_HEADER_AVATAR_SIZE / 2 },
  cameraMark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderWidth: 3,
    borderColor: colors.background,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
