import List from 'lucide-react-native/icons/list';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { IconButton } from '../../components/IconButton';
import { Sheet } from '../../components/Sheet';
import { useRecordPermissions } from '../players/useRecordPermissions';
import { AnnotationRow } from './AnnotationRow';

/** Opens the saved `annotations` in a sheet, to go to one or delete it. */
export function AnnotationsButton({ annotations, frameMs, onSelect, onDeleted }) {
  const { t } = useTranslation('analysis');
  const { canDelete } = useRecordPermissions();
  const [isOpen, setIsOpen] = useState(false);

  function selectAnnotation(annotation) {
    setIsOpen(false);
    onSelect(annotation);
  }

  return (
    <>
      <IconButton
        icon={List}
        label={t('count', { count: annotations.length })}
        badgeCount={annotations.length}
        badgeColorName="primary"
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('list.title')} onClose={() => setIsOpen(false)}>
        {annotations.map((annotation) => (
          <AnnotationRow
            key={annotation.id}
            annotation={annotation}
            isCurrent={annotation.frame_ms === frameMs}
            onPress={() => selectAnnotation(annotation)}
            onDeleted={canDelete(annotation) ? () => onDeleted(annotation) : undefined}
          />
        ))}
        {annotations.length === 0 && (
          <CompactEmptyState
            icon={PencilLine}
            title={t('list.emptyTitle')}
            message={t('list.emptyCoachMessage')}
          />
        )}
      </Sheet>
    </>
  );
}
