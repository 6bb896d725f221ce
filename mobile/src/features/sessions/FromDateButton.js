import dayjs from 'dayjs';
import Calendar from 'lucide-react-native/icons/calendar';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { InputFrame } from '../../components/InputFrame';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing, useTheme } from '../../theme';
import { formatDate, getTodayDate, toCalendarDate } from '../../utils/dates';

/** Chooses the calendar `date` on which a list starts. */
export function FromDateButton({ date, onChange }) {
  const { t } = useTranslation('sessions');
  const { colors } = useTheme();
  const { DateTimePicker } = useAdapters();
  const [isOpen, setIsOpen] = useState(false);

  function handleConfirm(pickedDate) {
    setIsOpen(false);
    onChange(toCalendarDate(pickedDate));
  }

  return (
    <InputFrame>
      <Touchable style={styles.button} onPress={() => setIsOpen(true)}>
        <Calendar size={20} color={colors.textSecondary} />
        <Text style={styles.label}>
          {date === getTodayDate() ? t('byDate.fromToday') : t('byDate.fromDate', { date: formatDate(date) })}
        </Text>
        <ChevronDown size={18} color={colors.textSecondary} />
      </Touchable>
      {isOpen && (
        <DateTimePicker
          mode="date"
          title={t('byDate.pickerTitle')}
          value={dayjs(date).toDate()}
          onCancel={() => setIsOpen(false)}
          onConfirm={handleConfirm}
        />
      )}
    </InputFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
  },
  label: { flex: 1 },
});
