import { SHAPE_COLORS, SHAPE_TYPES } from '@tamis/domain';
import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import Palette from 'lucide-react-native/icons/palette';
import Slash from 'lucide-react-native/icons/slash';
import Trash from 'lucide-react-native/icons/trash';
import TriangleRight from 'lucide-react-native/icons/triangle-right';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';

const ICONS_BY_SHAPE_TYPE = { line: Slash, angle: TriangleRight, circle: Circle };

/** The controls of `editor`, a result of `useShapeEditor`. The open palette replaces the tools. */
export function DrawingToolbar({ editor }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const [isPaletteOpen, setIsPaletteOpen] = useState(false);
  const { tool, selectedShape } = editor;

  function selectColor(color) {
    editor.selectColor(color);
    setIsPaletteOpen(false);
  }

  return (
    <View style={styles.toolbar}>
      {isPaletteOpen ? (
        SHAPE_COLORS.map((color) => (
          <ColorButton
            key={color}
            color={color}
            isSelected={color === (selectedShape ?? tool).color}
            onPress={() => selectColor(color)}
          />
        ))
      ) : (
        <>
          {SHAPE_TYPES.map((type) => (
            <ToolButton key={type} type={type} tool={tool} onPress={() => editor.selectType(type)} />
          ))}
          <IconButton icon={Palette} label={t('tools.color')} onPress={() => setIsPaletteOpen(true)} />
        </>
      )}
      <IconButton
        icon={Undo2}
        label={t('common:undo')}
        isDisabled={!editor.canUndo}
        onPress={editor.undoEdit}
      />
      <IconButton
        icon={Trash}
        label={t(selectedShape ? 'tools.deleteShape' : 'tools.deleteShapes')}
        isDisabled={editor.shapes.length === 0}
        onPress={editor.deleteShapes}
      />
    </View>
  );
}

function ToolButton({ type, tool, onPress }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const { colors } = useTheme();
  const isSelected = type === tool.type;
  const hasLabel = !useIsNarrowScreen() && isSelected;
  const Icon = ICONS_BY_SHAPE_TYPE[type];

  return (
    <Touchable
      role="radio"
      aria-label={t(`tools.${type}`)}
      aria-checked={isSelected}
      style={[
        styles.button,
        isSelected ? { backgroundColor: colors.shapes[tool.color] } : styles.outline,
        hasLabel && styles.labelled,
      ]}
      onPress={onPress}
    >
      <Icon size={20} color={isSelected ? colors.backdrop : colors.text} />
      {hasLabel && (
        <Text variant="label" tone="backdrop">
          {t(`tools.${type}`)}
        </Text>
      )}
    </Touchable>
  );
}

function ColorButton({ color, isSelected, onPress }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <Touchable
      role="radio"
      aria-label={t(`colors.${color}`)}
      aria-checked={isSelected}
      style={[styles.button, { backgroundColor: colors.shapes[color] }]}
      onPress={onPress}
    >
      {isSelected && <Check size={20} color={colors.backdrop} />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', justifyContent: 'space-between', paddingHorizontal: spacing.lg },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    borderRadius: radii.pill,
  },
  outline: { borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  labelled: { gap: 6, minWidth: 96, paddingHorizontal: spacing.md },
}));
