import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { usePendingUploads } from '../features/files/hooks';
import { POST_UPLOAD_TYPE } from '../features/media/uploadHandler';
import { CaptureScreen } from '../screens/media/CaptureScreen';
import { EditCaptionScreen } from '../screens/media/EditCaptionScreen';
import { EditCommentScreen } from '../screens/media/EditCommentScreen';
import { MediaPlayersScreen } from '../screens/media/MediaPlayersScreen';
import { NewPicturesScreen } from '../screens/media/NewPicturesScreen';
import { NewVoiceNoteScreen } from '../screens/media/NewVoiceNoteScreen';
import { PlayerMediaScreen } from '../screens/media/PlayerMediaScreen';
import { PostScreen } from '../screens/media/PostScreen';
import { UnsentPostScreen } from '../screens/media/UnsentPostScreen';
import { createTabOptions, Stack } from './navigators';

// Android films in the display's orientation: locked in portrait, it would record landscape videos sideways.
// iOS takes the orientation from the accelerometer, so its screen stays in portrait as in the Camera app.
const CAPTURE_OPTIONS = Platform.select({ android: { orientation: 'all' } });

/** The screens of everyone who reads a feed. */
export const feedScreens = (
  <>
    <Stack.Screen name="PlayerMedia" component={PlayerMediaScreen} getId={({ params }) => params.playerId} />
    <Stack.Screen name="Post" component={PostScreen} getId={({ params }) => params.postId} />
    <Stack.Screen name="EditComment" component={EditCommentScreen} />
  </>
);

export const postingScreens = (
  <>
    <Stack.Screen name="MediaPlayers" component={MediaPlayersScreen} />
    <Stack.Screen name="Capture" component={CaptureScreen} options={CAPTURE_OPTIONS} />
    <Stack.Screen name="NewPictures" component={NewPicturesScreen} />
    <Stack.Screen name="NewVoiceNote" component={NewVoiceNoteScreen} />
    <Stack.Screen name="UnsentPost" component={UnsentPostScreen} />
    <Stack.Screen name="EditCaption" component={EditCaptionScreen} />
  </>
);

export function useStaffMediaTabOptions() {
  const { t } = useTranslation('media');
  const draftCount = usePendingUploads(POST_UPLOAD_TYPE).filter((upload) => upload.isDraft).length;
  return {
    ...createTabOptions(t('title'), Clapperboard),
    tabBarAccessibilityLabel: t('tabLabel', { count: draftCount }),
    tabBarBadge: draftCount > 0 ? draftCount : undefined,
  };
}
