import { MAX_EFFORT } from '@tamis/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Field } from '../../components/form/Field';
import { StrongText } from '../../components/StrongText';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { radii, sizes, spacing, useTheme } from '../../theme';
import { formatEffortLevel, getEffortZone } from './effort';

const EFFORTS = Array.from({ length: MAX_EFFORT }, (_, index) => index + 1);

/** Holds an effort from 1 to 10, and describes the selected one in words. */
export function EffortField({ name, label }) {
  const { t } = useTranslation('training');
  const { haptics } = useAdapters();
  const { field, fieldState } = useController({ name });
  const selectedEffort = field.value;

  function selectEffort(effort) {
    haptics.playSelection();
    field.onChange(effort);
  }

  return (
    <Field field={field} label={label} errorMessage={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} style={styles.options}>
        {EFFORTS.map((effort) => (
          <EffortOption
            key={effort}
            effort={effort}
            isSelected={effort === selectedEffort}
            onPress={() => selectEffort(effort)}
          />
        ))}
      </View>
      <Text variant="caption" tone="secondary" style={styles.description}>
        {selectedEffort && <StrongText>{`${formatEffortLevel(selectedEffort)}. `}</StrongText>}
        {selectedEffort ? t(`effort.zones.${getEffortZone(selectedEffort).name}`) : t('effort.hint')}
      </Text>
    </Field>
  );
}

function EffortOption({ effort, isSelected, onPress }) {
  const { colors } = useTheme();
  const { tone, fillColorName } = getEffortZone(effort);
  const { foreground, background } = colors.tones[tone];
  const colorStyle = isSelected
    ? { backgroundColor: colors[fillColorName], borderColor: foreground }
    : { backgroundColor: background, borderColor: background };

  return (
    <Touchable
      role="radio"
      aria-label={`${effort}, ${formatEffortLevel(effort)}`}
      aria-checked={isSelected}
      style={[styles.option, colorStyle]}
      onPress={onPress}
    >
      <Text
        variant={isSelected ? 'subtitle' : 'heading'}
        style={{ color: isSelected ? colors.onPrimary : foreground }}
      >
        {effort}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  // Five options fit in a line, and six do not.
  option: {
    flexGrow: 1,
    flexBasis: '17%',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: sizes.control,
    borderWidth: 2,
    borderRadius: radii.control,
  },
  description: { marginTop: spacing.sm },
});
