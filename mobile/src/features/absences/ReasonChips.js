import { ABSENCE_REASONS } from '@tamis/domain';
import Bandage from 'lucide-react-native/icons/bandage';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import House from 'lucide-react-native/icons/house';
import Thermometer from 'lucide-react-native/icons/thermometer';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { spacing } from '../../theme';

const MIN_CHIP_WIDTH = 136;

const REASON_ICONS = {
  illness: Thermometer,
  injury: Bandage,
  school: GraduationCap,
  tournament: Trophy,
  family: House,
  other: Ellipsis,
};

/** A grid of the absence reasons: buttons, or radio buttons with `value` selected if `isRadioGroup`. */
export function ReasonChips({ isRadioGroup = false, value, isDisabled, onSelect }) {
  const { t } = useTranslation('absences');
  const { fontScale } = useWindowDimensions();

  return (
    <View role={isRadioGroup ? 'radiogroup' : 'group'} aria-label={t('reason')} style={styles.grid}>
      {ABSENCE_REASONS.map((reason) => (
        <Chip
          key={reason}
          role={isRadioGroup ? 'radio' : 'button'}
          label={t(`attendance:reasons.${reason}`)}
          icon={REASON_ICONS[reason]}
          isSelected={isRadioGroup ? reason === value : undefined}
          isDisabled={isDisabled}
          style={[styles.chip, { flexBasis: MIN_CHIP_WIDTH * Math.max(fontScale, 1) }]}
          onPress={() => onSelect(reason)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  chip: { flexGrow: 1, minHeight: 48, paddingRight: spacing.sm },
});
