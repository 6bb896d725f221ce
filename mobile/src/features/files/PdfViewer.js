import { useAdapters } from '../../adapters/AdaptersContext';
import { showErrorToast } from '../../components/toast';
import { LoadingIndicator } from './LoadingIndicator';
import { PdfPages } from './PdfPages';
import { useDownloadedFile } from './useDownloadedFile';

export function PdfViewer({ file, attemptCount, isConfidential, onLoadError }) {
  const { sharing } = useAdapters();
  const { uri, progressRatio } = useDownloadedFile({ file, attemptCount, isConfidential, onLoadError });

  function shareFile() {
    sharing.shareFile({ uri, file_name: file.file_name, mime: file.mime }).catch(showErrorToast);
  }

  if (!uri) {
    return <LoadingIndicator progressRatio={progressRatio} />;
  }
  return <PdfPages uri={uri} onShare={isConfidential ? undefined : shareFile} />;
}
