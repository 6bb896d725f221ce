import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { ListGroup } from '../../components/ListGroup';
import { Text } from '../../components/Text';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { spacing } from '../../theme';
import { formatNonBreakingDate } from '../../utils/dates';
import { ExerciseRow } from './ExerciseRow';
import { useDeleteProgramme } from './hooks';

export function ProgrammeCard({ programme, canDelete }) {
  const { t } = useTranslation('training');
  const date = formatNonBreakingDate(programme.updated_at);

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" variant="heading">
            {programme.organisation_name}
          </Text>
          <Text variant="caption" tone="secondary">
            {[programme.editor_name, date].filter(Boolean).join(' · ')}
          </Text>
        </View>
        {canDelete && <DeleteButton programme={programme} label={t('programmes.delete')} />}
      </View>
      <ListGroup>
        {programme.exercises.map((exercise, index) => (
          <ExerciseRow key={index} accessible exercise={exercise} index={index}>
            {Boolean(exercise.note) && (
              <Text variant="caption" tone="secondary" style={styles.note}>
                {exercise.note}
              </Text>
            )}
          </ExerciseRow>
        ))}
      </ListGroup>
    </View>
  );
}

function DeleteButton({ programme, label }) {
  const { t } = useTranslation('training');
  const deletion = useDeleteProgramme(programme.player_id);
  const confirmDeletion = useConfirmedDeletion({
    title: t('programmes.deleteTitle'),
    message: t('programmes.deleteMessage'),
    successMessage: t('programmes.deleted'),
    deleteRecord: () => deletion.mutateAsync(programme),
  });

  return (
    <IconButton
      icon={Trash}
      variant="plain"
      label={label}
      isDisabled={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm, marginVertical: spacing.xs },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  note: { marginTop: 2 },
});
