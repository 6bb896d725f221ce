import { MAX_TRAINING_MINUTES } from '@tamis/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ChipGroup } from '../../components/ChipGroup';
import { StepperField } from '../../components/form/StepperField';
import { spacing } from '../../theme';
import { formatMinuteCount } from '../../utils/dates';

const OPTIONS = [15, 30, 45, 60, 90, 120].map((value) => ({ value, label: formatMinuteCount(value) }));

/** Holds a number of minutes. A common duration takes one tap. */
export function DurationField({ name, label }) {
  const { t } = useTranslation('training');
  const { field } = useController({ name });

  return (
    <View style={styles.field}>
      <StepperField name={name} label={label} max={MAX_TRAINING_MINUTES} step={5} />
      <ChipGroup
        isScrollable
        label={t('logForm.durations')}
        options={OPTIONS}
        value={field.value}
        onChange={field.onChange}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
