import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { HeroCard } from '../../components/HeroCard';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { SignInForm } from '../../features/auth/SignInForm';
import { sizes, spacing } from '../../theme';

// Keeps the link and the button under the password field above the keyboard.
const KEYBOARD_OFFSET = sizes.touchTarget + sizes.control + spacing.xxl;

export function SignInScreen({ navigation }) {
  const { t } = useTranslation('auth');
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}
      keyboardShouldPersistTaps="handled"
    >
      {isFocused && <StatusBar style="light" />}
      <HeroCard style={[styles.hero, { paddingTop: insets.top + spacing.lg }]}>
        <Logo />
        <Text role="heading" variant="display" tone="onHero">
          {t('signIn.appName')}
        </Text>
        <Text tone="onHeroSecondary" maxFontSizeMultiplier={1.2}>
          {t('signIn.tagline')}
        </Text>
      </HeroCard>
      <SignInForm onForgotPassword={(email) => navigation.navigate('ForgotPassword', { email })} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
    borderBottomLeftRadius: spacing.xxl,
    borderBottomRightRadius: spacing.xxl,
  },
});
