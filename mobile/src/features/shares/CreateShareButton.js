import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { reportOutcome } from '../../components/toast';
import { useCreateShare } from './hooks';

export function CreateShareButton({ share }) {
  const { t } = useTranslation('shares');
  const { haptics } = useAdapters();
  const createShare = useCreateShare();

  async function handlePress() {
    const isShared = await reportOutcome(createShare.mutateAsync(share), t('create.success'));
    if (isShared) haptics.playSuccess();
  }

  return (
    <>
      <Button
        icon={Share2}
        label={t('create.action', { context: share.organisation_type })}
        isLoading={createShare.isPending}
        onPress={handlePress}
      />
      <Text variant="caption" tone="secondary" isCentered>
        {t('create.note')}
      </Text>
    </>
  );
}
