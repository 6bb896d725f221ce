import Trophy from 'lucide-react-native/icons/trophy';
import { View } from 'react-native';
import { DateBlock } from '../../components/DateBlock';
import { createThemedStyles, radii, useTheme } from '../../theme';
import { ProgrammeRow } from '../programme/ProgrammeRow';

/** A programme entry on `date`, with a trophy that sets it apart from the sessions. */
export function ScheduleTournamentRow({ entry, date }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <ProgrammeRow
      entry={entry}
      leading={
        <View style={styles.date}>
          <Trophy size={14} color={colors.link} />
          <DateBlock date={date} weekdayTone="link" dayTone="link" />
        </View>
      }
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  date: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.tint,
  },
}));
