import { useNavigation } from '@react-navigation/native';
import { COMMENT_WRITE_RULE } from '@tamis/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { MenuButton } from '../../components/MenuButton';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatPastTime } from '../../utils/dates';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { useRecordPermissions } from '../players/useRecordPermissions';
import { useDeleteComment } from './hooks';

export function CommentRow({ comment }) {
  const { t } = useTranslation('comments');
  const authorName = comment.author_name ?? t('media:formerMember');
  const time = formatPastTime(comment.created_at);

  return (
    <View style={styles.row}>
      <Avatar name={authorName} size={32} />
      <View style={styles.texts}>
        <View style={styles.header}>
          <View style={styles.byline}>
            <Text variant="label">{authorName}</Text>
            <Text variant="caption" tone="secondary">
              {comment.edited_at ? t('editedTime', { time }) : time}
            </Text>
          </View>
          <CommentActionsButton comment={comment} authorName={authorName} />
        </View>
        <OrganisationLabel record={comment} />
        <Text selectable>{comment.body}</Text>
      </View>
    </View>
  );
}

function CommentActionsButton({ comment, authorName }) {
  const { t } = useTranslation('comments');
  const navigation = useNavigation();
  const { canEdit, canDelete } = useRecordPermissions(COMMENT_WRITE_RULE);
  const confirmDeletion = useDeleteComment(comment);

  if (!canDelete(comment)) {
    return null;
  }
  const actions = [
    canEdit(comment) && {
      label: t('edit'),
      icon: Pencil,
      onPress: () => navigation.navigate('EditComment', { comment }),
    },
    { label: t('delete.action'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <MenuButton
      label={t('actions', { name: authorName })}
      variant="plain"
      style={styles.actionsButton}
      title={t('label')}
      subtitle={authorName}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  texts: { flex: 1, gap: 2 },
  header: { flexDirection: 'row', alignItems: 'flex-start', zIndex: 1 },
  byline: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: spacing.sm },
  // The touch target extends beyond the line of the name without making it taller.
  actionsButton: { marginVertical: -spacing.md, marginRight: -spacing.md },
});
