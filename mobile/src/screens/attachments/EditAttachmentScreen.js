import { isPictureKind } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { ListGroup } from '../../components/ListGroup';
import { AudienceField } from '../../features/attachments/AudienceField';
import { toAudienceFields, toAudienceValue } from '../../features/attachments/audienceValues';
import { confirmConsent } from '../../features/attachments/consent';
import { useUpdateAudience } from '../../features/attachments/hooks';
import { FileRow } from '../../features/files/FileRow';
import { formatDatedSessionTitle } from '../../features/sessions/formatters';
import { useSession } from '../../features/sessions/hooks';

export function EditAttachmentScreen({ route }) {
  const { t } = useTranslation('attachments');
  const { attachment } = route.params;

  return (
    <RecordFormLoader query={useSession(attachment.session_id)} title={t('edit.action')}>
      {(session) => <AudienceForm attachment={attachment} session={session} />}
    </RecordFormLoader>
  );
}

function AudienceForm({ attachment, session }) {
  const { t } = useTranslation('attachments');
  const { dialogs } = useAdapters();
  const form = useForm({ defaultValues: { audience: toAudienceValue(attachment) } });
  const updateAudience = useUpdateAudience(attachment.id);
  const hasPicture = isPictureKind(attachment.file.kind);

  return (
    <FormScreen
      form={form}
      title={t('edit.action')}
      subtitle={formatDatedSessionTitle(session)}
      confirmSubmit={({ audience }) => confirmConsent(dialogs, { session, audience, hasPicture })}
      onSubmit={({ audience }) => updateAudience.mutateAsync(toAudienceFields(audience))}
    >
      <ListGroup>
        <FileRow file={attachment.file} />
      </ListGroup>
      <AudienceField
        name="audience"
        label={t('audienceLabel', { count: 1 })}
        session={session}
        hasPicture={hasPicture}
      />
    </FormScreen>
  );
}
