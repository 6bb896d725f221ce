import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useTheme } from '../theme';

/** A loading indicator that stands alone. Inside a control, hide an ActivityIndicator and set `aria-busy`. */
export function Spinner({ size, colorName = 'link', style }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // On a phone, ActivityIndicator ignores `aria-label`.
  return (
    <View accessible role="progressbar" aria-label={t('loading')} style={style}>
      <ActivityIndicator aria-hidden size={size} color={colors[colorName]} />
    </View>
  );
}
