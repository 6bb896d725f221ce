import NativeDateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { useTheme } from '../theme';

const MONDAY_INDEX = 1;
const IOS_MINUTE_INTERVAL = 5;
// Both regions use the 24-hour clock and start the week on Monday.
const IOS_LOCALES = { en: 'en-GB', fr: 'fr-FR' };

function AndroidPicker({ mode, value, minimumDate, maximumDate, startsWithYear, onConfirm, onCancel }) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      firstDayOfWeek: MONDAY_INDEX,
      startOnYearSelection: startsWithYear,
      onValueChange: (_event, date) => onConfirm(date),
      onDismiss: onCancel,
      onError: onCancel,
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

function IosPicker({ mode, title, value, minimumDate, maximumDate, startsWithYear, onConfirm, onCancel }) {
  const { t, i18n } = useTranslation();
  const { colors, isDark } = useTheme();
  const [draftDate, setDraftDate] = useState(value);

  return (
    // The sheet's pan gesture would take over vertical drags on the picker's wheels.
    <Sheet isOpen title={title} enableContentPanningGesture={false} onClose={onCancel}>
      <NativeDateTimePicker
        mode={mode}
        value={draftDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        display={mode === 'date' && !startsWithYear ? 'inline' : 'spinner'}
        locale={IOS_LOCALES[i18n.language]}
        minuteInterval={IOS_MINUTE_INTERVAL}
        accentColor={colors.link}
        themeVariant={isDark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
      <Button label={t('done')} onPress={() => onConfirm(draftDate)} />
    </Sheet>
  );
}

/** Opens on the Date `value` when mounted, and ends with `onConfirm(date)` or `onCancel()`. */
export const DateTimePicker = Platform.select({ android: AndroidPicker, ios: IosPicker });

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});
