import { renderHook } from '@testing-library/react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { getFieldScrollOffset, useFormScroll } from './useFormScroll';

it('shows a field from its label', () => {
  expect(getFieldScrollOffset({ top: 500, height: 120, viewportHeight: 400 })).toBe(492);
});

it('shows the error of a field that is taller than the viewport', () => {
  expect(getFieldScrollOffset({ top: 500, height: 600, viewportHeight: 400 })).toBe(716);
});

describe('scrollToField', () => {
  async function scrollToField() {
    const { current: formScroll } = renderHook(useFormScroll).result;
    const scrollView = { scrollTo: jest.fn() };
    formScroll.scrollViewProps.ref.current = scrollView;
    formScroll.scrollViewProps.onLayout({ nativeEvent: { layout: { height: 400 } } });

    formScroll.scrollToField({ measureLayout: (_ancestor, onSuccess) => onSuccess(0, 500, 300, 120) });
    await jest.runOnlyPendingTimersAsync();
    return scrollView;
  }

  it('scrolls to the measured field', async () => {
    const { scrollTo } = await scrollToField();

    expect(scrollTo).toHaveBeenCalledWith({ y: 492 });
  });

  it('does not scroll while the keyboard is closing', async () => {
    KeyboardController.dismiss.mockReturnValueOnce(new Promise(() => {}));

    const { scrollTo } = await scrollToField();

    expect(scrollTo).not.toHaveBeenCalled();
  });
});
