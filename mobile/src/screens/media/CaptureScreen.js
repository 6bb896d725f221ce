import { StackActions } from '@react-navigation/native';
import { getPostKind } from '@tamis/domain';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DarkScreen } from '../../components/DarkScreen';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { PermissionState } from '../../features/files/PermissionState';
import { usePermission } from '../../features/files/usePermission';
import { usePlayer } from '../../features/players/hooks';
import { LibrarySheet } from '../../features/posting/LibrarySheet';
import { Viewfinder } from '../../features/posting/Viewfinder';
import { formatFullName } from '../../utils/names';

/** Films or photographs `player`, or says why it cannot. */
export function CaptureScreen({ navigation, route }) {
  const { t } = useTranslation('posting');
  const { group, kind = 'video' } = route.params;
  const player = usePlayer(route.params.player.id).data ?? route.params.player;
  const isRefused = player.media_consent === 'refused';
  const cameraStatus = usePermission('camera', !isRefused);
  const [hasCameraFailed, setHasCameraFailed] = useState(false);
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const titles = { title: t(`titles.${getPostKind(kind)}`), subtitle: formatFullName(player) };

  // With `target`, this route is the one replaced even if another screen has opened above it.
  function openForm(files) {
    const action = StackActions.replace('NewPictures', { player, group, files });
    navigation.dispatch({ ...action, target: navigation.getState().key });
  }

  function renderUnavailableState() {
    const libraryButton = (
      <Button
        variant="link"
        label={t('files:sources.library.title')}
        onPress={() => setIsLibraryOpen(true)}
      />
    );
    if (isRefused) {
      return (
        <EmptyState
          icon={CameraOff}
          tone="warning"
          title={t('consent.title')}
          message={t('consent.reason', { name: player.first_name })}
          actionLabel={t('recordVoiceNote')}
          onAction={() => navigation.replace('NewVoiceNote', { player, group })}
        />
      );
    }
    if (cameraStatus === 'denied') {
      return <PermissionState permission="camera">{libraryButton}</PermissionState>;
    }
    return (
      <EmptyState
        icon={CameraOff}
        tone="danger"
        title={t('camera.failedTitle')}
        message={t('camera.failedMessage')}
        actionLabel={t('common:retry')}
        onAction={() => setHasCameraFailed(false)}
      >
        {libraryButton}
      </EmptyState>
    );
  }

  function renderContent() {
    if (isRefused || cameraStatus === 'denied' || hasCameraFailed) {
      return (
        <Screen isScrollable {...titles}>
          {renderUnavailableState()}
        </Screen>
      );
    }
    if (cameraStatus === 'pending') {
      return <DarkScreen {...titles} />;
    }
    return (
      <Viewfinder
        player={player}
        group={group}
        initialKind={kind}
        onCapture={(file) => openForm([file])}
        onOpenLibrary={() => setIsLibraryOpen(true)}
        onError={() => setHasCameraFailed(true)}
      />
    );
  }

  return (
    <>
      {renderContent()}
      <LibrarySheet
        isOpen={isLibraryOpen}
        player={player}
        onPick={openForm}
        onClose={() => setIsLibraryOpen(false)}
      />
    </>
  );
}
