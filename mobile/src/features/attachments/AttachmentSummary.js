import Paperclip from 'lucide-react-native/icons/paperclip';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useHasScreenRetry } from '../../components/useScreenRetry';
import { AttachmentRow } from './AttachmentRow';
import { useAttachments } from './hooks';

/**
 * The newest attachments that match `filters`, in at most `maxRowCount` rows; nothing if there are none.
 * The caller navigates, because a sheet's content is outside its screen's navigation context.
 */
export function AttachmentSummary({ filters, title, maxRowCount, onOpen, onOpenAll }) {
  const { t } = useTranslation('attachments');
  const query = useAttachments(filters);
  const hasScreenRetry = useHasScreenRetry();
  const attachments = query.data ?? [];
  const isTruncated = attachments.length > maxRowCount;

  if (query.isLoadingError) {
    return (
      <Banner
        tone="neutral"
        icon={Paperclip}
        message={t('loadError')}
        actionLabel={t('common:retry')}
        onAction={hasScreenRetry ? undefined : () => query.refetch()}
      />
    );
  }
  if (attachments.length === 0) {
    return null;
  }
  return (
    <>
      {title && <SectionHeader title={title} />}
      <ListGroup>
        {attachments.slice(0, isTruncated ? maxRowCount - 1 : maxRowCount).map((attachment) => (
          <AttachmentRow
            key={attachment.id}
            attachment={attachment}
            hasByline={Boolean(filters.group_id)}
            onPress={() => onOpen(attachment)}
          />
        ))}
        {isTruncated && (
          <ListRow
            leading={<IconTile icon={Paperclip} />}
            title={query.hasNextPage ? t('seeAll') : t('seeAllCounted', { count: attachments.length })}
            titleTone="link"
            onPress={onOpenAll}
          />
        )}
      </ListGroup>
    </>
  );
}
