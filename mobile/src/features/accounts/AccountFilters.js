import { ROLES } from '@tamis/domain';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { FilterChips } from '../../components/FilterChips';
import { Field } from '../../components/form/Field';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { spacing } from '../../theme';
import { DISPLAY_STATUSES } from './displayStatus';

/** Opens a sheet that edits `filters`, which is `{ status?, role? }`. */
export function AccountFilterButton({ filters, onChange }) {
  const { t } = useTranslation('accounts');
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <IconButton
        icon={SlidersHorizontal}
        label={t('filters.title')}
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('filters.title')} onClose={() => setIsOpen(false)}>
        <FilterField
          label={t('fields.status')}
          options={DISPLAY_STATUSES.map((status) => ({ value: status, label: t(`statuses.${status}`) }))}
          value={filters.status}
          onChange={(status) => onChange({ ...filters, status })}
        />
        <FilterField
          label={t('fields.role')}
          options={ROLES.map((role) => ({ value: role, label: t(`common:roles.${role}`) }))}
          value={filters.role}
          onChange={(role) => onChange({ ...filters, role })}
        />
        <Button label={t('filters.apply')} style={styles.button} onPress={() => setIsOpen(false)} />
      </Sheet>
    </>
  );
}

function FilterField({ label, options, value, onChange }) {
  const { t } = useTranslation('accounts');
  const allOption = { value: undefined, label: t('filters.all') };

  return (
    <Field label={label}>
      <ChipGroup label={label} options={[allOption, ...options]} value={value} onChange={onChange} />
    </Field>
  );
}

export function ActiveAccountFilters({ filters: { status, role }, onChange }) {
  const { t } = useTranslation('accounts');

  return (
    <FilterChips
      filters={[
        status && { label: t(`statuses.${status}`), onRemove: () => onChange({ role }) },
        role && { label: t(`common:roles.${role}`), onRemove: () => onChange({ status }) },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.sm },
});
