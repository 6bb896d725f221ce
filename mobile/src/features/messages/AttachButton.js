import { listSendableFileKinds } from '@tamis/domain';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { showErrorToast } from '../../components/toast';
import { deleteLocalFiles } from '../../services/localFiles';
import { FilePickerSheet } from '../files/FilePickerSheet';
import { FileRow } from '../files/FileRow';
import { enqueueFiles } from './outbox';

/** Picks files and sends each as a message. `readers` is the sentence that names who will see them. */
export function AttachButton({ thread, readers }) {
  const { t } = useTranslation('messages');
  const { fileSystem, haptics } = useAdapters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [pickedFiles, setPickedFiles] = useState([]);

  async function sendFiles(files) {
    setPickedFiles([]);
    try {
      await enqueueFiles(thread, files);
      haptics.playSelection();
    } catch (error) {
      // A capture cannot be picked again, so the sheet keeps it for another attempt.
      setPickedFiles(files.filter((file) => file.isOnlyCopy));
      showErrorToast(error);
    }
  }

  function handlePick(files) {
    // The camera has already asked to confirm its picture.
    if (files[0].isOnlyCopy) {
      sendFiles(files);
    } else {
      setPickedFiles(files);
    }
  }

  function discardFiles() {
    setPickedFiles([]);
    deleteLocalFiles(fileSystem, pickedFiles);
  }

  return (
    <>
      <IconButton icon={Plus} label={t('attach.title')} onPress={() => setIsPickerOpen(true)} />
      <FilePickerSheet
        isMultiple
        isOpen={isPickerOpen}
        title={t('attach.title')}
        subtitle={readers}
        kinds={listSendableFileKinds(thread)}
        onPick={handlePick}
        onClose={() => setIsPickerOpen(false)}
      />
      <Sheet
        isOpen={pickedFiles.length > 0}
        title={t('attach.confirmTitle', { count: pickedFiles.length })}
        subtitle={readers}
        onClose={discardFiles}
      >
        <ListGroup>
          {pickedFiles.map((file) => (
            <FileRow key={file.uri} file={file} />
          ))}
        </ListGroup>
        <Button
          label={t('attach.confirm', { count: pickedFiles.length })}
          onPress={() => sendFiles(pickedFiles)}
        />
      </Sheet>
    </>
  );
}
