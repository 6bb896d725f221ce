import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** Opens the programme form, filled in with `tournament` and `player` if given. */
export function PlanTournamentButton({ tournament, player, ...buttonProps }) {
  const { t } = useTranslation('programme');
  const navigation = useNavigation();

  if (player?.archived_at) return null;
  return (
    <Button
      icon={CalendarPlus}
      label={t('add.title')}
      onPress={() => navigation.navigate('NewProgrammeEntries', { tournament, player })}
      {...buttonProps}
    />
  );
}
