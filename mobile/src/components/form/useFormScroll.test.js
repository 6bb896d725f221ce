import { getFieldScrollOffset } from './useFormScroll';

it('shows a field from its label', () => {
  expect(getFieldScrollOffset({ top: 500, height: 120, viewportHeight: 400 })).toBe(492);
});

it('shows the error of a field that is taller than the viewport', () => {
  expect(getFieldScrollOffset({ top: 500, height: 600, viewportHeight: 400 })).toBe(716);
});
