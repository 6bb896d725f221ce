import {
  isAnnotationEmpty,
  MAX_ANNOTATION_NOTE_LENGTH,
  MAX_SHAPES_PER_ANNOTATION,
  POINT_COUNTS_BY_SHAPE_TYPE,
  SHAPE_COLORS,
  SHAPE_TYPES,
} from '@tamis/domain';
import Joi from 'joi';
import { createPageSchema, createTextSchema, nonNegativeInteger, uuid } from './common.schema.js';

function requirePointCount(shape) {
  const expectedCount = POINT_COUNTS_BY_SHAPE_TYPE[shape.type];
  if (shape.points.length !== expectedCount) {
    throw new Error(`type ${shape.type} takes ${expectedCount} points, not ${shape.points.length}`);
  }
  return shape;
}

function requireContent(annotation) {
  if (isAnnotationEmpty(annotation)) {
    throw new Error('shapes and note are both empty');
  }
  return annotation;
}

const frameMs = nonNegativeInteger;

const coordinate = Joi.number().min(0).max(1).required();

const shape = Joi.object({
  type: Joi.string()
    .valid(...SHAPE_TYPES)
    .required(),
  color: Joi.string()
    .valid(...SHAPE_COLORS)
    .required(),
  points: Joi.array()
    .items(Joi.object({ x: coordinate, y: coordinate }))
    .max(Math.max(...Object.values(POINT_COUNTS_BY_SHAPE_TYPE)))
    .required(),
}).custom(requirePointCount);

export const listAnnotationsQuery = createPageSchema(frameMs, uuid);

export const saveAnnotationBody = Joi.object({
  frame_ms: frameMs.required(),
  shapes: Joi.array().items(shape).max(MAX_SHAPES_PER_ANNOTATION).required(),
  note: createTextSchema(MAX_ANNOTATION_NOTE_LENGTH).allow('', null),
}).custom(requireContent);
