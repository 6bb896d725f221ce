import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

/** `isSubtitleBelow` gives the subtitle a line of its own, where `actions` leave it too little width. */
export function ScreenHeader({ title, subtitle, isSubtitleBelow = false, actions, isLarge }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const subtitleText = Boolean(subtitle) && (
    <Text variant="caption" tone="secondary" numberOfLines={2}>
      {subtitle}
    </Text>
  );

  return (
    <View>
      <View style={[styles.header, isLarge && styles.wrapping]}>
        {!isLarge && navigation.canGoBack() && (
          <IconButton icon={ChevronLeft} label={t('back')} onPress={() => navigation.goBack()} />
        )}
        <View style={styles.titles}>
          <Text role="heading" variant={isLarge ? 'title' : 'heading'} numberOfLines={2}>
            {title}
          </Text>
          {!isSubtitleBelow && subtitleText}
        </View>
        {actions && <View style={styles.actions}>{actions}</View>}
      </View>
      {isSubtitleBelow && <View style={styles.subtitleLine}>{subtitleText}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.md, minHeight: sizes.touchTarget },
  // Actions move to a second line rather than break a large title in the middle of a word.
  wrapping: { flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.sm },
  titles: { flexGrow: 1, flexShrink: 1 },
  subtitleLine: { paddingLeft: sizes.touchTarget + spacing.md },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
