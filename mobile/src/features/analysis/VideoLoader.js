import { DarkScreen } from '../../components/DarkScreen';
import { QueryFallback } from '../../components/QueryFallback';
import { LoadingIndicator } from '../files/LoadingIndicator';
import { useFrameTimes, usePost } from '../media/hooks';
import { useAnnotations } from './hooks';

/** Renders `children({ post, frameTimes, annotations })`, or a screen that says why they are missing. */
export function VideoLoader({ postId, title, children }) {
  const queries = [usePost(postId), useFrameTimes(postId), useAnnotations(postId)];
  const emptyQuery = queries.find((query) => query.data === undefined);

  if (emptyQuery) {
    return (
      <DarkScreen title={title}>
        <QueryFallback query={emptyQuery} skeleton={<LoadingIndicator />} />
      </DarkScreen>
    );
  }
  const [post, frameTimes, annotations] = queries.map((query) => query.data);
  return children({ post, frameTimes, annotations });
}
