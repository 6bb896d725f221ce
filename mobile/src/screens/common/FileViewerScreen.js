import { DarkScreen } from '../../components/DarkScreen';
import { FileContent } from '../../features/files/FileContent';
import { LocalFileContent } from '../../features/files/LocalFileContent';
import { formatFileDetails } from '../../utils/files';

/** Shows a PDF, a photo or a video. `file` is the API's file or a local file. */
export function FileViewerScreen({ route }) {
  const { file, title = file.file_name, subtitle = formatFileDetails(file) } = route.params;

  return (
    <DarkScreen title={title} subtitle={subtitle}>
      {file.uri ? (
        <LocalFileContent key={file.uri} file={file} label={title} />
      ) : (
        <FileContent key={file.key} file={file} label={title} />
      )}
    </DarkScreen>
  );
}
