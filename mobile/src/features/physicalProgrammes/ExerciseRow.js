import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { StrongText } from '../../components/StrongText';
import { Text } from '../../components/Text';
import { createThemedStyles, radii } from '../../theme';

/** `index` is the exercise's position in its programme. The other props are those of ListRow. */
export function ExerciseRow({ exercise, index, children, ...rowProps }) {
  const { t } = useTranslation('training');
  const styles = useStyles();
  const { name, sets, reps, reps_unit, per_week } = exercise;

  return (
    <ListRow
      leading={
        <View style={styles.position}>
          <Text variant="badge" tone="link" isTabular>
            {index + 1}
          </Text>
        </View>
      }
      title={name.trim() || t('editor.unnamed')}
      {...rowProps}
    >
      <Text variant="caption" tone="secondary">
        <StrongText tone="link">
          {t(`exercise.volume.${reps_unit}`, { sets: sets ?? 0, reps: reps ?? 0 })}
        </StrongText>
        {` · ${t('exercise.frequency', { count: per_week ?? 0, context: String(per_week) })}`}
      </Text>
      {children}
    </ListRow>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  position: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 28,
    minHeight: 28,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
}));
