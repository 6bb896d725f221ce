import { useStore } from 'zustand';
import { Text } from '../../components/Text';
import { formatFramePosition } from './formatters';

/** Subscribes to the frame itself, so that playback does not render its parent. */
export function FramePosition({ controller, ...textProps }) {
  const frameIndex = useStore(controller.store, (state) => state.frameIndex);

  return (
    <Text variant="caption" tone="secondary" isTabular {...textProps}>
      {formatFramePosition(controller.frameTimes, frameIndex)}
    </Text>
  );
}
