import { useTranslation } from 'react-i18next';
import { Text } from '../../components/Text';
import { formatNonBreakingShortDate } from '../../utils/dates';
import { FileRow } from '../files/FileRow';

/** "Julien Roche · 16 Jan", or the date alone once the author's account is erased. */
export function formatByline({ author_name, created_at }) {
  return [author_name, formatNonBreakingShortDate(created_at)].filter(Boolean).join(' · ');
}

export function AttachmentRow({ attachment, hasByline = false, ...rowProps }) {
  const { t } = useTranslation('attachments');

  return (
    <FileRow
      file={attachment.file}
      note={t(`audiences.${attachment.audience}.note`, { name: attachment.group_name })}
      {...rowProps}
    >
      {hasByline && (
        <Text variant="caption" tone="secondary">
          {formatByline(attachment)}
        </Text>
      )}
    </FileRow>
  );
}
