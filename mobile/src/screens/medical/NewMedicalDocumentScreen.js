import { useTranslation } from 'react-i18next';
import { MedicalFormScreen, toDocumentFields } from '../../features/medical/MedicalFormScreen';
import { MEDICAL_UPLOAD_TYPE } from '../../features/medical/uploadHandler';
import { useAudience } from '../../services/accountStore';
import { enqueueUpload } from '../../services/uploadQueue';

export function NewMedicalDocumentScreen({ route }) {
  const { t } = useTranslation('medical');
  const { playerId } = route.params;
  const kind = useAudience() === 'family' ? 'certificate' : 'other';

  function sendDocument(values) {
    return enqueueUpload({
      type: MEDICAL_UPLOAD_TYPE,
      file: values.file,
      payload: { player_id: playerId, ...toDocumentFields(values) },
      isConfidential: true,
    });
  }

  return (
    <MedicalFormScreen
      hasFileField
      isQueued
      title={t('create.title')}
      submitLabel={t('create.submit')}
      playerId={playerId}
      initialValues={{ file: null, kind, valid_until: null, readers: [] }}
      onSubmit={sendDocument}
    />
  );
}
