import { isPictureKind } from '@tamis/domain';
import { useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Field } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { ListGroup } from '../../components/ListGroup';
import { AudienceField } from '../../features/attachments/AudienceField';
import { toAudienceFields } from '../../features/attachments/audienceValues';
import { confirmConsent } from '../../features/attachments/consent';
import { ATTACHMENT_UPLOAD_TYPE } from '../../features/attachments/uploadHandler';
import { useLocalFileCleanup } from '../../features/files/hooks';
import { PickedFileRow } from '../../features/files/PickedFileRow';
import { formatDatedSessionTitle } from '../../features/sessions/formatters';
import { useSession } from '../../features/sessions/hooks';
import { discardFile, submitFile } from '../../services/uploadDrafts';

/**
 * Chooses the audience of the picked `files` of `session`, then queues them. With `isResumed`, the file is a
 * draft from the session's list, where it stays if the user leaves.
 */
export function NewAttachmentsScreen({ route }) {
  const { t } = useTranslation('attachments');
  const { dialogs, fileSystem } = useAdapters();
  const { session: initialSession, files: pickedFiles, isResumed = false } = route.params;
  const session = useSession(initialSession.id).data ?? initialSession;
  // No audience is preselected: sending a child's picture to other families must be a decision.
  const form = useForm({ defaultValues: { files: isResumed ? pickedFiles : [], audience: '' } });
  const { control, getValues, setValue } = form;
  const [files, audience] = useWatch({ control, name: ['files', 'audience'] });
  const hasPicture = files.some((file) => isPictureKind(file.kind));
  useLocalFileCleanup(pickedFiles);

  // New files count as unsaved changes, since one taken with the camera exists nowhere else.
  useEffect(() => setValue('files', pickedFiles, { shouldDirty: true }), [setValue, pickedFiles]);

  function removeFile({ uri }) {
    const remainingFiles = getValues('files').filter((file) => file.uri !== uri);
    setValue('files', remainingFiles, { shouldDirty: true });
  }

  async function enqueueFiles() {
    const payload = { session_id: session.id, ...toAudienceFields(audience) };
    const queuedFiles = [];
    try {
      for (const file of files) {
        await submitFile({ type: ATTACHMENT_UPLOAD_TYPE, file, payload });
        queuedFiles.push(file);
      }
    } catch (error) {
      queuedFiles.forEach(removeFile);
      throw error;
    }
  }

  function discardFiles() {
    files.forEach((file) => discardFile(fileSystem, file));
  }

  return (
    <FormScreen
      isQueued
      form={form}
      title={t('add.title', { count: files.length })}
      subtitle={formatDatedSessionTitle(session)}
      submitLabel={t('add.submit', { count: files.length })}
      isSubmitDisabled={!audience}
      footerNote={audience ? t('add.backgroundNote') : t('add.audienceRequired')}
      confirmSubmit={() => confirmConsent(dialogs, { session, audience, hasPicture })}
      onSubmit={enqueueFiles}
      onDiscard={isResumed ? undefined : discardFiles}
    >
      <AudienceField
        name="audience"
        label={t('audienceLabel', { count: files.length })}
        session={session}
        hasPicture={hasPicture}
      />
      <Field label={t('add.selection', { count: files.length })} hint={t('add.selectionHint')}>
        <ListGroup>
          {files.map((file) => (
            <PickedFileRow
              key={file.uri}
              file={file}
              onRemove={files.length > 1 && (() => removeFile(file))}
            />
          ))}
        </ListGroup>
      </Field>
    </FormScreen>
  );
}
