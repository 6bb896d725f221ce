import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { object } from 'yup';
import { useAdapters } from '../../adapters/AdaptersContext';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { CoachField } from '../../features/accounts/CoachField';
import {
  EMERGENCY_CONTACT_SCHEMAS,
  EmergencyContactFields,
} from '../../features/players/EmergencyContactFields';
import { usePlayer } from '../../features/players/hooks';
import { useUpdateProfile } from '../../features/profile/hooks';
import { pickChangedFields } from '../../utils/forms';
import { formatFullName } from '../../utils/names';

const schema = object(EMERGENCY_CONTACT_SCHEMAS);

export function ContactsScreen({ route }) {
  const { t } = useTranslation('profile');
  return (
    <RecordFormLoader query={usePlayer(route.params.playerId)} title={t('contacts.title')}>
      {(player) => <ContactsForm player={player} />}
    </RecordFormLoader>
  );
}

function toFormValues({ emergency_name, emergency_phone, club_coach_id, club_coach_name }) {
  return {
    emergency_name: emergency_name ?? '',
    emergency_phone: emergency_phone ?? '',
    club_coach: club_coach_id && { id: club_coach_id, display_name: club_coach_name },
  };
}

function ContactsForm({ player }) {
  const { t } = useTranslation('profile');
  const { dialogs } = useAdapters();
  const updateProfile = useUpdateProfile(player.id);
  const form = useForm({ resolver: yupResolver(schema), defaultValues: toFormValues(player) });
  const name = player.first_name;

  async function confirmNewCoach({ club_coach }) {
    if (!club_coach || club_coach.id === player.club_coach_id) return true;
    const names = { name, coachName: club_coach.display_name };
    return dialogs.confirm({
      title: t('contacts.confirmCoach.title', names),
      message: t('contacts.confirmCoach.message', names),
      confirmLabel: t('contacts.confirmCoach.confirm'),
    });
  }

  async function saveContacts({ club_coach, ...contact }) {
    const changes = pickChangedFields(player, { ...contact, club_coach_id: club_coach?.id ?? null });
    if (Object.keys(changes).length > 0) await updateProfile.mutateAsync(changes);
  }

  return (
    <FormScreen
      form={form}
      title={t('contacts.title')}
      subtitle={formatFullName(player)}
      fieldNamesByErrorCode={{ COACH_NOT_ELIGIBLE: 'club_coach' }}
      confirmSubmit={confirmNewCoach}
      onSubmit={saveContacts}
    >
      <View>
        <SectionHeader title={t('players:emergency.title')} />
        <Text variant="caption" tone="secondary">
          {t('contacts.emergencyPurpose')}
        </Text>
      </View>
      <EmergencyContactFields />
      <SectionHeader title={t('contacts.clubTitle')} />
      <CoachField
        isOptional
        name="club_coach"
        label={t('players:details.clubCoach')}
        hint={t('contacts.coachHint', { name })}
      />
    </FormScreen>
  );
}
