import { createContext, useContext, useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { useFormState } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { spacing } from '../../theme';

// react-hook-form focuses a field before its error and the footer's banner have been laid out.
const LAYOUT_DELAY_MS = 100;

/** Holds the `scrollToField` of the enclosing form. */
export const ScrollToFieldContext = createContext(null);

/** Returns a ref for the View that the form scrolls to when `field`, from `useController`, has the first error. */
export function useFieldViewRef(field) {
  const scrollToField = useContext(ScrollToFieldContext);
  const viewRef = useRef(null);
  useImperativeHandle(field?.ref, () => ({
    focus: () => viewRef.current && scrollToField?.(viewRef.current),
  }));
  return viewRef;
}

/**
 * Returns a ref for the View of an error that no mounted field shows, such as a collapsed row's.
 * After each submission, the form scrolls to the View that holds the ref, if there is one.
 */
export function useErrorViewRef() {
  const scrollToField = useContext(ScrollToFieldContext);
  const { submitCount } = useFormState();
  const viewRef = useRef(null);
  const scrollToView = useEffectEvent(() => viewRef.current && scrollToField(viewRef.current));

  useEffect(() => {
    scrollToView();
  }, [submitCount]);

  return viewRef;
}

/** Returns the offset that shows a field from its label, or up to its error if it is too tall for both. */
export function getFieldScrollOffset({ top, height, viewportHeight }) {
  return Math.max(top - spacing.sm, top + height + spacing.lg - viewportHeight, 0);
}

/** Scrolls the ScrollView that takes `scrollViewProps`, whose fields are in the View of `fieldsRef`. */
export function useFormScroll() {
  const scrollViewRef = useRef(null);
  const fieldsRef = useRef(null);
  const viewportHeightRef = useRef(0);
  const timeoutRef = useRef(null);

  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  async function scrollToOffset(y) {
    // While the keyboard closes, KeyboardAwareScrollView sets the offset at each frame.
    await KeyboardController.dismiss();
    scrollViewRef.current?.scrollTo({ y });
  }

  function scrollToField(fieldView) {
    clearTimeout(timeoutRef.current);
    timeoutRef.current = setTimeout(() => {
      fieldView.measureLayout(fieldsRef.current, (_left, top, _width, height) =>
        scrollToOffset(getFieldScrollOffset({ top, height, viewportHeight: viewportHeightRef.current })),
      );
    }, LAYOUT_DELAY_MS);
  }

  function handleLayout(event) {
    viewportHeightRef.current = event.nativeEvent.layout.height;
  }

  return {
    scrollViewProps: { ref: scrollViewRef, onLayout: handleLayout },
    fieldsRef,
    scrollToField,
    scrollToOffset,
  };
}
