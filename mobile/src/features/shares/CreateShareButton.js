import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { useCreateShare } from './hooks';

export function CreateShareButton({ share }) {
  const { t } = useTranslation('shares');
  const { haptics } = useAdapters();
  const createShare = useCreateShare();

  async function handlePress() {
    try {
      await createShare.mutateAsync(share);
      haptics.playSuccess();
      showToast({ message: t('create.success') });
    } catch (error) {
      showErrorToast(error);
    }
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
