import Eye from 'lucide-react-native/icons/eye';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { useConnectionStatus } from '../../services/connectivity';
import { getErrorMessage } from '../../utils/errors';

function getSaveStatus(assessment, { hasUnsavedChanges }, connectionStatus) {
  if (hasUnsavedChanges) return 'saving';
  if (!assessment) return 'empty';
  if (!assessment.is_pending) return 'saved';
  return connectionStatus === 'online' ? 'saving' : 'queued';
}

export function AssessmentFooter({ assessment, autosave, onPreview }) {
  const { t } = useTranslation('assessments');
  const saveStatus = getSaveStatus(assessment, autosave, useConnectionStatus());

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
      <Button icon={Eye} label={t('preview.action')} onPress={onPreview} />
      <Text variant="caption" tone="secondary" isCentered>
        {t(`saveStatus.${saveStatus}`)}
      </Text>
    </>
  );
}
