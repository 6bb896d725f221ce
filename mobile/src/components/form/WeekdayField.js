import { WEEKDAY_INDEXES } from '@tamis/domain';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { formatShortWeekday, formatWeekday } from '../../utils/dates';
import { InputFrame } from '../InputFrame';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useIsNarrowScreen } from '../useIsNarrowScreen';
import { Field } from './Field';

/** Holds a weekday index; 0 is Sunday. */
export function WeekdayField({ name, label }) {
  const styles = useStyles();
  const isNarrowScreen = useIsNarrowScreen();
  const { field, fieldState } = useController({ name });

  return (
    <Field field={field} label={label} errorMessage={fieldState.error?.message}>
      <InputFrame isInvalid={fieldState.invalid}>
        <View role="radiogroup" aria-label={label} style={styles.group}>
          {WEEKDAY_INDEXES.map((weekdayIndex) => {
            const isSelected = weekdayIndex === field.value;
            return (
              <Touchable
                key={weekdayIndex}
                role="radio"
                aria-label={formatWeekday(weekdayIndex)}
                aria-checked={isSelected}
                style={[
                  styles.weekday,
                  isNarrowScreen ? styles.inTwoRows : styles.inOneRow,
                  isSelected && styles.selected,
                ]}
                onPress={() => field.onChange(weekdayIndex)}
              >
                <Text
                  variant="captionStrong"
                  tone={isSelected ? 'onPrimary' : 'default'}
                  numberOfLines={1}
                  adjustsFontSizeToFit
                >
                  {formatShortWeekday(weekdayIndex)}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </InputFrame>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', padding: 1 },
  inOneRow: { flex: 1 },
  // Seven touch targets do not fit in one row at 320 points.
  inTwoRows: { width: '25%' },
  weekday: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.primary },
}));
