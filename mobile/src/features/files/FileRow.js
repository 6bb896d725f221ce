import { ListRow } from '../../components/ListRow';
import { formatFileDetails } from '../../utils/files';
import { FileThumbnail } from './FileThumbnail';

/** A ListRow for a local file or the API's file. `note` follows the size. */
export function FileRow({ file, note, isConfidential, ...rowProps }) {
  return (
    <ListRow
      leading={<FileThumbnail file={file} isConfidential={isConfidential} />}
      title={file.file_name}
      maxTitleLineCount={3}
      subtitle={[formatFileDetails(file), note].filter(Boolean).join(' · ')}
      {...rowProps}
    />
  );
}
