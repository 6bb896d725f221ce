import { useNavigation } from '@react-navigation/native';
import { ATTACHMENT_KINDS } from '@tamis/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { saveDraftFile } from '../../services/uploadDrafts';
import { FilePickerSheet } from '../files/FilePickerSheet';
import { toAudienceFields } from './audienceValues';
import { ATTACHMENT_UPLOAD_TYPE } from './uploadHandler';

// The narrowest audience stands in until the form replaces it.
function saveDraftAttachment(session, file) {
  const payload = { session_id: session.id, ...toAudienceFields('staff') };
  return saveDraftFile({ type: ATTACHMENT_UPLOAD_TYPE, file, payload });
}

export function AddAttachmentButton({ session }) {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  async function openForm(pickedFiles) {
    const files = await Promise.all(
      pickedFiles.map((file) => (file.isOnlyCopy ? saveDraftAttachment(session, file) : file)),
    );
    navigation.navigate('NewAttachments', { session, files });
  }

  return (
    <>
      <Button icon={Plus} label={t('add.action')} onPress={() => setIsPickerOpen(true)} />
      <FilePickerSheet
        isMultiple
        isOpen={isPickerOpen}
        subtitle={t('add.subtitle')}
        kinds={ATTACHMENT_KINDS}
        onPick={openForm}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
