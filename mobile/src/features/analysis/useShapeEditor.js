import { MAX_SHAPES_PER_ANNOTATION } from '@tamis/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components/toast';

const DEFAULT_TOOL = { type: 'angle', color: 'yellow' };

/** Edits the shapes of `draft`, and passes each new version of it to `onChange`. */
export function useShapeEditor(draft, onChange) {
  const { t } = useTranslation('analysis');
  const [tool, setTool] = useState(DEFAULT_TOOL);
  const [lastSelectedShape, selectShape] = useState(null);
  const { shapes, undoStack } = draft;
  const selectedShape = shapes.includes(lastSelectedShape) ? lastSelectedShape : null;

  function commitEdit(edit) {
    if (edit.shapes.length > MAX_SHAPES_PER_ANNOTATION) {
      showToast({ message: t('tools.limit', { max: MAX_SHAPES_PER_ANNOTATION }) });
      return;
    }
    onChange({ ...draft, shapes: edit.shapes, undoStack: [...undoStack, shapes] });
    selectShape(edit.selectedShape);
  }

  function selectType(type) {
    setTool({ ...tool, type });
    selectShape(null);
  }

  function selectColor(color) {
    setTool({ ...tool, color });
    if (selectedShape && selectedShape.color !== color) {
      const recoloredShape = { ...selectedShape, color };
      commitEdit({
        shapes: shapes.map((shape) => (shape === selectedShape ? recoloredShape : shape)),
        selectedShape: recoloredShape,
      });
    }
  }

  /** Deletes the selected shape or, without a selection, every shape. */
  function deleteShapes() {
    commitEdit({ shapes: selectedShape ? shapes.filter((shape) => shape !== selectedShape) : [] });
  }

  function undoEdit() {
    onChange({ ...draft, shapes: undoStack.at(-1), undoStack: undoStack.slice(0, -1) });
  }

  return {
    shapes,
    selectedShape,
    tool,
    canUndo: undoStack.length > 0,
    commitEdit,
    selectShape,
    selectType,
    selectColor,
    deleteShapes,
    undoEdit,
  };
}
