import { addDays, getDateInSameWeek, WEEKDAY_INDEXES } from '@tamis/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { Button } from '../../components/Button';
import { DateBlock } from '../../components/DateBlock';
import { Highlight } from '../../components/Highlight';
import { IconButton } from '../../components/IconButton';
import { MaxFontScaleContext, Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { createThemedStyles, radii, spacing } from '../../theme';
import { formatDayTitle, formatMonth, toCalendarDate } from '../../utils/dates';

const MIN_SWIPE_DISTANCE = 24;
// Seven days share the screen's width.
const MAX_FONT_SCALE = 1.2;

/** The week of `selectedDate`. A dot marks each day on which one of `sessions` takes place. */
export function WeekStrip({ selectedDate, todayDate, sessions, onSelect }) {
  const { t } = useTranslation('today');
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const dates = WEEKDAY_INDEXES.map((weekdayIndex) => getDateInSameWeek(selectedDate, weekdayIndex));
  const sessionDates = sessions
    .filter((session) => !session.cancelled_at)
    .map((session) => toCalendarDate(session.starts_at));

  function moveByWeeks(weekCount) {
    onSelect(addDays(selectedDate, weekCount * 7));
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-MIN_SWIPE_DISTANCE, MIN_SWIPE_DISTANCE])
    .onEnd(({ translationX }, isCompleted) => {
      if (isCompleted) moveByWeeks(-Math.sign(translationX));
    });

  return (
    <MaxFontScaleContext value={MAX_FONT_SCALE}>
      <View>
        <View style={styles.toolbar}>
          <Text variant="bodyStrong" tone="secondary" style={styles.month}>
            {formatMonth(selectedDate)}
          </Text>
          {selectedDate !== todayDate && (
            <Button
              variant="link"
              label={t('common:dates.today')}
              aria-label={t('week.backToToday')}
              onPress={() => onSelect(todayDate)}
            />
          )}
          <IconButton
            icon={ChevronLeft}
            variant="plain"
            label={t('week.previous')}
            onPress={() => moveByWeeks(-1)}
          />
          <IconButton
            icon={ChevronRight}
            variant="plain"
            label={t('week.next')}
            onPress={() => moveByWeeks(1)}
          />
        </View>
        <GestureDetector gesture={swipeGesture}>
          <View
            role="radiogroup"
            aria-label={t('week.label')}
            style={[styles.days, isNarrowScreen && styles.narrowDays]}
          >
            {dates.map((date) => (
              <DayButton
                key={date}
                date={date}
                isSelected={date === selectedDate}
                isToday={date === todayDate}
                sessionCount={sessionDates.filter((sessionDate) => sessionDate === date).length}
                onPress={() => onSelect(date)}
              />
            ))}
          </View>
        </GestureDetector>
      </View>
    </MaxFontScaleContext>
  );
}

function getDateTones(isSelected, isToday) {
  if (isSelected) {
    return { weekdayTone: isToday ? 'accent' : 'onInverse', dayTone: 'onInverse' };
  }
  return isToday ? { weekdayTone: 'link', dayTone: 'link' } : {};
}

function DayButton({ date, isSelected, isToday, sessionCount, onPress }) {
  const { t } = useTranslation('today');
  const styles = useStyles();

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={t('week.day', { day: formatDayTitle(date), count: sessionCount })}
      style={styles.dayButton}
      onPress={onPress}
    >
      <Highlight style={[styles.day, isToday && styles.today, isSelected && styles.selectedDay]}>
        <DateBlock date={date} {...getDateTones(isSelected, isToday)} />
        <View style={[styles.dot, isSelected && styles.selectedDot, sessionCount === 0 && styles.hidden]} />
      </Highlight>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', alignItems: 'center' },
  month: { flex: 1 },
  days: { flexDirection: 'row', marginHorizontal: -1 },
  // Extends into the screen margin, so that each day is 44 points wide on a 320-point screen.
  narrowDays: { marginHorizontal: -10 },
  dayButton: { flex: 1, paddingHorizontal: 1 },
  day: {
    alignItems: 'center',
    gap: 2,
    paddingTop: spacing.sm,
    paddingBottom: 6,
    borderRadius: radii.control,
  },
  today: { backgroundColor: colors.tint },
  selectedDay: { backgroundColor: colors.inverse },
  dot: { width: 4, height: 4, borderRadius: radii.pill, backgroundColor: colors.link },
  selectedDot: { backgroundColor: colors.accent },
  hidden: { opacity: 0 },
}));
