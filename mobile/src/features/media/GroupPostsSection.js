import { useNavigation } from '@react-navigation/native';
import { getGroupPermissions } from '@tamis/domain';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import { useTranslation } from 'react-i18next';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAccount, useAudience } from '../../services/accountStore';
import { formatPastTime } from '../../utils/dates';
import { FileThumbnail } from '../files/FileThumbnail';
import { usePosts } from './hooks';

const MAX_ROW_COUNT = 3;

/** The latest posts of `group`, for those who read them: the family, and its members until it is archived. */
export function GroupPostsSection({ group }) {
  const account = useAccount();
  const isFamily = useAudience() === 'family';
  const canPost = !isFamily && !group.archived_at && getGroupPermissions(account, group).isMember;

  return (isFamily || canPost) && <LatestPosts group={group} canPost={canPost} />;
}

function LatestPosts({ group, canPost }) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const postsQuery = usePosts({ player_id: group.player_id, group_id: group.id });
  const hasPosts = postsQuery.data?.length > 0;
  const openFeed = () =>
    navigation.navigate('PlayerMedia', {
      playerId: group.player_id,
      group: { id: group.id, name: group.name },
    });

  return (
    <>
      <SectionHeader
        title={t('title')}
        actionLabel={t(hasPosts ? 'group.seeAll' : 'common:add')}
        actionAriaLabel={t(hasPosts ? 'group.seeAllLabel' : 'group.addLabel')}
        onAction={hasPosts || canPost ? openFeed : undefined}
      />
      <QueryView
        isCompact
        query={postsQuery}
        empty={
          <CompactEmptyState
            icon={Clapperboard}
            title={t('empty.titles.all')}
            message={t('group.emptyMessage')}
          />
        }
      >
        {(posts) => (
          <ListGroup>
            {posts.slice(0, MAX_ROW_COUNT).map((post) => (
              <ListRow
                key={post.id}
                leading={<FileThumbnail file={post.file} />}
                title={t(`kinds.${post.kind}`)}
                subtitle={`${post.author_name ?? t('formerMember')} · ${formatPastTime(post.created_at)}`}
                onPress={() => navigation.navigate('Post', { postId: post.id })}
              >
                {Boolean(post.caption) && (
                  <Text variant="caption" numberOfLines={1}>
                    {post.caption}
                  </Text>
                )}
              </ListRow>
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
