import { useNavigation } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { IconLabel } from '../../components/IconLabel';
import { ListRow } from '../../components/ListRow';
import { formatPastTime } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { PostActionsButton } from './PostActionsButton';

/** Names a post's author or, with `isPlayerShown`, its player, whose feed it then opens. */
export function PostHeader({ post, isPlayerShown, onDeleted }) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const time = formatPastTime(post.created_at);
  const authorName = post.author_name ?? t('formerMember');
  const role = post.author_role_label ?? (post.author_role && t(`common:roles.${post.author_role}`));

  const identityProps = isPlayerShown
    ? {
        leading: <PlayerAvatar player={post.player} size={36} />,
        title: formatFullName(post.player),
        subtitle: `${t(`kinds.${post.kind}`)} · ${time}`,
        onPress: () => navigation.navigate('PlayerMedia', { playerId: post.player_id }),
      }
    : {
        leading: <Avatar name={authorName} size={36} />,
        title: authorName,
        subtitle: role ? `${role} · ${time}` : time,
      };

  // The key keeps an open sheet from passing to another post when the row is recycled.
  const actionsButton = <PostActionsButton key={post.id} post={post} onDeleted={onDeleted} />;

  return (
    <ListRow action={actionsButton} {...identityProps}>
      {post.group && <IconLabel icon={UsersRound} label={post.group.name} tone="link" />}
      <OrganisationLabel record={post} />
    </ListRow>
  );
}
