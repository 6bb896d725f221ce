import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { ListGroup } from '../../components/ListGroup';
import { NextPageStatus } from '../../components/NextPageStatus';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { CommentRow } from './CommentRow';
import { useComments } from './hooks';

/** A post's latest comments, the oldest first, under a button that loads earlier ones. */
export function CommentList({ postId }) {
  const { t } = useTranslation('comments');
  const commentsQuery = useComments(postId);
  const { hasNextPage, fetchStatus, isFetchNextPageError } = commentsQuery;

  return (
    <>
      <SectionHeader title={t('title')} />
      {hasNextPage && !isFetchNextPageError && (
        <Button
          variant="link"
          label={t('showEarlier')}
          isDisabled={fetchStatus !== 'idle'}
          onPress={() => commentsQuery.fetchNextPage()}
        />
      )}
      <NextPageStatus query={commentsQuery} />
      <QueryView
        isCompact
        query={commentsQuery}
        empty={<CompactEmptyState icon={MessageCircle} title={t('emptyTitle')} message={t('emptyMessage')} />}
      >
        {(comments) => (
          <ListGroup>
            {comments.map((comment) => <CommentRow key={comment.id} comment={comment} />).reverse()}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
