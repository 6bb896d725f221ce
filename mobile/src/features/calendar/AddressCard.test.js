import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../../i18n';
import { AddressCard } from './AddressCard';

it("shows the platform's steps", () => {
  render(<AddressCard url="https://tamis.test/calendar.ics" />);

  const expectedStep = Platform.select({ ios: /confirm in Calendar/, android: /calendar\.google\.com/ });
  expect(screen.getByText(expectedStep)).toBeOnTheScreen();
});
