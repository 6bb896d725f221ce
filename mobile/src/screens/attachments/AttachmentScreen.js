import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { DarkScreen } from '../../components/DarkScreen';
import { IconButton } from '../../components/IconButton';
import { formatByline } from '../../features/attachments/AttachmentRow';
import { useAttachmentPermissions, useDeleteAttachment } from '../../features/attachments/hooks';
import { FileContent } from '../../features/files/FileContent';
import { goBackIfFocused } from '../../utils/navigation';

export function AttachmentScreen({ navigation, route }) {
  const { t } = useTranslation('attachments');
  const { attachment } = route.params;
  const { file } = attachment;
  const { canDelete } = useAttachmentPermissions(attachment);
  const confirmDeletion = useDeleteAttachment(attachment);

  async function handleDelete() {
    if (await confirmDeletion()) goBackIfFocused(navigation);
  }

  return (
    <DarkScreen
      title={file.file_name}
      subtitle={formatByline(attachment)}
      actions={canDelete && <IconButton icon={Trash} label={t('delete.action')} onPress={handleDelete} />}
    >
      <FileContent key={file.key} file={file} label={file.file_name} />
    </DarkScreen>
  );
}
