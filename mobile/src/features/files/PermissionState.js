import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { EmptyState } from '../../components/EmptyState';
import { addResumeListener } from '../../services/connectivity';

const ICONS = { camera: CameraOff, microphone: MicOff, photos: ImageOff };

/**
 * Explains why the app needs the denied `permission` (`camera`, `microphone` or `photos`) and links to
 * Settings. Calls `onGrant` if the user returns having allowed it. `children` holds any alternative action.
 */
export function PermissionState({ permission, onGrant, children }) {
  const { t } = useTranslation('files');
  const { permissions } = useAdapters();

  const recheckPermission = useEffectEvent(async () => {
    if (await permissions.hasPermission(permission)) {
      onGrant?.();
    }
  });
  useEffect(() => addResumeListener(() => recheckPermission()), []);

  return (
    <EmptyState
      icon={ICONS[permission]}
      title={t(`permissions.${permission}.title`)}
      message={t(`permissions.${permission}.message`)}
      actionLabel={t('permissions.openSettings')}
      onAction={() => permissions.openSettings()}
    >
      {children}
    </EmptyState>
  );
}
