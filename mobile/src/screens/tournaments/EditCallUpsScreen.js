import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { CallUpFields } from '../../features/callUps/CallUpFields';
import {
  CALL_UP_SCHEMAS,
  FIELD_NAMES_BY_ERROR_CODE,
  toCallUpFields,
  toCallUpValues,
} from '../../features/callUps/callUpValues';
import { useUpdateCallUps } from '../../features/callUps/hooks';
import { pickChangedFields } from '../../utils/forms';
import { formatNameList } from '../../utils/names';

const schema = object(CALL_UP_SCHEMAS);

/**
 * Edits the route param `callUps`, all for one tournament, from the values of the first. Only their author
 * edits them, so the values cannot be outdated by someone else.
 */
export function EditCallUpsScreen({ route }) {
  const { t } = useTranslation('callUps');
  const { callUps } = route.params;
  const count = callUps.length;
  const { tournament } = callUps[0];
  const initialValues = toCallUpValues(callUps[0]);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: initialValues });
  const updateCallUps = useUpdateCallUps(callUps.map((callUp) => callUp.id));
  const names = formatNameList(callUps.map(({ player }) => player.first_name));

  async function saveChanges(values) {
    const changes = pickChangedFields(toCallUpFields(initialValues), toCallUpFields(values));
    if (Object.keys(changes).length > 0) await updateCallUps.mutateAsync(changes);
  }

  return (
    <FormScreen
      form={form}
      title={t('edit.title', { count })}
      subtitle={tournament.name}
      footerNote={t('edit.note', { count })}
      fieldNamesByErrorCode={FIELD_NAMES_BY_ERROR_CODE}
      onSubmit={saveChanges}
    >
      <Banner message={t('edit.scope', { count, names })} />
      <CallUpFields tournament={tournament} />
    </FormScreen>
  );
}
