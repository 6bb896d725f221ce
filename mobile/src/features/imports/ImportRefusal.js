import { useNavigation } from '@react-navigation/native';
import Columns3 from 'lucide-react-native/icons/columns-3';
import FileX from 'lucide-react-native/icons/file-x';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ErrorState } from '../../components/ErrorState';
import { getErrorMessage } from '../../utils/errors';
import { WorksheetPicker } from './WorksheetPicker';

/** Says why `previewQuery` has no data, with the action that resolves the cause. */
export function ImportRefusal({ previewQuery, onChooseFile }) {
  const { t } = useTranslation('imports');
  const { error } = previewQuery;

  if (error.isTransient) return <ErrorState error={error} onRetry={() => previewQuery.refetch()} />;
  if (error.details?.sheets) return <LayoutQuestion error={error} />;

  const rowNumber = error.details?.row_number;
  return (
    <EmptyState
      icon={FileX}
      tone="danger"
      title={rowNumber ? t('refusal.rowTitle', { rowNumber }) : t('refusal.title')}
      message={getErrorMessage(error)}
      actionLabel={t('chooseOtherFile')}
      onAction={onChooseFile}
    />
  );
}

function LayoutQuestion({ error }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { sheets, columns } = error.details;

  return (
    <>
      {columns ? (
        <EmptyState
          icon={Columns3}
          title={t('columns.question')}
          message={getErrorMessage(error)}
          actionLabel={t('columns.action')}
          onAction={() => navigation.navigate('ImportColumns', { columns })}
        >
          {sheets.length > 1 && (
            <Button variant="link" label={t('sheets.action')} onPress={() => setIsPickerOpen(true)} />
          )}
        </EmptyState>
      ) : (
        <EmptyState
          icon={Layers}
          title={t('sheets.question')}
          message={getErrorMessage(error)}
          actionLabel={t('sheets.action')}
          onAction={() => setIsPickerOpen(true)}
        />
      )}
      {isPickerOpen && <WorksheetPicker sheets={sheets} onClose={() => setIsPickerOpen(false)} />}
    </>
  );
}
