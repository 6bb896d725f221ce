import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import { Chip } from './Chip';

/** One chip per filter in use, each `{ label, onRemove }`. Falsy entries are left out. */
export function FilterChips({ filters }) {
  const { t } = useTranslation();
  const activeFilters = filters.filter(Boolean);

  if (activeFilters.length === 0) return null;
  return (
    <View style={styles.chips}>
      {activeFilters.map(({ label, onRemove }, index) => (
        <Chip
          key={index}
          icon={X}
          label={label}
          aria-label={t('filters.remove', { label })}
          style={styles.chip}
          onPress={onRemove}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexShrink: 1 },
});
