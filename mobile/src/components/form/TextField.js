import { useController, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Input } from '../Input';
import { Field } from './Field';

/** With `nextFieldName`, the keyboard's Next key moves the focus to that field. */
export function TextField({ name, label, hint, hintTone, isOptional, nextFieldName, ...inputProps }) {
  const { t } = useTranslation();
  const { setFocus } = useFormContext();
  const {
    field: { ref, value, onBlur, onChange },
    fieldState: { error, invalid },
  } = useController({ name });
  const returnKeyProps = nextFieldName
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => setFocus(nextFieldName) }
    : { enterKeyHint: inputProps.multiline ? 'enter' : 'done' };

  return (
    <Field
      label={label}
      hint={hint}
      hintTone={hintTone}
      errorMessage={error?.message}
      isOptional={isOptional}
    >
      <Input
        ref={ref}
        aria-label={label}
        accessibilityHint={error?.message ?? hint}
        // On iOS, React Native puts a return button above a number pad, and labels it in English.
        inputAccessoryViewButtonLabel={t('done')}
        isInvalid={invalid}
        value={value ?? ''}
        onBlur={onBlur}
        onChangeText={onChange}
        {...returnKeyProps}
        {...inputProps}
      />
    </Field>
  );
}
