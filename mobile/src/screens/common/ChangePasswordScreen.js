import { yupResolver } from '@hookform/resolvers/yup';
import { MIN_PASSWORD_LENGTH } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { FormScreen } from '../../components/form/FormScreen';
import { PasswordField } from '../../components/form/PasswordField';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { changePassword } from '../../features/me/api';
import { createCurrentPasswordSchema, createNewPasswordSchema } from '../../utils/validation';

const schema = object({
  current_password: createCurrentPasswordSchema(),
  new_password: createNewPasswordSchema(),
});

export function ChangePasswordScreen({ navigation }) {
  const { t } = useTranslation('me');
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { current_password: '', new_password: '' },
  });

  function handleSuccess() {
    showToast({ message: t('auth:passwordChanged') });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('changePassword.title')}
      fieldNamesByErrorCode={{ CURRENT_PASSWORD_INVALID: 'current_password' }}
      onSubmit={changePassword}
      onSuccess={handleSuccess}
    >
      <Text tone="secondary">{t('auth:otherDevicesNote')}</Text>
      <PasswordField
        name="current_password"
        label={t('changePassword.currentPassword')}
        nextFieldName="new_password"
      />
      <PasswordField
        isNew
        name="new_password"
        label={t('auth:newPassword')}
        hint={t('auth:passwordHint', { min: MIN_PASSWORD_LENGTH })}
      />
    </FormScreen>
  );
}
