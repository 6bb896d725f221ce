import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { Sheet } from '../../components/Sheet';
import { useUploadStore } from '../../services/uploadQueue';
import { PendingUploadRow } from './PendingUploadRow';

/** Reports failed uploads on every screen, since the user has usually moved on by then. */
export function FailedUploadsBanner() {
  const hasFailures = useUploadStore((queue) => queue.uploads.some((upload) => upload.errorCode));
  return hasFailures ? <FailureSummary /> : null;
}

function FailureSummary() {
  const { t } = useTranslation('files');
  const failedUploads = useUploadStore((queue) => queue.uploads).filter((upload) => upload.errorCode);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const summary = t('upload.failureCount', { count: failedUploads.length });

  return (
    <>
      <Banner
        tone="danger"
        message={summary}
        actionLabel={t('sync:details')}
        onAction={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={summary} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {failedUploads.map((upload) => (
            <PendingUploadRow key={upload.id} upload={upload} />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
