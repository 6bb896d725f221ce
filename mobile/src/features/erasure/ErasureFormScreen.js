import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { toMatchKey } from '@tamis/domain';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object, string } from 'yup';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { showToast } from '../../components/toast';
import { invalidateQueries } from '../../services/queryClient';
import { createMessage } from '../../utils/validation';

const schema = object({
  typedName: string().test(
    'matchesName',
    createMessage('erasure:form.mismatch'),
    (typedName, { options }) => toMatchKey(typedName) === toMatchKey(options.context.name),
  ),
});

/** Calls `onErase` only once the admin has typed `name`. `children` say what goes. */
export function ErasureFormScreen({ title, name, onErase, children }) {
  const { t } = useTranslation('erasure');
  const navigation = useNavigation();
  const form = useForm({
    resolver: yupResolver(schema),
    context: { name },
    defaultValues: { typedName: '' },
  });

  async function eraseRecord() {
    await onErase();
    // Any query can hold the erased record. Refetching the account's access then purges the unobserved ones.
    invalidateQueries();
    showToast({ message: t('form.success') });
  }

  return (
    <FormScreen
      form={form}
      title={title}
      submitLabel={t('form.submit')}
      submitVariant="danger"
      footerNote={t('form.note')}
      onSubmit={eraseRecord}
      onSuccess={() => navigation.popToTop()}
    >
      {children}
      <TextField
        name="typedName"
        label={t('form.label', { name })}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
      />
    </FormScreen>
  );
}
