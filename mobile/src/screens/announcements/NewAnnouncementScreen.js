import { yupResolver } from '@hookform/resolvers/yup';
import { MANAGER_ROLES } from '@tamis/domain';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { array, object } from 'yup';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { showToast } from '../../components/toast';
import { AudienceFields, toAudience } from '../../features/announcements/AudienceFields';
import { BodyField } from '../../features/announcements/BodyField';
import { describeAudiencePreview } from '../../features/announcements/formatters';
import { useAudiencePreview, useCreateAnnouncement } from '../../features/announcements/hooks';
import { bodySchema, targetsSchema, titleSchema } from '../../features/announcements/schemas';
import { UnreachableBanner } from '../../features/announcements/UnreachableBanner';
import { useAccount } from '../../services/accountStore';
import { createRequiredSelectionSchema } from '../../utils/validation';

const schema = object({
  scope: createRequiredSelectionSchema(),
  classes: array().when('scope', { is: 'classes', then: () => targetsSchema }),
  sessions: array().when('scope', { is: 'sessions', then: () => targetsSchema }),
  title: titleSchema,
  body: bodySchema,
});

export function NewAnnouncementScreen({ navigation }) {
  const { t } = useTranslation('announcements');
  const createAnnouncement = useCreateAnnouncement();
  // No default for a manager, whose mistake would reach the whole organisation.
  const scope = MANAGER_ROLES.includes(useAccount().role) ? null : 'classes';
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { scope, classes: [], sessions: [], title: '', body: '' },
  });
  const audience = toAudience(useWatch({ control: form.control }));
  const previewQuery = useAudiencePreview(audience);

  function openAnnouncement({ id }) {
    navigation.replace('Announcement', { announcementId: id });
    showToast({ message: t('form.sent') });
  }

  return (
    <FormScreen
      form={form}
      title={t('form.title')}
      submitLabel={t('common:send')}
      footerNote={describeAudiencePreview(previewQuery)}
      onSubmit={({ title, body }) => createAnnouncement.mutateAsync({ ...audience, title, body })}
      onSuccess={openAnnouncement}
    >
      <AudienceFields />
      <UnreachableBanner preview={previewQuery.data} />
      <TextField name="title" label={t('form.subject')} nextFieldName="body" />
      <BodyField hint={t('form.bodyHint')} />
    </FormScreen>
  );
}
