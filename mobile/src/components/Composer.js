import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View } from 'react-native';
import { createThemedStyles, sizes, spacing, typography, useTheme } from '../theme';
import { IconButton } from './IconButton';

// Android resets a removed numberOfLines to 1, and would then show a single line of the typed text.
const PLACEHOLDER_LINE_COUNT = Platform.OS === 'android' ? undefined : 1;

/**
 * A text input that grows with its `value`, and its Send button. As the `footer` of a Screen, it follows the
 * keyboard. `leading` holds any other button. The other props are those of TextInput.
 */
export function Composer({
  label,
  value,
  leading,
  isSending = false,
  isSendDisabled = false,
  onSend,
  ...inputProps
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View style={styles.row}>
      {leading}
      <TextInput
        multiline
        aria-label={label}
        value={value}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        numberOfLines={value ? undefined : PLACEHOLDER_LINE_COUNT}
        maxFontSizeMultiplier={2}
        style={styles.input}
        {...inputProps}
      />
      <IconButton
        icon={ArrowUp}
        label={t('send')}
        variant="primary"
        isLoading={isSending}
        isDisabled={isSendDisabled || !value.trim()}
        onPress={onSend}
      />
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  input: {
    flex: 1,
    minHeight: sizes.touchTarget,
    maxHeight: 130,
    paddingHorizontal: spacing.lg,
    paddingTop: 11,
    paddingBottom: 10,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: sizes.touchTarget / 2,
    backgroundColor: colors.background,
    outlineStyle: 'solid',
    outlineWidth: 0,
    color: colors.text,
    ...typography.body,
  },
}));
