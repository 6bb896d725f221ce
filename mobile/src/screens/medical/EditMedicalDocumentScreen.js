import { useTranslation } from 'react-i18next';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { showToast } from '../../components/toast';
import { useMedicalDocument, useUpdateDocument } from '../../features/medical/hooks';
import { MedicalFormScreen, toDocumentFields } from '../../features/medical/MedicalFormScreen';
import { pickChangedFields } from '../../utils/forms';

function toFormValues({ kind, valid_until, readers }) {
  return { kind, valid_until, readers: readers.filter((reader) => !reader.is_uploader) };
}

export function EditMedicalDocumentScreen({ route }) {
  const { t } = useTranslation('medical');
  const { documentId } = route.params;
  const documentQuery = useMedicalDocument(documentId);
  const updateDocument = useUpdateDocument(documentId);

  async function saveDocument(document, values) {
    const changes = pickChangedFields(toDocumentFields(toFormValues(document)), toDocumentFields(values));
    if (Object.keys(changes).length === 0) return;
    await updateDocument.mutateAsync(changes);
    showToast({ message: t('edit.success') });
  }

  return (
    <RecordFormLoader query={documentQuery} title={t('edit.title')}>
      {(document) => (
        <MedicalFormScreen
          title={t('edit.title')}
          playerId={document.player_id}
          initialValues={toFormValues(document)}
          onSubmit={(values) => saveDocument(document, values)}
        />
      )}
    </RecordFormLoader>
  );
}
