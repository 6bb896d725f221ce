import { useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { applyDrag, findShapeIndex } from './drawing';

const MAX_TAP_DISTANCE = 5;

/**
 * Returns the one-finger `gesture` that draws with `editor`, and the `shapes` and `selectedShape` to show,
 * which include the drag in progress. Without an `editor`, the gesture only calls `onTap`.
 */
export function useDrawingGesture(editor, frameRect, onTap) {
  const startRef = useRef(null);
  const [pendingEdit, setPendingEdit] = useState(null);

  function getEdit({ x, y }) {
    return (
      editor && startRef.current && applyDrag(editor, { start: startRef.current, end: { x, y } }, frameRect)
    );
  }

  function beginDrag({ x, y }) {
    startRef.current = { x, y };
  }

  function updateDrag(event) {
    // A second finger turns the drag into a pinch.
    if (event.numberOfPointers > 1) {
      startRef.current = null;
    }
    setPendingEdit(getEdit(event));
  }

  function finishDrag(event, isSuccessful) {
    const edit = isSuccessful && getEdit(event);
    if (edit) {
      editor.commitEdit(edit);
    }
    setPendingEdit(null);
  }

  function handleTap(point) {
    editor?.selectShape(editor.shapes[findShapeIndex(editor.shapes, point, frameRect)]);
    onTap();
  }

  /* eslint-disable react-hooks/refs -- The builder stores its callbacks and does not call them. */
  const dragGesture = Gesture.Pan()
    .withTestId('stage-drag')
    .enabled(Boolean(editor))
    .runOnJS(true)
    .minDistance(MAX_TAP_DISTANCE)
    .onBegin(beginDrag)
    .onUpdate(updateDrag)
    .onFinalize(finishDrag);
  /* eslint-enable react-hooks/refs */
  const tapGesture = Gesture.Tap()
    .withTestId('stage-tap')
    .runOnJS(true)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(handleTap);

  const { shapes = [], selectedShape } = pendingEdit ?? editor ?? {};
  return { gesture: Gesture.Race(dragGesture, tapGesture), shapes, selectedShape };
}
