import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { ChipField } from '../../components/form/ChipField';
import { FormScreen } from '../../components/form/FormScreen';
import { useUpdateRemark } from '../../features/remarks/hooks';
import { RemarkBodyField, remarkBodySchema } from '../../features/remarks/RemarkBodyField';
import { formatFullName } from '../../utils/names';

const schema = object({ body: remarkBodySchema });

export function EditRemarkScreen({ route }) {
  const { t } = useTranslation('remarks');
  const { remark, player } = route.params;
  const updateRemark = useUpdateRemark(remark.id);
  // By default only this player's row changes, since the new text may be about this player alone.
  const form = useForm({
    resolver: yupResolver(schema),
    defaultValues: { body: remark.body, include_batch: false },
  });

  return (
    <FormScreen
      form={form}
      title={t('edit.title')}
      subtitle={formatFullName(player)}
      footerNote={t('edit.note')}
      onSubmit={updateRemark.mutateAsync}
    >
      <RemarkBodyField />
      {remark.batch_size > 1 && (
        <ChipField
          name="include_batch"
          label={t('edit.scope')}
          options={[
            { value: false, label: t('edit.onePlayer', { name: player.first_name }) },
            { value: true, label: t('edit.allPlayers', { playerCount: remark.batch_size }) },
          ]}
        />
      )}
    </FormScreen>
  );
}
