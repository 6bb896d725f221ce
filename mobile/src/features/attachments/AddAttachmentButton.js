import { useNavigation } from '@react-navigation/native';
import { ATTACHMENT_KINDS } from '@tamis/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FilePickerSheet } from '../files/FilePickerSheet';

export function AddAttachmentButton({ session }) {
  const { t } = useTranslation('attachments');
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Button icon={Plus} label={t('add.action')} onPress={() => setIsPickerOpen(true)} />
      <FilePickerSheet
        isMultiple
        isOpen={isPickerOpen}
        subtitle={t('add.subtitle')}
        kinds={ATTACHMENT_KINDS}
        onPick={(files) => navigation.navigate('NewAttachments', { session, files })}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
