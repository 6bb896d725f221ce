import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { hideToast } from '../../components/toast';
import { dismissRefusals, useQueueStore } from '../../services/offlineQueue';
import { QUEUE_HANDLERS } from './queueHandlers';

function describeRefusal(refusal) {
  return QUEUE_HANDLERS[refusal.type].describeRefusal(refusal);
}

// The toast that confirmed a change would contradict its refusal.
function hideToastOnRefusal(queue, previousQueue) {
  if (queue.refusals.length > previousQueue.refusals.length) {
    hideToast();
  }
}

/** Explains the queued changes that the server refused, until the user dismisses them. */
export function RefusalBanner() {
  const { t } = useTranslation('sync');
  const refusals = useQueueStore((queue) => queue.refusals);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  useEffect(() => useQueueStore.subscribe(hideToastOnRefusal), []);

  function dismissAll() {
    setIsSheetOpen(false);
    dismissRefusals(refusals);
  }

  if (refusals.length === 0) {
    return null;
  }
  if (refusals.length === 1) {
    return <Banner tone="danger" message={describeRefusal(refusals[0])} onDismiss={dismissAll} />;
  }
  const summary = t('refusalCount', { count: refusals.length });
  return (
    <>
      <Banner
        tone="danger"
        message={summary}
        actionLabel={t('details')}
        onAction={() => setIsSheetOpen(true)}
      />
      <Sheet isOpen={isSheetOpen} title={summary} onClose={() => setIsSheetOpen(false)}>
        {refusals.map((refusal) => (
          <Card key={refusal.id}>
            <Text>{describeRefusal(refusal)}</Text>
          </Card>
        ))}
        <Button label={t('acknowledge')} onPress={dismissAll} />
      </Sheet>
    </>
  );
}
