import { fireEvent, render, screen } from '@testing-library/react-native';
import { Line } from 'react-native-svg';
import { TimelineEntry } from './TimelineEntry';

it('draws its connector to the measured height', () => {
  render(<TimelineEntry title="Today" />);
  const connector = screen.getByTestId('timeline-connector', { includeHiddenElements: true });

  fireEvent(connector, 'layout', { nativeEvent: { layout: { height: 180 } } });

  expect(connector.findByType(Line).props.y2).toBe(180);
});
