import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../../components/Badge';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useConfirmedDeletion } from '../../components/useConfirmedDeletion';
import { createThemedStyles, radii, spacing } from '../../theme';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { deleteAnnotation } from './api';
import { formatFrameTime } from './formatters';
import { evictAnnotation } from './hooks';

/** One annotation's time, author and note. With `onDeleted`, it has a delete button. */
export function AnnotationRow({ annotation, isCurrent, onPress, onDeleted, onLayout }) {
  const { t } = useTranslation('analysis');
  const styles = useStyles();

  return (
    <View style={[styles.row, isCurrent && styles.current]} onLayout={onLayout}>
      <Touchable
        // VoiceOver and TalkBack announce a selected button, on which ARIA forbids `aria-selected`.
        accessibilityState={{ selected: isCurrent }}
        disabled={!onPress}
        style={styles.content}
        onPress={onPress}
      >
        <View style={styles.heading}>
          <Badge label={formatFrameTime(annotation.frame_ms)} tone={isCurrent ? 'accent' : 'neutral'} />
          <Text variant="caption" tone="secondary">
            {annotation.author_name ?? t('common:roles.coach')}
          </Text>
          <OrganisationLabel record={annotation} />
        </View>
        <Text tone={annotation.note ? 'default' : 'secondary'}>{annotation.note ?? t('list.noNote')}</Text>
      </Touchable>
      {onDeleted && <DeleteButton annotation={annotation} onDeleted={onDeleted} />}
    </View>
  );
}

function DeleteButton({ annotation, onDeleted }) {
  const { t } = useTranslation('analysis');
  const confirmDeletion = useConfirmedDeletion({
    title: t('deletion.title'),
    message: t('deletion.message'),
    successMessage: t('deletion.success'),
    deleteRecord: () => deleteAnnotation(annotation.id),
    onDeleted() {
      evictAnnotation(annotation);
      onDeleted();
    },
  });

  return (
    <IconButton
      icon={Trash}
      label={t('deletion.label', { time: formatFrameTime(annotation.frame_ms) })}
      variant="plain"
      onPress={confirmDeletion}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.surface,
  },
  current: { borderColor: colors.accent },
  content: { flex: 1, gap: 6, padding: spacing.md },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
}));
