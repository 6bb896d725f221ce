import { render } from '@testing-library/react-native';
import { Linking } from 'react-native';
import Pdf from 'react-native-pdf';
import { PdfView } from './PdfView';

jest.mock('react-native-pdf', () => jest.fn(() => null));

const onPasswordError = jest.fn();
const onError = jest.fn();

function renderPdf() {
  render(<PdfView uri="file:///review.pdf" onPasswordError={onPasswordError} onError={onError} />);
  return Pdf.mock.lastCall[0];
}

it('enables zooming with a double tap', () => {
  expect(renderPdf().enableDoubleTapZoom).toBe(true);
});

it('reports a locked document', () => {
  renderPdf().onError(new Error('Password required or incorrect password.'));

  expect(onPasswordError).toHaveBeenCalledTimes(1);
});

it('reports any other failure as an error', () => {
  renderPdf().onError(new Error('Load pdf failed. path=/review.pdf'));

  expect(onError).toHaveBeenCalledTimes(1);
});

it.each([
  ['https://example.org/draw', 1],
  ['tamis://activate?token=abc', 0],
])('opens the link %s %i times', (url, expectedCallCount) => {
  Linking.openURL.mockResolvedValue();

  renderPdf().onPressLink(url);

  expect(Linking.openURL).toHaveBeenCalledTimes(expectedCallCount);
});
