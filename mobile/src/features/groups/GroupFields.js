import { MAX_ROLE_LABEL_LENGTH, MAX_TITLE_LENGTH } from '@tamis/domain';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { spacing } from '../../theme';
import { createRequiredTextSchema } from '../../utils/validation';
import { useMemberCandidates } from './hooks';

const SUGGESTED_ROLES = ['coach', 'osteopath', 'fitnessTrainer', 'physiotherapist', 'mentalCoach', 'doctor'];

export const groupNameSchema = createRequiredTextSchema(MAX_TITLE_LENGTH);

export const roleLabelSchema = createRequiredTextSchema(MAX_ROLE_LABEL_LENGTH);

export function GroupNameField() {
  const { t } = useTranslation('groups');
  return <TextField name="name" label={t('fields.name')} autoComplete="off" />;
}

/** The form's `role_label`: free text, which a chip fills in with one of the usual roles. */
export function RoleLabelField({ label }) {
  const { t } = useTranslation('groups');
  const { setValue } = useFormContext();
  const roleLabel = useWatch({ name: 'role_label' });
  const suggestions = SUGGESTED_ROLES.map((role) => t(`suggestedRoles.${role}`));

  return (
    <View style={styles.roleLabel}>
      <TextField
        name="role_label"
        label={label}
        placeholder={t('fields.rolePlaceholder')}
        autoComplete="off"
      />
      <ChipGroup
        label={t('fields.suggestions')}
        options={suggestions.map((suggestion) => ({ value: suggestion, label: suggestion }))}
        value={roleLabel}
        onChange={(value) => setValue('role_label', value, { shouldDirty: true, shouldValidate: true })}
      />
    </View>
  );
}

/** The form's `account`: a member of staff who is not in `group` yet. */
export function CandidateField({ group }) {
  const { t } = useTranslation('groups');
  const [search, setSearch] = useState('');
  const candidatesQuery = useMemberCandidates(group, search);

  function describeCandidate({ role, status }) {
    const roleName = t(`common:roles.${role}`);
    return status === 'invited' ? t('addMember.invited', { roleName }) : roleName;
  }

  return (
    <SelectField
      name="account"
      label={t('fields.person')}
      query={candidatesQuery}
      empty={
        <EmptyState
          icon={UsersRound}
          title={t('addMember.emptyTitle')}
          message={t('addMember.emptyMessage')}
        />
      }
      getLabel={(account) => account.display_name}
      getDescription={describeCandidate}
      onSearch={setSearch}
    />
  );
}

const styles = StyleSheet.create({
  roleLabel: { gap: spacing.md },
});
