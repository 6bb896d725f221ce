import { useLayoutEffect, useRef } from 'react';
import { Dimensions, StyleSheet, Text, TextInput } from 'react-native';

const BROWSER_DEFAULT_FONT_SIZE = 16;
const MIN_FITTED_FONT_SIZE = 4;

// The browser's font size setting stands in for the phone's text size: "Very large" is a scale of 1.5.
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / BROWSER_DEFAULT_FONT_SIZE;

function getScaledFont({ style, allowFontScaling = true, maxFontSizeMultiplier = Infinity }) {
  const multiplier = allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return { fontSize: fontSize && fontSize * multiplier, lineHeight: lineHeight && lineHeight * multiplier };
}

function hasOverflow(element) {
  return element.scrollWidth > element.clientWidth || element.scrollHeight > element.clientHeight + 1;
}

function shrinkFontToFit(element, maxFontSize) {
  for (let fontSize = maxFontSize; fontSize >= MIN_FITTED_FONT_SIZE; fontSize -= 0.5) {
    element.style.fontSize = `${fontSize}px`;
    if (!hasOverflow(element)) return;
  }
}

/** Returns the ref of a Text element, whose font shrinks from `fontSize` if `adjustsFontSizeToFit` is set. */
function useFittedFont({ adjustsFontSizeToFit, children }, fontSize) {
  const elementRef = useRef(null);

  useLayoutEffect(() => {
    if (!adjustsFontSizeToFit) return undefined;
    const element = elementRef.current;
    const observer = new ResizeObserver(() => shrinkFontToFit(element, fontSize));
    observer.observe(element.parentElement);
    return () => observer.disconnect();
  }, [adjustsFontSizeToFit, children, fontSize]);

  return elementRef;
}

/** Adds what react-native-web leaves out: the font scale, `adjustsFontSizeToFit` and Yoga's defaults. */
export function emulateNativeText() {
  const { render: renderText } = Text;
  const { render: renderTextInput } = TextInput;
  const { get: getDimensions } = Dimensions;

  Text.render = function NativeText(props, ref) {
    const font = getScaledFont(props);
    const fittedRef = useFittedFont(props, font.fontSize);
    const style = [styles.yogaDefaults, props.style, font];
    return renderText({ ...props, style }, props.adjustsFontSizeToFit ? fittedRef : ref);
  };
  TextInput.render = function NativeTextInput(props, ref) {
    return renderTextInput({ ...props, style: [props.style, getScaledFont(props)] }, ref);
  };
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });
  Dimensions.addEventListener('change', ({ window }) => Object.assign(window, { fontScale }));
}

const styles = StyleSheet.create({
  // In a row, a browser shrinks text to fit beside its siblings, whereas a phone lets it overflow.
  yogaDefaults: { flexShrink: 0, minWidth: 0, maxWidth: '100%' },
});
