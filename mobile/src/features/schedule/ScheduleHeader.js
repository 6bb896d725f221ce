import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { spacing } from '../../theme';
import { CurrentAnnouncements } from '../announcements/CurrentAnnouncements';
import { NextSessionCard } from './NextSessionCard';
import { ScheduleTiles } from './ScheduleTiles';

/** What the Schedule tab shows above its list. `nextSession` is undefined when none is planned. */
export function ScheduleHeader({ player, nextSession, now, onOpenSession }) {
  const { t } = useTranslation('absences');
  const navigation = useNavigation();

  return (
    <>
      {nextSession && (
        <NextSessionCard
          session={nextSession}
          playerId={player.id}
          now={now}
          onPress={() => onOpenSession(nextSession.id)}
        />
      )}
      <ScheduleTiles player={player} now={now} />
      <CurrentAnnouncements now={now} />
      {nextSession && (
        <View style={styles.actions}>
          <Chip
            icon={CalendarRange}
            label={t('range.action')}
            style={styles.action}
            onPress={() => navigation.navigate('AbsenceRange')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  action: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
