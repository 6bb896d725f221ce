import { render, screen } from '@testing-library/react-native';
import { ListCell } from './ListCell';

const LAYOUT_EVENT = { nativeEvent: { layout: { width: 320, height: 56 } } };

function renderCell() {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" index={3} onLayout={onLayout} />);
  return { onLayout, dispatchLayout: screen.getByTestId('cell').props.onLayout };
}

it('reports its layout to the list', () => {
  const { onLayout, dispatchLayout } = renderCell();

  dispatchLayout(LAYOUT_EVENT);

  expect(onLayout).toHaveBeenCalledWith(LAYOUT_EVENT);
});

it('drops a layout event that arrives after its removal', () => {
  const { onLayout, dispatchLayout } = renderCell();
  screen.unmount();

  dispatchLayout(LAYOUT_EVENT);

  expect(onLayout).not.toHaveBeenCalled();
});
