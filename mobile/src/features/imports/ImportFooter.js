import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../utils/errors';
import { formatCounts } from './formatters';
import { countSavedPlayers, isClassPending } from './previewLists';

export function ImportFooter({ previewQuery, saveMutation }) {
  const { t } = useTranslation('imports');
  const { dialogs, haptics } = useAdapters();
  const { summary, classes, checksum } = previewQuery.data;
  const count = countSavedPlayers(summary);

  function confirmSave() {
    const message = formatCounts(
      {
        'save.invalidRows': summary.invalid_count,
        'save.pendingClasses': classes.filter(isClassPending).length,
        'save.warningRows': summary.warning_count,
      },
      '\n',
    );
    if (message === '') return true;
    return dialogs.confirm({
      title: t('save.confirmTitle', { count }),
      message,
      confirmLabel: t('save.confirm'),
    });
  }

  async function saveImport() {
    if (await confirmSave()) saveMutation.mutate(checksum, { onSuccess: () => haptics.playSuccess() });
  }

  function getNote() {
    if (previewQuery.isFetching) return t('preview.updating');
    if (summary.invalid_count > 0) return t('save.invalidRows', { count: summary.invalid_count });
    return t('save.noInvitations');
  }

  return (
    <>
      {saveMutation.isError && (
        <Banner tone="danger" message={getErrorMessage(saveMutation.error)} onDismiss={saveMutation.reset} />
      )}
      <Button
        label={count > 0 ? t('save.action', { count }) : t('save.confirm')}
        isLoading={saveMutation.isPending}
        isDisabled={count === 0 || previewQuery.isFetching}
        onPress={saveImport}
      />
      <Text variant="caption" tone="secondary" isCentered>
        {getNote()}
      </Text>
    </>
  );
}
