import { useTranslation } from 'react-i18next';
import { NameField } from '../../components/form/NameField';
import { TextField } from '../../components/form/TextField';
import { createOptionalPhoneSchema, createOptionalTextSchema } from '../../utils/validation';

export const EMERGENCY_CONTACT_SCHEMAS = {
  emergency_name: createOptionalTextSchema(),
  emergency_phone: createOptionalPhoneSchema(),
};

export function EmergencyContactFields() {
  const { t } = useTranslation('playerAdmin');

  return (
    <>
      <NameField
        isOptional
        name="emergency_name"
        label={t('fields.emergencyName')}
        nextFieldName="emergency_phone"
      />
      <TextField
        isOptional
        name="emergency_phone"
        label={t('fields.emergencyPhone')}
        autoComplete="off"
        inputMode="tel"
      />
    </>
  );
}
