import { useNavigation } from '@react-navigation/native';
import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { spacing } from '../../theme';
import { getErrorMessage } from '../../utils/errors';
import { runWhenFocused } from '../../utils/navigation';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { LiveRegion } from '../LiveRegion';
import { Screen } from '../Screen';
import { Text } from '../Text';
import { useDiscardGuard } from './useDiscardGuard';
import { ScrollToFieldContext, useFormScroll } from './useFormScroll';

/**
 * A screen for `form`, the result of `useForm`. `onSubmit(values)` saves, and rejects on failure; the error
 * shows beside the field that `fieldNamesByErrorCode` gives for its code, otherwise above the button.
 * `onSuccess(result)` then navigates without the discard prompt; by default the screen goes back.
 * `secondarySubmit` (`{ label, onSuccess }`) adds a button that saves with another `onSuccess`.
 * `confirmSubmit(values)` cancels the save by resolving to false.
 * `onDiscard()` is called when the user confirms leaving without saving.
 * `footerNote` says under the button what saving will do.
 * `conflictMessage` replaces the general EDIT_CONFLICT error, in a form that merges the other edit.
 * `isQueued` is for an `onSubmit` that writes to the offline or upload queue, and so works offline.
 */
export function FormScreen({
  form,
  submitLabel,
  submitVariant,
  footerNote,
  conflictMessage,
  isQueued = false,
  isSubmitDisabled = false,
  fieldNamesByErrorCode = {},
  secondarySubmit,
  confirmSubmit,
  onSubmit,
  onSuccess,
  onDiscard,
  children,
  ...screenProps
}) {
  const { t } = useTranslation();
  const { haptics } = useAdapters();
  const navigation = useNavigation();
  const { errors, isDirty, isSubmitted, isSubmitting } = useFormState({ control: form.control });
  const bypassGuard = useDiscardGuard(isDirty, onDiscard);
  const { scrollViewProps, fieldsRef, scrollToField, scrollToOffset } = useFormScroll();
  const isConflictExplained = Boolean(conflictMessage) && errors.root?.type === 'EDIT_CONFLICT';
  const hasErrors = isSubmitted && Object.keys(errors).length > 0 && !isConflictExplained;

  async function saveValues(values, handleSuccess) {
    if (confirmSubmit && !(await confirmSubmit(values))) return;
    let result;
    try {
      result = await onSubmit(values);
    } catch (error) {
      const fieldName = fieldNamesByErrorCode[error.code] ?? 'root';
      form.setError(fieldName, { type: error.code, message: getErrorMessage(error) }, { shouldFocus: true });
      if (error.code === 'EDIT_CONFLICT') scrollToOffset(0);
      return;
    }
    haptics.playSuccess();
    form.reset(form.getValues());
    // A push may have opened another screen during the save; navigating now would remove that one.
    runWhenFocused(navigation, () => bypassGuard(() => handleSuccess(result)));
  }

  function submitForm(handleSuccess = () => navigation.goBack()) {
    return form.handleSubmit((values) => saveValues(values, handleSuccess))();
  }

  const footer = (
    <>
      {hasErrors && <Banner tone="danger" message={errors.root?.message ?? t('form.invalid')} />}
      <Button
        label={submitLabel ?? t('save')}
        variant={submitVariant}
        isLoading={isSubmitting}
        isDisabled={isSubmitDisabled}
        onPress={() => submitForm(onSuccess)}
      />
      {secondarySubmit && (
        <Button
          variant="link"
          label={secondarySubmit.label}
          isDisabled={isSubmitting}
          onPress={() => submitForm(secondarySubmit.onSuccess)}
        />
      )}
      {Boolean(footerNote) && (
        <LiveRegion>
          <Text variant="caption" tone="secondary" isCentered>
            {footerNote}
          </Text>
        </LiveRegion>
      )}
    </>
  );

  return (
    <FormProvider {...form}>
      <Screen
        isScrollable
        isNetworkRequired={!isQueued}
        footer={footer}
        scrollViewProps={scrollViewProps}
        {...screenProps}
      >
        <View ref={fieldsRef} style={styles.fields}>
          {Boolean(conflictMessage) && <Banner tone="warning" message={conflictMessage} />}
          <ScrollToFieldContext value={scrollToField}>{children}</ScrollToFieldContext>
        </View>
      </Screen>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingTop: spacing.xs },
});
