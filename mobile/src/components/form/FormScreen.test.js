import { yupResolver } from '@hookform/resolvers/yup';
import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { AdaptersContext } from '../../adapters/AdaptersContext';
import '../../i18n';
import { createEmailSchema } from '../../utils/validation';
import { Text } from '../Text';
import { EmailField } from './EmailField';
import { FormScreen } from './FormScreen';
import { confirmNavigatorChange } from './useDiscardGuard';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();
const schema = object({ email: createEmailSchema() });

function AccountForm(formProps) {
  const form = useForm({ resolver: yupResolver(schema), defaultValues: { email: '' } });
  return (
    <FormScreen
      title="New account"
      form={form}
      fieldNamesByErrorCode={{ EMAIL_TAKEN: 'email' }}
      {...formProps}
    >
      <EmailField name="email" label="E-mail" />
    </FormScreen>
  );
}

async function renderForm({
  email = 'claire@example.org',
  onSubmit = jest.fn(),
  confirm = jest.fn(),
  onDiscard,
}) {
  await renderAsync(
    <AdaptersContext value={{ dialogs: { confirm }, haptics: { playSuccess: jest.fn() } }}>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'List' }, { name: 'Form' }] }}
      >
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="List">{() => <Text>Accounts</Text>}</Stack.Screen>
          <Stack.Screen name="Form">
            {() => <AccountForm onSubmit={onSubmit} onDiscard={onDiscard} />}
          </Stack.Screen>
          <Stack.Screen name="Inbox">{() => <Text>Inbox</Text>}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AdaptersContext>,
  );
  await fireEventAsync.changeText(screen.getByLabelText('E-mail'), email);
}

function pressButtonAsync(name) {
  return fireEventAsync.press(screen.getByRole('button', { name }));
}

it('submits the values that the schema casts', async () => {
  const onSubmit = jest.fn();
  await renderForm({ email: ' claire@example.org ', onSubmit });

  await pressButtonAsync('Save');

  expect(onSubmit).toHaveBeenCalledWith({ email: 'claire@example.org' });
});

it('shows a validation error instead of submitting', async () => {
  const onSubmit = jest.fn();
  await renderForm({ email: '', onSubmit });

  await pressButtonAsync('Save');

  expect(screen.getByText('Fill in this field.')).toBeOnTheScreen();
  expect(onSubmit).not.toHaveBeenCalled();
});

it('shows a failed save', async () => {
  await renderForm({ onSubmit: jest.fn().mockRejectedValue({ code: 'FORBIDDEN' }) });

  await pressButtonAsync('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Your account isn’t allowed to do this.');
});

it('keeps the input after a failed save', async () => {
  await renderForm({ onSubmit: jest.fn().mockRejectedValue({ code: 'FORBIDDEN' }) });

  await pressButtonAsync('Save');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('claire@example.org');
});

it('saves on a second attempt after a failure', async () => {
  await renderForm({ onSubmit: jest.fn().mockRejectedValueOnce({ code: 'TIMEOUT' }) });
  await pressButtonAsync('Save');

  await pressButtonAsync('Save');

  expect(screen.queryByText('New account')).toBeNull();
});

it('attaches a mapped error code to its field', async () => {
  await renderForm({ onSubmit: jest.fn().mockRejectedValue({ code: 'EMAIL_TAKEN' }) });

  await pressButtonAsync('Save');

  expect(screen.getByHintText('Another account already uses this e-mail address.')).toHaveAccessibleName(
    'E-mail',
  );
});

it('goes back without a prompt after a save', async () => {
  const confirm = jest.fn();
  await renderForm({ confirm });

  await pressButtonAsync('Save');

  expect(screen.queryByText('New account')).toBeNull();
  expect(confirm).not.toHaveBeenCalled();
});

describe('covered by another screen during its save', () => {
  beforeEach(async () => {
    await renderForm({ onSubmit: () => navigationRef.navigate('Inbox') });
    await pressButtonAsync('Save');
  });

  it('leaves that screen open', () => {
    expect(navigationRef.getCurrentRoute().name).toBe('Inbox');
  });

  it('closes when that screen does', () => {
    act(() => navigationRef.goBack());

    expect(navigationRef.getCurrentRoute().name).toBe('List');
  });
});

it('goes back without a prompt when nothing changed', async () => {
  const confirm = jest.fn();
  await renderForm({ email: '', confirm });

  await pressButtonAsync('Back');

  expect(screen.queryByText('New account')).toBeNull();
  expect(confirm).not.toHaveBeenCalled();
});

it('stays when the user declines to discard changes', async () => {
  await renderForm({ confirm: jest.fn().mockResolvedValue(false) });

  await pressButtonAsync('Back');

  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('claire@example.org');
});

it('goes back when the user discards changes', async () => {
  await renderForm({ confirm: jest.fn().mockResolvedValue(true) });

  await pressButtonAsync('Back');

  expect(screen.queryByText('New account')).toBeNull();
});

it('discards its changes when the user confirms a change of navigator', async () => {
  const onDiscard = jest.fn();
  await renderForm({ onDiscard });

  await confirmNavigatorChange({ confirm: async () => true });

  expect(onDiscard).toHaveBeenCalledTimes(1);
});
