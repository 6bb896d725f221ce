import { useNavigation } from '@react-navigation/native';
import { canAnnounceCancellation, MANAGER_ROLES } from '@tamis/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';

/** Opens the announcements, the tournaments, the overview, or the cancellation of `sessions`, those of `date`. */
export function TodayShortcuts({ date, sessions, now }) {
  const { t } = useTranslation('announcements');
  const navigation = useNavigation();
  const account = useAccount();

  return (
    <View style={styles.row}>
      <Chip
        icon={Megaphone}
        label={t('title')}
        style={styles.chip}
        onPress={() => navigation.navigate('Announcements', { segment: 'sent' })}
      />
      <Chip
        icon={Trophy}
        label={t('tournaments:title')}
        style={styles.chip}
        onPress={() => navigation.navigate('TournamentsOverview')}
      />
      {MANAGER_ROLES.includes(account.role) && (
        <Chip
          icon={ChartColumn}
          label={t('overview:title')}
          style={styles.chip}
          onPress={() => navigation.navigate('Overview')}
        />
      )}
      {sessions.some((session) => canAnnounceCancellation(account, session, now)) && (
        <Chip
          icon={CloudRain}
          label={t('cancel.shortcut')}
          style={styles.chip}
          onPress={() => navigation.navigate('CancelSessions', { date })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, flexShrink: 1, justifyContent: 'center' },
});
