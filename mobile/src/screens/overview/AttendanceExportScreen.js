import { yupResolver } from '@hookform/resolvers/yup';
import { ATTENDANCE_EXPORT_LAYOUTS, countDaysBetween, MAX_PERIOD_DAYS } from '@tamis/domain';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { FormProvider, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { object } from 'yup';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { ChipField } from '../../components/form/ChipField';
import { DateField } from '../../components/form/DateField';
import { Field } from '../../components/form/Field';
import { FieldRow } from '../../components/form/FieldRow';
import { ScrollToFieldContext, useFormScroll } from '../../components/form/useFormScroll';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useShareDownload } from '../../features/files/useShareDownload';
import { ExportClassField } from '../../features/overview/ExportClassField';
import { EXPORT_PERIOD_NAMES, getPeriodDates } from '../../features/overview/periods';
import { spacing } from '../../theme';
import { getTodayDate } from '../../utils/dates';
import { createEndDateSchema, createMessage } from '../../utils/validation';

const schema = object({
  to: createEndDateSchema('from').test({
    message: createMessage('overview:export.tooLong'),
    test: (to, { parent }) => countDaysBetween(parent.from, to) < MAX_PERIOD_DAYS,
  }),
});

function findPeriodName({ from, to }) {
  return EXPORT_PERIOD_NAMES.find((periodName) => {
    const dates = getPeriodDates(periodName);
    return dates.from === from && dates.to === to;
  });
}

/** The route params `periodName` and `selectedClass`, which is optional, preset the form. */
export function AttendanceExportScreen({ route }) {
  const { t } = useTranslation('overview');
  const { periodName, selectedClass = null } = route.params;
  const { shareDownload, isDownloading } = useShareDownload();
  const form = useForm({
    resolver: yupResolver(schema),
    mode: 'onChange',
    defaultValues: { ...getPeriodDates(periodName), class: selectedClass, layout: 'totals' },
  });
  const [from, to, layout] = useWatch({ control: form.control, name: ['from', 'to', 'layout'] });
  const { scrollViewProps, fieldsRef, scrollToField } = useFormScroll();

  function shareExport(values) {
    shareDownload({
      url: '/attendance/export',
      params: { from, to, layout, class_id: values.class?.id },
      file_name: t('export.fileName', { from, to }),
      mime: 'text/csv',
    });
  }

  const footer = (
    <>
      <Button
        icon={FileSpreadsheet}
        label={t('export.submit')}
        isLoading={isDownloading}
        onPress={form.handleSubmit(shareExport)}
      />
      <Text variant="caption" tone="secondary" isCentered>
        {t('export.note')}
      </Text>
    </>
  );

  // Not a FormScreen: nothing is saved, so leaving needs no confirmation.
  return (
    <FormProvider {...form}>
      <Screen isScrollable title={t('export.title')} footer={footer} scrollViewProps={scrollViewProps}>
        <View ref={fieldsRef} style={styles.fields}>
          <ScrollToFieldContext value={scrollToField}>
            <Field label={t('period')}>
              <ChipGroup
                label={t('period')}
                options={EXPORT_PERIOD_NAMES.map((value) => ({ value, label: t(`shortPeriods.${value}`) }))}
                value={findPeriodName({ from, to })}
                onChange={(name) => form.reset({ ...form.getValues(), ...getPeriodDates(name) })}
              />
            </Field>
            <FieldRow hasDates>
              <DateField
                name="from"
                label={t('export.from')}
                maxDate={getTodayDate()}
                onChange={() => form.trigger('to')}
              />
              <DateField name="to" label={t('export.to')} minDate={from} maxDate={getTodayDate()} />
            </FieldRow>
            <ExportClassField name="class" dates={schema.isValidSync({ from, to }) ? { from, to } : null} />
            <ChipField
              name="layout"
              label={t('export.layout')}
              hint={t(`export.hints.${layout}`)}
              options={ATTENDANCE_EXPORT_LAYOUTS.map((value) => ({
                value,
                label: t(`export.layouts.${value}`),
              }))}
            />
          </ScrollToFieldContext>
        </View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.xs },
});
