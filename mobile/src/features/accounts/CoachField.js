import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { useCoaches } from './hooks';

/** A SelectField over the organisation's coaching staff. The form holds `{ id, display_name }` or null. */
export function CoachField(fieldProps) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const coachesQuery = useCoaches(search);

  return (
    <SelectField
      query={coachesQuery}
      getLabel={(coach) => coach.display_name}
      getDescription={(coach) => t(`roles.${coach.role}`)}
      onSearch={setSearch}
      {...fieldProps}
    />
  );
}
