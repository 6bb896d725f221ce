import { clampNumber } from '../../utils/numbers';

// The stage is the view that shows a video. A stage point is in layout points from its top left corner; a
// frame point is in fractions of the video's width and height.
// A viewport is `{ stageSize, aspectRatio, scale, center }`, where `center` is the frame point in the middle
// of the stage.

const MAX_SCALE = 6;

export function createViewport(stageSize, aspectRatio) {
  return { stageSize, aspectRatio, scale: 1, center: { x: 0.5, y: 0.5 } };
}

// A frame that is smaller than the stage is centred, and a larger one leaves no gap.
function getFrameOffset(stageLength, frameLength, centerRatio) {
  if (frameLength <= stageLength) {
    return (stageLength - frameLength) / 2;
  }
  return clampNumber(stageLength / 2 - centerRatio * frameLength, stageLength - frameLength, 0);
}

/** Returns the `{ left, top, width, height }` of the whole frame on the stage. */
export function getFrameRect({ stageSize, aspectRatio, scale, center }) {
  const width = Math.min(stageSize.width, stageSize.height * aspectRatio) * scale;
  const height = width / aspectRatio;
  return {
    left: getFrameOffset(stageSize.width, width, center.x),
    top: getFrameOffset(stageSize.height, height, center.y),
    width,
    height,
  };
}

export function toStagePoint({ x, y }, { left, top, width, height }) {
  return { x: left + x * width, y: top + y * height };
}

export function toFramePoint({ x, y }, { left, top, width, height }) {
  return { x: (x - left) / width, y: (y - top) / height };
}

export function toStageShape(shape, frameRect) {
  return { ...shape, points: shape.points.map((point) => toStagePoint(point, frameRect)) };
}

function moveFrameTo(viewport, frameRect) {
  const { width, height } = viewport.stageSize;
  return { ...viewport, center: toFramePoint({ x: width / 2, y: height / 2 }, frameRect) };
}

export function panViewport(viewport, offset) {
  const frameRect = getFrameRect(viewport);
  return moveFrameTo(viewport, {
    ...frameRect,
    left: frameRect.left + offset.x,
    top: frameRect.top + offset.y,
  });
}

/** Multiplies the scale by `factor`, around the stage point `focalPoint`. */
export function zoomViewport(viewport, factor, focalPoint) {
  const scale = clampNumber(viewport.scale * factor, 1, MAX_SCALE);
  const appliedFactor = scale / viewport.scale;
  const { left, top, width, height } = getFrameRect(viewport);
  return moveFrameTo(
    { ...viewport, scale },
    {
      left: focalPoint.x - (focalPoint.x - left) * appliedFactor,
      top: focalPoint.y - (focalPoint.y - top) * appliedFactor,
      width: width * appliedFactor,
      height: height * appliedFactor,
    },
  );
}
