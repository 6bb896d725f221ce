import { useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { goBackIfFocused } from '../../utils/navigation';
import { useDeleteDocument } from './hooks';

/** Asks, deletes `document`, then leaves its screen. */
export function DeleteDocumentButton({ document }) {
  const { t } = useTranslation('medical');
  const navigation = useNavigation();
  const isUploader = useAccount().id === document.uploader_id;
  const deleteDocument = useDeleteDocument(document.id);
  const confirmDeletion = useConfirmedDeletion({
    title: t('delete.title'),
    message: t('delete.message'),
    successMessage: t('delete.success'),
    deleteRecord: deleteDocument.mutateAsync,
    onDeleted: () => goBackIfFocused(navigation),
  });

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
