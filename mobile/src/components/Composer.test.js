import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import '../i18n';
import { Composer } from './Composer';

it('limits the placeholder to one line, except on Android, which would keep the limit', () => {
  render(<Composer label="Message" value="" />);

  expect(screen.getByLabelText('Message').props.numberOfLines).toBe(
    Platform.select({ ios: 1, android: undefined }),
  );
});

it('does not limit the lines of typed text', () => {
  render(<Composer label="Message" value="See you on Saturday" />);

  expect(screen.getByLabelText('Message').props.numberOfLines).toBeUndefined();
});
