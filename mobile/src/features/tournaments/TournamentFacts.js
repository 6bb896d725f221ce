import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MapPin from 'lucide-react-native/icons/map-pin';
import Medal from 'lucide-react-native/icons/medal';
import { StyleSheet, View } from 'react-native';
import { IconLabel } from '../../components/IconLabel';
import { formatLongDateRange } from '../../utils/dates';
import { formatClassification } from './classifications';

export function TournamentFacts({ tournament }) {
  const { start_date, end_date, location } = tournament;

  return (
    <View style={styles.facts}>
      <IconLabel isLarge icon={CalendarDays} label={formatLongDateRange(start_date, end_date)} tone="text" />
      <IconLabel isLarge icon={MapPin} label={location} tone="text" />
      <IconLabel isLarge icon={Medal} label={formatClassification(tournament)} tone="text" />
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 6 },
});
