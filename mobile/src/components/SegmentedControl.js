import { useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createThemedStyles, radii, sizes, spacing } from '../theme';
import { Highlight } from './Highlight';
import { Text } from './Text';
import { Touchable } from './Touchable';

const THUMB_INSET = 3;
const AVERAGE_CHARACTER_WIDTH = 7;
const LABEL_MARGIN = 2 * THUMB_INSET + spacing.xs;

function estimateTrackWidth(options, fontScale) {
  const characterCount = options.map((option) => option.label).join('').length;
  return characterCount * AVERAGE_CHARACTER_WIDTH * fontScale + options.length * LABEL_MARGIN;
}

/** Switches between views. `options` is `[{ value, label }]`. Large text puts them on two rows. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const [trackWidth, setTrackWidth] = useState(width - 2 * spacing.lg);
  const hasTwoRows = options.length > 2 && estimateTrackWidth(options, fontScale) > trackWidth;
  const hasEqualWidths =
    options.length === 2 ||
    options.every(
      (option) => estimateTrackWidth([option], fontScale) + spacing.sm <= trackWidth / options.length,
    );

  function handleLayout({ nativeEvent: { layout } }) {
    // A hidden screen has a width of 0.
    if (layout.width > 0) setTrackWidth(layout.width);
  }

  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, hasTwoRows && styles.wrapping]}
      onLayout={handleLayout}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            style={[styles.segment, hasEqualWidths && styles.equalWidth, hasTwoRows && styles.inTwoRows]}
            onPress={() => onChange(option.value)}
          >
            <Highlight style={[styles.thumb, isSelected && styles.selectedThumb]}>
              <Text
                variant="captionStrong"
                tone={isSelected ? 'default' : 'secondary'}
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {option.label}
              </Text>
            </Highlight>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.muted,
  },
  wrapping: { flexWrap: 'wrap' },
  segment: { flexGrow: 1, flexShrink: 1, minHeight: sizes.touchTarget, padding: THUMB_INSET },
  // Otherwise segments share the width by their labels' lengths, which French needs on a small phone.
  equalWidth: { flexBasis: 0 },
  inTwoRows: { flexBasis: '40%' },
  thumb: {
    alignItems: 'center',
    justifyContent: 'center',
    // With flexGrow, Yoga would stretch a thumb that is taller than this to the height of the screen.
    minHeight: sizes.touchTarget - 2 * THUMB_INSET,
    paddingHorizontal: spacing.xs / 2,
    borderRadius: radii.control - THUMB_INSET,
  },
  selectedThumb: { backgroundColor: colors.surfaceRaised, boxShadow: `0 1px 3px ${colors.shadow}` },
}));
