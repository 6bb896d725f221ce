import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useConfirmEmail } from '../../features/me/hooks';
import { createEmailSchema } from '../../utils/validation';

const schema = object({ email: createEmailSchema() });

/** The holder types the address, so that one careless tap cannot confirm somebody else's. */
export function ConfirmEmailScreen({ navigation }) {
  const { t } = useTranslation('me');
  const confirmEmail = useConfirmEmail();
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '' } });

  function handleSuccess() {
    showToast({ message: t('confirmEmail.success') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('confirmEmail.title')}
      submitLabel={t('confirmEmail.submit')}
      fieldNamesByErrorCode={{ EMAIL_MISMATCH: 'email' }}
      onSubmit={confirmEmail.mutateAsync}
      onSuccess={handleSuccess}
    >
      <Text tone="secondary">{t('confirmEmail.instructions')}</Text>
      <EmailField name="email" label={t('auth:email')} />
      <Text variant="caption" tone="secondary">
        {t('confirmEmail.mismatchNote')}
      </Text>
    </FormScreen>
  );
}
