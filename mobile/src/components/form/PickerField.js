import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { sizes, spacing, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { InputFrame } from '../InputFrame';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field } from './Field';

/** A button in the shape of a field. When `isClearable` and filled in, it offers `onClear`. */
export function PickerField({
  field,
  label,
  valueText,
  placeholder,
  icon: Icon = ChevronDown,
  hint,
  errorMessage,
  isOptional,
  isClearable = isOptional,
  isDisabled,
  onPress,
  onClear,
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const hasClearButton = Boolean(isClearable && onClear && valueText) && !isDisabled;
  const displayedText = valueText || (placeholder ?? t('form.choose'));

  return (
    <Field field={field} label={label} hint={hint} errorMessage={errorMessage} isOptional={isOptional}>
      <InputFrame isInvalid={Boolean(errorMessage)}>
        <Touchable
          aria-label={label}
          // VoiceOver and TalkBack read the value of a button, on which ARIA forbids `aria-valuetext`.
          accessibilityValue={{ text: displayedText }}
          accessibilityHint={errorMessage ?? hint}
          isDisabled={isDisabled}
          style={styles.button}
          onPress={onPress}
        >
          <Text tone={valueText ? 'default' : 'secondary'} style={styles.value}>
            {displayedText}
          </Text>
          {!hasClearButton && <Icon size={18} color={colors.textSecondary} />}
        </Touchable>
        {hasClearButton && (
          <IconButton icon={X} label={t('form.clearField', { label })} variant="plain" onPress={onClear} />
        )}
      </InputFrame>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
