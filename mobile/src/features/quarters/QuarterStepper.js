import { addQuarters } from '@tamis/domain';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { LiveRegion } from '../../components/LiveRegion';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatQuarterName } from './formatters';

export function QuarterStepper({ value, maxValue, style, onChange }) {
  const { t } = useTranslation('quarters');

  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon={ChevronLeft}
        variant="plain"
        label={t('previous')}
        onPress={() => onChange(addQuarters(value, -1))}
      />
      <LiveRegion style={styles.name}>
        <Text role="heading" variant="bodyStrong" isCentered>
          {formatQuarterName(value)}
        </Text>
      </LiveRegion>
      <IconButton
        icon={ChevronRight}
        variant="plain"
        label={t('next')}
        isDisabled={value >= maxValue}
        onPress={() => onChange(addQuarters(value, 1))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  name: { flex: 1, paddingVertical: spacing.sm },
});
