import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { yupResolver } from '@hookform/resolvers/yup';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { FieldRow } from '../../components/form/FieldRow';
import { Sheet } from '../../components/Sheet';
import { StickyFooter } from '../../components/StickyFooter';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing } from '../../theme';
import { getTodayDate } from '../../utils/dates';
import { createEndDateSchema } from '../../utils/validation';
import { createClassificationOptions, STANDARD_VALUES } from './classifications';

const schema = object({ to: createEndDateSchema('from').nullable() });

/** Open while mounted. It offers the `classifications` of the catalogue, so that every option has results. */
export function CatalogueFilterSheet({ filters, classifications = STANDARD_VALUES, onApply, onClose }) {
  const { t } = useTranslation('tournaments');
  const insets = useSafeAreaInsets();
  const isNarrowScreen = useIsNarrowScreen();
  // Dates are validated when picked: on a small screen they are out of view at submission.
  const form = useForm({ resolver: yupResolver(schema), mode: 'onChange', defaultValues: filters });
  const fromDate = useWatch({ control: form.control, name: 'from' });

  function listOptions(kind) {
    return [
      { value: null, label: t(`filters.all.${kind}`) },
      ...createClassificationOptions(kind, classifications[kind]),
    ];
  }

  function applyFilters(values) {
    onApply(values);
    onClose();
  }

  const fields = (
    <FormProvider {...form}>
      <FieldRow hasDates>
        <DateField
          isClearable
          name="from"
          label={t('filters.from')}
          placeholder={t('common:dates.today')}
          onChange={() => form.trigger('to')}
        />
        <DateField
          isClearable
          name="to"
          label={t('filters.to')}
          placeholder={t('filters.noEnd')}
          minDate={fromDate ?? getTodayDate()}
        />
      </FieldRow>
      <ChipField name="category" label={t('fields.category')} options={listOptions('categories')} />
      <ChipField name="level" label={t('fields.level')} options={listOptions('levels')} />
    </FormProvider>
  );
  const applyButton = <Button label={t('filters.apply')} onPress={form.handleSubmit(applyFilters)} />;

  // On a narrow screen the fields would push the button out of view, and closing discards them.
  if (isNarrowScreen) {
    return (
      <Sheet isOpen isFullHeight title={t('filters.title')} onClose={onClose}>
        <BottomSheetScrollView contentContainerStyle={styles.fields}>{fields}</BottomSheetScrollView>
        <StickyFooter bottomInset={insets.bottom}>{applyButton}</StickyFooter>
      </Sheet>
    );
  }
  return (
    <Sheet isOpen title={t('filters.title')} onClose={onClose}>
      {fields}
      <View style={styles.footer}>{applyButton}</View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  footer: { marginTop: spacing.sm },
});
