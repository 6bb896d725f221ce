import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { SegmentedControl } from './SegmentedControl';

const OPTIONS = ['Résultats', 'Remarques', 'Objectifs', 'Bilans'].map((label) => ({ value: label, label }));

function renderControl({ width, fontScale }) {
  Dimensions.set({ window: { width, height: 720, scale: 2, fontScale } });
  render(<SegmentedControl label="Views" options={OPTIONS} value="Bilans" onChange={jest.fn()} />);
}

it('keeps four segments on one row on a small phone', () => {
  renderControl({ width: 320, fontScale: 1 });

  expect(screen.getByLabelText('Views')).not.toHaveStyle({ flexWrap: 'wrap' });
});

it('wraps its segments with large text', () => {
  renderControl({ width: 360, fontScale: 1.5 });

  expect(screen.getByLabelText('Views')).toHaveStyle({ flexWrap: 'wrap' });
});

it('keeps a native view for an unselected thumb, so that Android keeps its radius', () => {
  renderControl({ width: 390, fontScale: 1 });

  const thumb = screen
    .getByRole('tab', { name: 'Objectifs' })
    .find(({ type, props }) => type === 'View' && StyleSheet.flatten(props.style).borderRadius > 0);

  expect(thumb).toHaveProp('collapsable', false);
});
