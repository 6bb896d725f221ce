import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { useDeleteDocument } from './mutations';

/** Asks, deletes `document`, then leaves its screen. */
export function DeleteDocumentButton({ document }) {
  const { t } = useTranslation('medical');
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const isUploader = useAccount().id === document.uploader_id;
  const deleteDocument = useDeleteDocument(document.id);

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: t('delete.title'),
      message: t('delete.message'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteDocument.mutateAsync();
    } catch (error) {
      showErrorToast(error);
      return;
    }
    if (navigation.isFocused()) navigation.goBack();
    showToast({ message: t('delete.success') });
  }

  return (
    <>
      <Button
        variant="danger"
        icon={Trash}
        label={t('delete.action')}
        isLoading={deleteDocument.isPending}
        style={styles.button}
        onPress={confirmDeletion}
      />
      {!isUploader && (
        <Text variant="caption" tone="secondary" isCentered>
          {t('delete.orphanNote')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.md },
});
