import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n';
import { LIGHT_COLORS } from '../../theme/colors';
import { AddressButtons } from './AddressButtons';

it('makes copying the primary action on Android, which has no webcal handler', () => {
  render(<AddressButtons url="https://tamis.test/calendar.ics" />);

  const name = Platform.select({ ios: 'Subscribe', android: 'Copy' });
  expect(screen.getByRole('button', { name })).toHaveStyle({ backgroundColor: LIGHT_COLORS.primary });
});
