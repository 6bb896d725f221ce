import { yupResolver } from '@hookform/resolvers/yup';
import { MIN_PASSWORD_LENGTH } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { PasswordField } from '../../components/form/PasswordField';
import { Text } from '../../components/Text';
import { resetPassword } from '../../features/auth/api';
import { LinkFormScreen } from '../../features/auth/LinkFormScreen';
import { createNewPasswordSchema } from '../../utils/validation';

const schema = object({ password: createNewPasswordSchema() });

export function ResetPasswordScreen({ route }) {
  const { t } = useTranslation('auth');
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { password: '' } });

  return (
    <LinkFormScreen
      form={form}
      token={route.params?.token}
      redeemToken={resetPassword}
      title={t('resetPassword.title')}
      submitLabel={t('resetPassword.submit')}
      expiredMessage={t('resetPassword.expiredMessage')}
      successMessage={t('passwordChanged')}
    >
      <Text tone="secondary">{t('otherDevicesNote')}</Text>
      <PasswordField
        isNew
        name="password"
        label={t('newPassword')}
        hint={t('passwordHint', { min: MIN_PASSWORD_LENGTH })}
      />
    </LinkFormScreen>
  );
}
