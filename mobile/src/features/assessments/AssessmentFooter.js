import Eye from 'lucide-react-native/icons/eye';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showErrorToast } from '../../components/toast';
import { useConnectionStatus } from '../../services/connectivity';
import { getErrorMessage } from '../../utils/errors';
import { retryRefusedEdits } from './queueHandler';

function getSaveStatus(assessment, { hasUnsavedChanges }, connectionStatus) {
  if (hasUnsavedChanges) return 'saving';
  if (!assessment) return 'empty';
  if (assessment.refusal_code) return 'refused';
  if (!assessment.is_pending) return 'saved';
  return connectionStatus === 'online' ? 'saving' : 'queued';
}

export function AssessmentFooter({ assessment, autosave, onPreview }) {
  const { t } = useTranslation('assessments');
  const saveStatus = getSaveStatus(assessment, autosave, useConnectionStatus());
  const isRefused = saveStatus === 'refused';

  if (autosave.storageError) {
    return (
      <Banner
        tone="danger"
        message={getErrorMessage(autosave.storageError)}
        actionLabel={t('common:retry')}
        onAction={autosave.saveChanges}
      />
    );
  }
  return (
    <>
      {isRefused ? (
        <Button
          icon={RotateCw}
          label={t('common:retry')}
          onPress={() => retryRefusedEdits(assessment).catch(showErrorToast)}
        />
      ) : (
        <Button icon={Eye} label={t('preview.action')} onPress={onPreview} />
      )}
      <Text variant="caption" tone={isRefused ? 'danger' : 'secondary'} isCentered>
        {t(`saveStatus.${saveStatus}`)}
      </Text>
    </>
  );
}
