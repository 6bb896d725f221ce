import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export function ScreenHeader({ title, subtitle, actions, isLarge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <View style={[styles.header, isLarge && styles.wrapping]}>
      {!isLarge && navigation.canGoBack() && (
        <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />
      )}
      <View style={styles.titles}>
        <Text role="heading" variant={isLarge ? 'title' : 'heading'} numberOfLines={2}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="caption" tone="secondary" numberOfLines={2}>
            {subtitle}
          </Text>
        )}
      </View>
      {actions && <View style={styles.actions}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md, minHeight: sizes.touchTarget },
  // Actions move to a second line rather than break a large title in the middle of a word.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
