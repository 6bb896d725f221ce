import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { ChipField } from '../../components/form/ChipField';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { TextField } from '../../components/form/TextField';
import { BodyField } from '../../features/announcements/BodyField';
import { useAnnouncement, useUpdateAnnouncement } from '../../features/announcements/hooks';
import { bodySchema, titleSchema } from '../../features/announcements/schemas';

const cancellationSchema = object({ body: bodySchema });
const announcementSchema = cancellationSchema.shape({ title: titleSchema });

export function EditAnnouncementScreen({ route }) {
  const { t } = useTranslation('announcements');
  return (
    <RecordFormLoader query={useAnnouncement(route.params.announcementId)} title={t('edit.title')}>
      {(announcement) => <AnnouncementForm announcement={announcement} />}
    </RecordFormLoader>
  );
}

function AnnouncementForm({ announcement: { id, is_cancellation, title, body } }) {
  const { t } = useTranslation('announcements');
  const updateAnnouncement = useUpdateAnnouncement(id);
  const form = useForm({
    resolver: yupResolver(is_cancellation ? cancellationSchema : announcementSchema),
    defaultValues: { title: title ?? undefined, body, is_resent: true },
  });
  const isResent = useWatch({ control: form.control, name: 'is_resent' });

  return (
    <FormScreen
      form={form}
      title={t('edit.title')}
      onSubmit={(values) => updateAnnouncement.mutateAsync(values)}
    >
      {!is_cancellation && <TextField name="title" label={t('form.subject')} nextFieldName="body" />}
      <BodyField />
      <ChipField
        name="is_resent"
        label={t('edit.resend')}
        hint={isResent ? t('edit.resendHint') : t('edit.silentHint')}
        options={[
          { value: true, label: t('edit.yes') },
          { value: false, label: t('edit.no') },
        ]}
      />
    </FormScreen>
  );
}
