import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '../../components/form/FormScreen';
import { RecordFormLoader } from '../../components/form/RecordFormLoader';
import { Text } from '../../components/Text';
import { usePlayer } from '../../features/players/hooks';
import { useUpdateProfile } from '../../features/profile/hooks';
import { formatWeeklyDuration } from '../../features/profile/typicalWeek';
import { TypicalWeekField } from '../../features/profile/TypicalWeekField';
import { formatFullName } from '../../utils/names';

export function TypicalWeekScreen({ route }) {
  const { t } = useTranslation('profile');
  return (
    <RecordFormLoader query={usePlayer(route.params.playerId)} title={t('week.title')}>
      {(player) => <TypicalWeekForm player={player} />}
    </RecordFormLoader>
  );
}

function TypicalWeekForm({ player }) {
  const { t } = useTranslation('profile');
  const updateProfile = useUpdateProfile(player.id);
  const form = useForm({ defaultValues: { typical_week: player.typical_week } });
  const slots = useWatch({ control: form.control, name: 'typical_week' });

  return (
    <FormScreen
      form={form}
      title={t('week.title')}
      subtitle={formatFullName(player)}
      footerNote={slots.length > 0 && formatWeeklyDuration(slots)}
      onSubmit={(values) => updateProfile.mutateAsync(values)}
    >
      <Text tone="secondary">{t('week.purpose', { name: player.first_name })}</Text>
      <TypicalWeekField name="typical_week" />
    </FormScreen>
  );
}
