import { render, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import '../../i18n';
import { ScoreFields } from './ScoreFields';

function ScoreForm() {
  return (
    <FormProvider {...useForm({ defaultValues: { score: '', won: null } })}>
      <ScoreFields playerName="Léa" />
    </FormProvider>
  );
}

it("opens the platform's keyboard that has both digits and letters", () => {
  render(<ScoreForm />);

  expect(screen.getByLabelText('Score')).toHaveProp(
    'keyboardType',
    Platform.select({ ios: 'numbers-and-punctuation', android: 'visible-password' }),
  );
});
