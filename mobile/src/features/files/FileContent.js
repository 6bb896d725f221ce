import { ErrorState } from '../../components/ErrorState';
import { useSignedFile } from '../../services/useSignedFile';
import { PdfViewer } from './PdfViewer';
import { PhotoViewer } from './PhotoViewer';
import { VideoViewer } from './VideoViewer';

const VIEWERS_BY_KIND = { image: PhotoViewer, pdf: PdfViewer, video: VideoViewer };

/** Fills a DarkScreen with the API's `file`. `fetchSignedFile` replaces the route that renews its URL. */
export function FileContent({ file, label, isConfidential = false, fetchSignedFile }) {
  const { signedFile, attemptCount, error, handleLoadError, retry } = useSignedFile(file, fetchSignedFile);
  const Viewer = VIEWERS_BY_KIND[file.kind];

  if (error) {
    return <ErrorState error={error} onRetry={error.isRefusal ? undefined : retry} />;
  }
  return (
    <Viewer
      file={signedFile}
      label={label}
      attemptCount={attemptCount}
      isConfidential={isConfidential}
      onLoadError={handleLoadError}
    />
  );
}
