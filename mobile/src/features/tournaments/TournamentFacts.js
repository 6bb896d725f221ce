import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Medal from 'lucide-react-native/icons/medal';
import { StyleSheet, View } from 'react-native';
import { IconLabel } from '../../components/IconLabel';
import { formatCompactDateRange } from '../../utils/dates';
import { formatClassification } from './classifications';

export function TournamentFacts({ tournament }) {
  return (
    <View style={styles.facts}>
      <IconLabel isLarge icon={CalendarDays} label={formatCompactDateRange(tournament)} tone="text" />
      <IconLabel isLarge icon={MapPin} label={tournament.location} tone="text" />
      <IconLabel isLarge icon={Medal} label={formatClassification(tournament)} tone="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6 },
});
