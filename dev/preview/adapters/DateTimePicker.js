import { Button } from '@tamis/mobile/src/components/Button';
import { Sheet } from '@tamis/mobile/src/components/Sheet';
import { radii, spacing, typography, useTheme } from '@tamis/mobile/src/theme';
import { toCalendarDate, toClockTime, toTimestamp } from '@tamis/mobile/src/utils/dates';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

/** The browser's own date or time input in a sheet. Enter confirms, like the Done button. */
export function DateTimePicker({ mode, title, value, minimumDate, maximumDate, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const inputRef = useRef(null);
  const initialParts = { date: toCalendarDate(value), time: toClockTime(value) };

  function confirmValue() {
    if (!inputRef.current.reportValidity()) return;
    const { date, time } = { ...initialParts, [mode]: inputRef.current.value };
    onConfirm(new Date(toTimestamp(date, time)));
  }

  return (
    <Sheet isOpen title={title} enableContentPanningGesture={false} onClose={onCancel}>
      <input
        ref={inputRef}
        data-testid="date-time-input"
        type={mode}
        required
        defaultValue={initialParts[mode]}
        min={minimumDate && toCalendarDate(minimumDate)}
        max={maximumDate && toCalendarDate(maximumDate)}
        style={{
          padding: spacing.lg,
          border: 0,
          borderRadius: radii.control,
          background: colors.muted,
          color: colors.text,
          colorScheme: isDark ? 'dark' : 'light',
          font: `22px ${typography.bodyStrong.fontFamily}`,
        }}
        onKeyDown={(event) => event.key === 'Enter' && confirmValue()}
      />
      <Button label={t('done')} onPress={confirmValue} />
    </Sheet>
  );
}
