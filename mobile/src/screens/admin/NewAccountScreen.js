import { yupResolver } from '@hookform/resolvers/yup';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { EmailField } from '../../components/form/EmailField';
import { FormScreen } from '../../components/form/FormScreen';
import { NameField } from '../../components/form/NameField';
import { showToast } from '../../components/toast';
import { useCreateAccount } from '../../features/accounts/hooks';
import { LocaleField } from '../../features/accounts/LocaleField';
import { RoleField } from '../../features/accounts/RoleField';
import { PlayersField } from '../../features/players/PlayersField';
import { useAccount } from '../../services/accountStore';
import { createEmailSchema, createRequiredTextSchema } from '../../utils/validation';

const schema = object({ display_name: createRequiredTextSchema(), email: createEmailSchema() });

/** The optional params `role` and `players` preset their fields. */
export function NewAccountScreen({ navigation, route }) {
  const { t, i18n } = useTranslation('accounts');
  const { role = 'family', players = [] } = route.params ?? {};
  const { org_id } = useAccount();
  const createAccount = useCreateAccount();
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { display_name: '', email: '', role, players, locale: i18n.language },
  });
  const isFamily = useWatch({ control: form.control, name: 'role' }) === 'family';

  function saveAccount({ players: selectedPlayers, ...fields }) {
    return createAccount.mutateAsync({ ...fields, player_ids: selectedPlayers.map(({ id }) => id) });
  }

  function handleSuccess(account) {
    showToast({ message: t('invitationSent', { email: account.email }) });
    navigation.goBack();
  }

  return (
    <FormScreen
      form={form}
      title={t('create.title')}
      submitLabel={t('create.submit')}
      fieldNamesByErrorCode={{ EMAIL_TAKEN: 'email', NOT_FOUND: 'players' }}
      onSubmit={saveAccount}
      onSuccess={handleSuccess}
    >
      <NameField name="display_name" label={t('fields.displayName')} nextFieldName="email" />
      <EmailField name="email" label={t('fields.email')} hint={t('create.emailHint')} autoComplete="off" />
      <RoleField />
      <PlayersField
        isOptional
        name="players"
        label={t('children.title')}
        hint={!isFamily && t('children.staffHint')}
        filters={{ org_id }}
      />
      <LocaleField />
    </FormScreen>
  );
}
