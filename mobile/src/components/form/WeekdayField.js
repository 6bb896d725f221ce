import { WEEKDAY_INDEXES } from '@tamis/domain';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { createThemedStyles, radii, sizes } from '../../theme';
import { formatShortWeekday, formatWeekday } from '../../utils/dates';
import { InputFrame } from '../InputFrame';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

/** Holds a weekday index; 0 is Sunday. */
export function WeekdayField({ name, label }) {
  const styles = useStyles();
  const { field, fieldState } = useController({ name });

  return (
    <Field label={label} errorMessage={fieldState.error?.message}>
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
                style={[styles.weekday, isSelected && styles.selected]}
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
  group: { flex: 1, flexDirection: 'row', padding: 1 },
  weekday: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.primary },
}));
