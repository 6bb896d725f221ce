import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { ignoreError } from '../../services/async';
import { MEMORY_ONLY_QUERY_META } from '../../services/cachePersistence';
import { useQueueStore } from '../../services/offlineQueue';
import { useUploadStore } from '../../services/uploadQueue';
import { requestPushPermission } from '../notifications/deviceRegistration';
import { countUnsentChanges } from '../sync/queueHandlers';
import { fetchInvitation } from './api';
import { signIn, signOut } from './authLifecycle';

/** Returns a function that signs in with the API's `{ token, account }`, then asks to allow pushes. */
export function useSignIn() {
  const adapters = useAdapters();
  return async function completeSignIn(authentication) {
    await signIn(adapters, authentication);
    requestPushPermission(adapters.pushNotifications).catch(ignoreError);
  };
}

/** Returns a function that asks for confirmation, with a warning about unsent work, then signs out. */
export function useSignOut() {
  const { t } = useTranslation('auth');
  const adapters = useAdapters();
  return async function confirmSignOut() {
    const uploadCount = useUploadStore.getState().uploads.length;
    const changeCount = countUnsentChanges(useQueueStore.getState());
    const paragraphs = [
      uploadCount > 0 && t('files:upload.signOutWarning', { count: uploadCount }),
      t('signOut.message', { count: changeCount }),
    ];
    const isConfirmed = await adapters.dialogs.confirm({
      title: t('signOut.title'),
      message: paragraphs.filter(Boolean).join('\n\n'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await signOut(adapters);
    }
  };
}

export function useInvitation(token) {
  return useQuery({
    queryKey: ['invitation', token],
    queryFn: () => fetchInvitation(token),
    enabled: Boolean(token),
    meta: MEMORY_ONLY_QUERY_META,
    staleTime: 0,
  });
}

/** Returns a function that leaves a link's screen, which is the only route when the link launched the app. */
export function useCloseLinkScreen() {
  const navigation = useNavigation();
  return function closeLinkScreen() {
    const [homeRouteName] = navigation.getState().routeNames;
    navigation.popTo(homeRouteName);
  };
}
