import { useState } from 'react';
import { ErrorState } from '../../components/ErrorState';
import { PdfPages } from './PdfPages';
import { PhotoViewer } from './PhotoViewer';
import { VideoViewer } from './VideoViewer';

/** Fills a DarkScreen with a local file, so that the user can check it before sending it. */
export function LocalFileContent({ file, label }) {
  const [hasFailed, setHasFailed] = useState(false);
  const Viewer = file.kind === 'image' ? PhotoViewer : VideoViewer;

  if (hasFailed) {
    return <ErrorState error={{ code: 'FILE_UNREADABLE' }} />;
  }
  if (file.kind === 'pdf') {
    return <PdfPages uri={file.uri} />;
  }
  return (
    <Viewer isConfidential file={{ url: file.uri }} label={label} onLoadError={() => setHasFailed(true)} />
  );
}
