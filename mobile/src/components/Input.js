import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../theme';
import { InputFrame } from './InputFrame';

/** A framed TextInput. Forms use it through TextField. */
export function Input({ icon: Icon, leading, trailing, isInvalid = false, style, onBlur, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <InputFrame isFocused={isFocused} isInvalid={isInvalid}>
      {leading}
      {Icon && (
        <View style={styles.icon}>
          <Icon size={20} color={colors.textSecondary} />
        </View>
      )}
      <TextInput
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        style={[styles.input, inputProps.multiline && styles.multiline, style]}
        onBlur={handleBlur}
        onFocus={() => setIsFocused(true)}
        {...inputProps}
      />
      {trailing}
    </InputFrame>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  icon: { paddingLeft: spacing.md },
  // No lineHeight: on iOS it shifts the text of a single-line input downwards.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: {
    minHeight: 88,
    paddingTop: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
}));
