import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../components/form/SelectField';
import { useCoaches } from './hooks';

/** A SelectField over the coaching staff, except `excludedId`. The form holds `{ id, display_name }` or null. */
export function CoachField({ excludedId, ...fieldProps }) {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const coachesQuery = useCoaches(search);
  const coaches = coachesQuery.data?.filter(({ id }) => id !== excludedId);

  return (
    <SelectField
      query={{ ...coachesQuery, data: coaches }}
      getLabel={(coach) => coach.display_name}
      getDescription={(coach) => t(`roles.${coach.role}`)}
      onSearch={setSearch}
      {...fieldProps}
    />
  );
}
