import { useNavigation } from '@react-navigation/native';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { StrongText } from '../../components/StrongText';
import { Text } from '../../components/Text';
import { createThemedStyles, spacing } from '../../theme';
import { formatShortWeekday, formatWeekday } from '../../utils/dates';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { formatSlotTimes, formatWeeklyDuration } from './typicalWeek';
import { WeekChart } from './WeekChart';

export function TypicalWeekSection({ player }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const { isGuardian } = usePlayerPermissions(player.id);
  const slots = player.typical_week;
  const openEditor = isGuardian
    ? () => navigation.navigate('TypicalWeek', { playerId: player.id })
    : undefined;

  if (!slots) {
    return null;
  }
  if (slots.length === 0) {
    return (
      <>
        <SectionHeader title={t('week.title')} />
        <ListGroup>
          <ListRow
            leading={<IconTile icon={CalendarRange} tone={isGuardian ? 'info' : 'neutral'} />}
            title={isGuardian ? t('week.fillIn') : t('week.empty')}
            titleTone={isGuardian ? 'link' : 'default'}
            subtitle={t(isGuardian ? 'week.purpose' : 'week.emptyMessage', { name: player.first_name })}
            onPress={openEditor}
          />
        </ListGroup>
      </>
    );
  }
  return (
    <>
      <SectionHeader
        title={t('week.title')}
        actionLabel={t('common:edit')}
        actionAriaLabel={t('week.edit')}
        onAction={openEditor}
      />
      <WeekCard slots={slots} />
    </>
  );
}

function WeekCard({ slots }) {
  const styles = useStyles();

  return (
    <Card style={styles.card}>
      <WeekChart slots={slots} />
      <View style={styles.slots}>
        {slots.map((slot) => (
          <Text
            key={`${slot.day}/${slot.start}`}
            aria-label={`${formatWeekday(slot.day)} ${formatSlotTimes(slot)}`}
            variant="caption"
            tone="secondary"
            style={styles.slot}
          >
            <StrongText>{formatShortWeekday(slot.day)}</StrongText> {formatSlotTimes(slot)}
          </Text>
        ))}
      </View>
      <Badge tone="info" icon={Clock} label={formatWeeklyDuration(slots)} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  slots: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.xs,
    marginTop: spacing.xs,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  slot: { minWidth: '50%' },
}));
