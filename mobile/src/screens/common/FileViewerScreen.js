import { DarkScreen } from '../../components/DarkScreen';
import { FileContent } from '../../features/files/FileContent';
import { formatFileDetails } from '../../utils/files';

/** Shows the API's `file`: a PDF, a photo or a video. */
export function FileViewerScreen({ route }) {
  const { file, title = file.file_name, subtitle = formatFileDetails(file) } = route.params;

  return (
    <DarkScreen title={title} subtitle={subtitle}>
      <FileContent key={file.key} file={file} label={title} />
    </DarkScreen>
  );
}
