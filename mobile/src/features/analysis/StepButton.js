import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { formatFramePosition } from './formatters';

const REPEAT_DELAY_MS = 300;
const REPEAT_INTERVAL_MS = 80;

function stepFrame({ store, showFrame }, direction) {
  showFrame(store.getState().frameIndex + direction);
}

/** Moves one frame in `direction`, 1 or -1, and repeats while it is held. */
export function StepButton({ controller, direction, isDisabled, ...buttonProps }) {
  const [isHeld, setIsHeld] = useState(false);

  useEffect(() => {
    if (!isHeld || isDisabled) {
      return undefined;
    }
    controller.setScrubbing(true);
    stepFrame(controller, direction);
    const intervalId = setInterval(() => stepFrame(controller, direction), REPEAT_INTERVAL_MS);
    return () => {
      clearInterval(intervalId);
      controller.setScrubbing(false);
    };
  }, [controller, direction, isDisabled, isHeld]);

  function handlePress() {
    stepFrame(controller, direction);
    const { frameIndex } = controller.store.getState();
    AccessibilityInfo.announceForAccessibility(formatFramePosition(controller.frameTimes, frameIndex));
  }

  return (
    <IconButton
      isDisabled={isDisabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={handlePress}
      onLongPress={() => setIsHeld(true)}
      onPressOut={() => setIsHeld(false)}
      {...buttonProps}
    />
  );
}
