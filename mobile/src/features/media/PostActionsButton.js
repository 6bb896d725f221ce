import { useNavigation } from '@react-navigation/native';
import { isPicturePost, POST_WRITE_RULE } from '@tamis/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuButton } from '../../components/MenuButton';
import { spacing } from '../../theme';
import { formatDate } from '../../utils/dates';
import { useRecordPermissions } from '../players/useRecordPermissions';
import { useDeletePost } from './hooks';

export function PostActionsButton({ post, onDeleted }) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const permissions = useRecordPermissions(POST_WRITE_RULE);
  const confirmDeletion = useDeletePost(post, onDeleted);

  if (!permissions.canDelete(post) && !(permissions.isGuardian && isPicturePost(post))) {
    return null;
  }
  const actions = [
    permissions.canEdit(post) && {
      label: t(post.caption ? 'caption.edit' : 'caption.add'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditCaption', { post }),
    },
    { label: t(`delete.${post.kind}`), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <MenuButton
      label={t('actions')}
      variant="plain"
      style={styles.button}
      title={t(`kinds.${post.kind}`)}
      subtitle={`${post.player.first_name} · ${formatDate(post.created_at)}`}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
});
