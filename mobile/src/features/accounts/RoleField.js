import { ROLES } from '@tamis/domain';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ChipField } from '../../components/form/ChipField';

/** Holds `role`, and says what the selected role may do. */
export function RoleField() {
  const { t } = useTranslation('accounts');
  const selectedRole = useWatch({ name: 'role' });

  return (
    <ChipField
      name="role"
      label={t('fields.role')}
      hint={t(`roleHints.${selectedRole}`)}
      options={ROLES.map((role) => ({ value: role, label: t(`common:roles.${role}`) }))}
    />
  );
}
