import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme';
import { useAttachmentPermissions, useDeleteAttachment } from './hooks';

export function AttachmentActionsButton({ attachment }) {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const { canEdit } = useAttachmentPermissions(attachment);
  const confirmDeletion = useDeleteAttachment(attachment);
  const [isOpen, setIsOpen] = useState(false);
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
    <>
      <IconButton
        icon={Ellipsis}
        label={t('actions', { name })}
        variant="plain"
        style={styles.button}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet isOpen={isOpen} title={name} actions={actions} onClose={() => setIsOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginRight: -spacing.md },
});
