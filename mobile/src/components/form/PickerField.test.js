import { render, screen } from '@testing-library/react-native';
import '../../i18n';
import { PickerField } from './PickerField';

it.each([
  ['8 Jan', '8 Jan'],
  ['', 'Choose'],
])('with the valueText %j, gives screen readers the value %j', (valueText, expectedText) => {
  render(<PickerField label="First day" valueText={valueText} />);

  expect(screen.getByRole('button', { name: 'First day' })).toHaveAccessibilityValue({ text: expectedText });
});
