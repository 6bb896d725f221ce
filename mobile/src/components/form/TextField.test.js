import { render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { setLanguage } from '../../i18n';
import { TextField } from './TextField';

function PointsForm() {
  return (
    <FormProvider {...useForm()}>
      <TextField name="points" label="Points" inputMode="numeric" />
    </FormProvider>
  );
}

it("translates the number pad's return button", async () => {
  await setLanguage('fr');

  render(<PointsForm />);

  expect(screen.getByLabelText('Points')).toHaveProp('inputAccessoryViewButtonLabel', 'Valider');
});
