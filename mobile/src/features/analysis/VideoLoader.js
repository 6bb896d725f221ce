import VideoOff from 'lucide-react-native/icons/video-off';
import { useTranslation } from 'react-i18next';
import { DarkScreen } from '../../components/DarkScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { LoadingIndicator } from '../files/LoadingIndicator';
import { useFrameTimes, usePost } from '../media/hooks';
import { AnnotationList } from './AnnotationList';
import { useAnnotations } from './hooks';

/**
 * Renders `children({ post, frameTimes, annotations })`, or a screen that says why they are missing. With
 * `hasOfflineNotes`, that screen lists the cached annotations while offline.
 */
export function VideoLoader({ postId, title, hasOfflineNotes = false, children }) {
  const { t } = useTranslation('media');
  const queries = [usePost(postId), useFrameTimes(postId), useAnnotations(postId)];
  const [post, frameTimes, annotations] = queries.map((query) => query.data);
  const emptyQuery = queries.find((query) => query.data === undefined);

  if (emptyQuery) {
    return (
      <DarkScreen title={title}>
        <QueryFallback
          query={emptyQuery}
          skeleton={<LoadingIndicator />}
          unavailableProps={{ icon: VideoOff, title: t('removedTitle') }}
        />
        {hasOfflineNotes && emptyQuery.isPaused && annotations?.length > 0 && (
          <AnnotationList annotations={annotations} />
        )}
      </DarkScreen>
    );
  }
  return children({ post, frameTimes, annotations });
}
