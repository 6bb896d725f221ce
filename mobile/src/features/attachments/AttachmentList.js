import { useNavigation } from '@react-navigation/native';
import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListGroup } from '../../components/ListGroup';
import { QueryList } from '../../components/QueryList';
import { PendingUploadRow } from '../files/PendingUploadRow';
import { AttachmentActionsButton } from './AttachmentActionsButton';
import { AttachmentRow } from './AttachmentRow';
import { useAttachmentPermissions, useAttachments } from './hooks';

/** Every attachment that matches `filters`, under the pending `uploads`, whose drafts have `onResume(upload)`. */
export function AttachmentList({ filters, uploads = [], emptyMessage, onResume }) {
  const { t } = useTranslation('attachments');
  const query = useAttachments(filters);
  // A socket event can bring the record before its upload has left the queue.
  const attachedKeys = new Set(query.data?.map((attachment) => attachment.file_key));
  const unsentUploads = uploads.filter((upload) => !attachedKeys.has(upload.transfers.file?.file_key));

  const uploadList = (
    <ListGroup>
      {unsentUploads.map((upload) => (
        <PendingUploadRow
          key={upload.id}
          upload={upload}
          onOpenForm={upload.isDraft && onResume ? () => onResume(upload) : undefined}
        />
      ))}
    </ListGroup>
  );
  const emptyState = <EmptyState icon={Paperclip} title={t('empty.title')} message={emptyMessage} />;

  return (
    <QueryList
      query={query}
      header={unsentUploads.length > 0 ? uploadList : null}
      empty={unsentUploads.length > 0 ? null : emptyState}
      renderItem={({ item }) => <AttachmentListItem attachment={item} />}
    />
  );
}

function AttachmentListItem({ attachment }) {
  const navigation = useNavigation();
  const { canDelete } = useAttachmentPermissions(attachment);

  return (
    <AttachmentRow
      hasByline
      attachment={attachment}
      // The key keeps an open sheet from passing to another attachment when the row is recycled.
      action={canDelete && <AttachmentActionsButton key={attachment.id} attachment={attachment} />}
      onPress={() => navigation.navigate('Attachment', { attachment })}
    />
  );
}
