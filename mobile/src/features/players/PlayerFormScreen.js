import { yupResolver } from '@hookform/resolvers/yup';
import { useNavigation } from '@react-navigation/native';
import { MIN_BIRTH_DATE, toPlayerKey } from '@tamis/domain';
import dayjs from 'dayjs';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { Banner } from '../../components/Banner';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { FormScreen } from '../../components/form/FormScreen';
import { NameField } from '../../components/form/NameField';
import { SectionHeader } from '../../components/SectionHeader';
import { getTodayDate, toCalendarDate } from '../../utils/dates';
import { createRequiredSelectionSchema, createRequiredTextSchema } from '../../utils/validation';
import { CoachField } from '../accounts/CoachField';
import { EMERGENCY_CONTACT_SCHEMAS, EmergencyContactFields } from './EmergencyContactFields';
import { useDuplicatePlayer } from './useDuplicatePlayer';

const TYPICAL_AGE_YEARS = 10;

const schema = object({
  first_name: createRequiredTextSchema(),
  last_name: createRequiredTextSchema(),
  birth_date: createRequiredSelectionSchema(),
  ...EMERGENCY_CONTACT_SCHEMAS,
});

function toFormValues(player) {
  return {
    first_name: player.first_name ?? '',
    last_name: player.last_name ?? '',
    birth_date: player.birth_date ?? null,
    club_coach: player.club_coach_id
      ? { id: player.club_coach_id, display_name: player.club_coach_name }
      : null,
    emergency_name: player.emergency_name ?? '',
    emergency_phone: player.emergency_phone ?? '',
  };
}

function toPlayerFields({ club_coach, ...values }) {
  return { ...values, club_coach_id: club_coach?.id ?? null };
}

/** A FormScreen that starts from `initialFields`. Both they and the argument of `onSubmit` are API fields. */
export function PlayerFormScreen({ initialFields, onSubmit, ...screenProps }) {
  const { t } = useTranslation('playerAdmin');
  const form = useForm({ resolver: yupResolver(schema), defaultValues: toFormValues(initialFields) });
  const navigation = useNavigation();
  const editedPlayer = { ...useWatch({ control: form.control }), id: initialFields.id };
  const { duplicate, message, confirmDuplicate } = useDuplicatePlayer(editedPlayer);
  const hasNewIdentity = toPlayerKey(editedPlayer) !== toPlayerKey(toFormValues(initialFields));

  return (
    <FormScreen
      form={form}
      fieldNamesByErrorCode={{ COACH_NOT_ELIGIBLE: 'club_coach' }}
      confirmSubmit={hasNewIdentity ? confirmDuplicate : undefined}
      onSubmit={(values) => onSubmit(toPlayerFields(values))}
      {...screenProps}
    >
      <FieldRow>
        <NameField
          name="first_name"
          label={t('fields.firstName')}
          autoFocus={!initialFields.first_name}
          nextFieldName="last_name"
        />
        <NameField name="last_name" label={t('fields.lastName')} />
      </FieldRow>
      <DateField
        startsWithYear
        name="birth_date"
        label={t('fields.birthDate')}
        initialDate={toCalendarDate(dayjs().subtract(TYPICAL_AGE_YEARS, 'year'))}
        minDate={MIN_BIRTH_DATE}
        maxDate={getTodayDate()}
      />
      {duplicate && (
        <Banner
          tone="warning"
          message={message}
          actionLabel={t('duplicate.open')}
          onAction={() =>
            navigation.push(duplicate.archived_at ? 'PlayerAdmin' : 'Player', { playerId: duplicate.id })
          }
        />
      )}
      <CoachField isOptional name="club_coach" label={t('fields.clubCoach')} hint={t('clubCoachHint')} />
      <SectionHeader title={t('fields.emergencyContact')} />
      <EmergencyContactFields />
    </FormScreen>
  );
}
