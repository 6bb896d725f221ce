import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { copyText } from '../../components/clipboard';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { hideToast } from '../../components/toast';
import { acknowledgeRefusals, useQueueStore } from '../../services/offlineQueue';
import { QUEUE_HANDLERS } from './queueHandlers';

function describeRefusal(refusal) {
  return QUEUE_HANDLERS[refusal.type].describeRefusal(refusal);
}

function shouldKeepRefusal(refusal) {
  return QUEUE_HANDLERS[refusal.type].shouldKeepRefusal?.(refusal);
}

function getUnsavedText(refusal) {
  return QUEUE_HANDLERS[refusal.type].getUnsavedText?.(refusal);
}

// The toast that confirmed a change would contradict its refusal.
function hideToastOnRefusal(queue, previousQueue) {
  if (queue.refusals.length > previousQueue.refusals.length) {
    hideToast();
  }
}

/** Explains the queued changes that the server refused, until the user dismisses them or acts on them. */
export function RefusalBanner() {
  const refusals = useQueueStore((queue) => queue.refusals).filter((refusal) => !refusal.isAcknowledged);
  useEffect(() => useQueueStore.subscribe(hideToastOnRefusal), []);
  return refusals.length > 0 ? <RefusalSummary refusals={refusals} /> : null;
}

function RefusalSummary({ refusals }) {
  const { t } = useTranslation('sync');
  const { dialogs } = useAdapters();
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function confirmDiscard() {
    return dialogs.confirm({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('common:form.discard'),
      cancelLabel: t('keepText'),
      isDestructive: true,
    });
  }

  async function confirmDismissal(dismissedRefusals) {
    if (dismissedRefusals.some(getUnsavedText) && !(await confirmDiscard())) {
      return;
    }
    setIsSheetOpen(false);
    acknowledgeRefusals(dismissedRefusals, shouldKeepRefusal);
  }

  function getActionProps(refusal) {
    const unsavedText = getUnsavedText(refusal);
    if (unsavedText) {
      return { actionLabel: t('common:copyText'), onAction: () => copyText(unsavedText) };
    }
    const action = QUEUE_HANDLERS[refusal.type].getRefusalAction?.(refusal);
    if (!action) {
      return {};
    }
    return {
      actionLabel: action.label,
      onAction() {
        confirmDismissal([refusal]);
        navigation.navigate(action.routeName, action.params, { pop: true });
      },
    };
  }

  if (refusals.length === 1) {
    return (
      <Banner
        isActionBelow
        tone="danger"
        message={describeRefusal(refusals[0])}
        onDismiss={() => confirmDismissal(refusals)}
        {...getActionProps(refusals[0])}
      />
    );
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
          <RefusalCard key={refusal.id} refusal={refusal} {...getActionProps(refusal)} />
        ))}
        <Button label={t('acknowledge')} onPress={() => confirmDismissal(refusals)} />
      </Sheet>
    </>
  );
}

function RefusalCard({ refusal, actionLabel, onAction }) {
  return (
    <Card>
      <Text>{describeRefusal(refusal)}</Text>
      {onAction && <Button variant="link" label={actionLabel} style={styles.action} onPress={onAction} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  action: { alignSelf: 'flex-start' },
});
