import { act, fireEvent, render, screen } from '@testing-library/react-native';
import '../i18n';
import { SelectSheet } from './SelectSheet';

const ADAM = { id: '1', name: 'Adam Diallo' };
const CHLOE = { id: '2', name: 'Chloé Fabre' };

function renderSheet(props) {
  const handlers = { onChange: jest.fn(), onClose: jest.fn(), onSearch: jest.fn() };
  render(
    <SelectSheet
      isOpen
      title="Players"
      query={{ data: [ADAM, CHLOE] }}
      getLabel={({ name }) => name}
      {...handlers}
      {...props}
    />,
  );
  return handlers;
}

it('closes with the record of a single selection', () => {
  const { onChange, onClose } = renderSheet({ value: null });

  fireEvent.press(screen.getByRole('radio', { name: 'Chloé Fabre' }));

  expect(onChange).toHaveBeenCalledWith(CHLOE);
  expect(onClose).toHaveBeenCalledTimes(1);
});

it('keeps selected records that the search hides', () => {
  const { onChange } = renderSheet({ isMultiple: true, value: [ADAM], query: { data: [CHLOE] } });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Chloé Fabre' }));

  expect(onChange).toHaveBeenCalledWith([ADAM, CHLOE]);
});

it('deselects a checked record', () => {
  const { onChange } = renderSheet({ isMultiple: true, value: [ADAM, CHLOE] });

  fireEvent.press(screen.getByRole('checkbox', { name: 'Adam Diallo', checked: true }));

  expect(onChange).toHaveBeenCalledWith([CHLOE]);
});

it('debounces the search text', () => {
  const { onSearch } = renderSheet({ value: null });

  fireEvent.changeText(screen.getByLabelText('Search'), 'ch');
  fireEvent.changeText(screen.getByLabelText('Search'), 'chloe ');
  act(() => jest.advanceTimersByTime(250));

  expect(onSearch.mock.calls).toEqual([[''], ['chloe']]);
});
