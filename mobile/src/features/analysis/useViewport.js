import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import { createViewport, panViewport, zoomViewport } from './viewport';

const BUTTON_ZOOM_SCALE = 2;

/** Holds the viewport of a stage, which `gesture` zooms, and pans with `panPointerCount` fingers or more. */
export function useViewport(aspectRatio, panPointerCount) {
  const windowSize = useWindowDimensions();
  const [viewport, setViewport] = useState(() => createViewport(windowSize, aspectRatio));

  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) =>
      setViewport((current) => zoomViewport(current, scaleChange, { x: focalX, y: focalY })),
    );
  const panGesture = Gesture.Pan()
    .runOnJS(true)
    .minPointers(panPointerCount)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) =>
      setViewport((current) => panViewport(current, { x: changeX, y: changeY })),
    );

  return {
    viewport,
    gesture: Gesture.Simultaneous(pinchGesture, panGesture),
    setStageSize: (stageSize) => setViewport((current) => ({ ...current, stageSize })),
    toggleZoom: () => setViewport({ ...viewport, scale: viewport.scale > 1 ? 1 : BUTTON_ZOOM_SCALE }),
  };
}
