import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { sizes, spacing, typography } from '../../theme';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { LiveRegion } from '../LiveRegion';
import { Text } from '../Text';

const INPUT_WIDTH = 48;

function parseDigits(text) {
  const digits = text.replace(/\D/g, '');
  return digits ? Number(digits) : null;
}

/** Holds a whole number from 1 to `max`, or null while empty. The buttons go to the next multiple of `step`. */
export function StepperField({ name, label, max, step = 1 }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const {
    field: { ref, value, onBlur, onChange },
    fieldState: { error, invalid },
  } = useController({ name });
  const lowerValue = Math.min((Math.ceil(value / step) - 1) * step, max);
  const higherValue = (Math.floor(value / step) + 1) * step;

  function renderButton(icon, labelKey, nextValue) {
    return (
      <IconButton
        icon={icon}
        variant="plain"
        label={t(labelKey, { label })}
        isDisabled={nextValue < 1 || nextValue > max}
        onPress={() => onChange(nextValue)}
      />
    );
  }

  return (
    <View>
      <View style={styles.row}>
        <Text variant="label" style={styles.label}>
          {label}
        </Text>
        <View style={{ width: 2 * sizes.touchTarget + INPUT_WIDTH * fontScale }}>
          <Input
            ref={ref}
            aria-label={label}
            accessibilityHint={error?.message}
            inputMode="numeric"
            maxLength={String(max).length}
            selectTextOnFocus
            isInvalid={invalid}
            leading={renderButton(Minus, 'form.decrease', lowerValue)}
            trailing={renderButton(Plus, 'form.increase', higherValue)}
            style={styles.input}
            value={String(value ?? '')}
            onBlur={onBlur}
            onChangeText={(text) => onChange(parseDigits(text))}
          />
        </View>
      </View>
      <LiveRegion>
        {error && (
          <Text variant="caption" tone="danger" style={styles.error}>
            {error.message}
          </Text>
        )}
      </LiveRegion>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  input: { paddingHorizontal: 0, fontFamily: typography.bodyStrong.fontFamily, textAlign: 'center' },
  error: { marginTop: 6 },
});
