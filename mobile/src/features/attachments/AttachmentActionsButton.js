import { useNavigation } from '@react-navigation/native';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuButton } from '../../components/MenuButton';
import { spacing } from '../../theme';
import { useAttachmentPermissions, useDeleteAttachment } from './hooks';

export function AttachmentActionsButton({ attachment }) {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const { canEdit } = useAttachmentPermissions(attachment);
  const confirmDeletion = useDeleteAttachment(attachment);
  const name = attachment.file.file_name;

  const actions = [
    canEdit && {
      label: t('edit.action'),
      icon: Eye,
      onPress: () => navigation.navigate('EditAttachment', { attachment }),
    },
    { label: t('delete.action'), icon: Trash, isDestructive: true, onPress: confirmDeletion },
  ];

  return (
    <MenuButton
      label={t('actions', { name })}
      variant="plain"
      style={styles.button}
      title={name}
      actions={actions}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
});
