import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { ListGroup } from '../../components/ListGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { DataNoticeRow } from './DataNoticeRow';

export function DataNoticeField({ name, organisationName }) {
  const { t } = useTranslation('dataNotice');
  const { field, fieldState } = useController({ name });
  return (
    <Field field={field} label={t('fieldLabel')} errorMessage={fieldState.error?.message}>
      <ListGroup>
        <DataNoticeRow organisationName={organisationName} />
        <SelectionRow
          isCheckbox
          isSelected={field.value}
          title={t('accept')}
          onPress={() => field.onChange(!field.value)}
        />
      </ListGroup>
    </Field>
  );
}
