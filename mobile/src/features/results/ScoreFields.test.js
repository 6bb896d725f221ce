import { act, render, renderHook, screen } from '@testing-library/react-native';
import { FormProvider, useForm } from 'react-hook-form';
import { Platform } from 'react-native';
import { ScrollToFieldContext } from '../../components/form/useFormScroll';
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

describe('an invalid submission', () => {
  /** Submits a form in which `fieldNames` are invalid, and returns its `scrollToField` mock. */
  async function submitInvalidFields(fieldNames) {
    const errors = Object.fromEntries(fieldNames.map((name) => [name, { message: 'Invalid' }]));
    const { result } = renderHook(() =>
      useForm({ defaultValues: { score: '', won: null }, resolver: () => ({ values: {}, errors }) }),
    );
    const scrollToField = jest.fn();
    render(
      <FormProvider {...result.current}>
        <ScrollToFieldContext value={scrollToField}>
          <ScoreFields playerName="Léa" />
        </ScrollToFieldContext>
      </FormProvider>,
    );
    await act(() => result.current.handleSubmit(jest.fn())());
    return scrollToField;
  }

  it('scrolls to a missing outcome', async () => {
    expect(await submitInvalidFields(['won'])).toHaveBeenCalled();
  });

  it('does not scroll past an invalid score', async () => {
    expect(await submitInvalidFields(['score', 'won'])).not.toHaveBeenCalled();
  });
});
