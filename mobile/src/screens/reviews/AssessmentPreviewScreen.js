import CloudOff from 'lucide-react-native/icons/cloud-off';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DarkScreen } from '../../components/DarkScreen';
import { EmptyState } from '../../components/EmptyState';
import { QueryFallback } from '../../components/QueryFallback';
import { UnavailableState } from '../../components/UnavailableState';
import { useAssessmentPreview, useAssessments } from '../../features/assessments/hooks';
import { PublishFooter } from '../../features/assessments/PublishFooter';
import { FileContent } from '../../features/files/FileContent';
import { LoadingIndicator } from '../../features/files/LoadingIndicator';
import { useConnectionStatus } from '../../services/connectivity';

export function AssessmentPreviewScreen({ route }) {
  const { t } = useTranslation('assessments');
  const { playerId, quarter } = route.params;
  const isOffline = useConnectionStatus() === 'offline';
  const assessment = useAssessments(playerId).assessmentsByQuarter.get(quarter);
  const [locale, setLocale] = useState();
  const previewQuery = useAssessmentPreview(assessment, locale);
  const preview = previewQuery.data;

  function renderContent() {
    if (!assessment) {
      return <UnavailableState />;
    }
    if (preview) {
      return <FileContent key={preview.file.key} isConfidential file={preview.file} />;
    }
    if (assessment.refusal_code) {
      return (
        <EmptyState
          icon={FileX}
          tone="danger"
          title={t('saveStatus.refused')}
          message={t('preview.refusedMessage')}
        />
      );
    }
    if (isOffline) {
      return (
        <EmptyState
          icon={CloudOff}
          tone="warning"
          title={t('common:query.offlineTitle')}
          message={t('preview.offlineMessage')}
        />
      );
    }
    return <QueryFallback query={previewQuery} skeleton={<LoadingIndicator />} />;
  }

  return (
    <DarkScreen
      isNetworkRequired
      title={t('preview.title')}
      subtitle={t('preview.subtitle')}
      footer={
        preview && <PublishFooter assessment={assessment} preview={preview} onLocaleChange={setLocale} />
      }
    >
      {renderContent()}
    </DarkScreen>
  );
}
