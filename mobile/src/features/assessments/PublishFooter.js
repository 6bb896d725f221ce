import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { showErrorToast, showToast } from '../../components/toast';
import { invalidateResources } from '../../services/queryClient';
import { getErrorMessage } from '../../utils/errors';
import { invalidateReviews, useOwnReview } from '../reviews/hooks';
import { publishAssessment } from './api';

/** Publishes the version and the language of `preview`. */
export function PublishFooter({ assessment, preview, onLocaleChange }) {
  const { t } = useTranslation('assessments');
  const { haptics } = useAdapters();
  const navigation = useNavigation();
  const { review } = useOwnReview(assessment.player_id, assessment.quarter);
  const { version, locale, family_locales } = preview;

  const { mutate, isPending, error } = useMutation({
    mutationFn: () => publishAssessment(assessment.id, { version, locale }),
    onSuccess: () => {
      invalidateReviews();
      haptics.playSuccess();
      showToast({ message: t('publish.success') });
      // Closes the editor too.
      if (navigation.isFocused()) navigation.pop(2);
    },
    onError: (publishError) => {
      // The latest version gets a new preview, which replaces this footer.
      if (publishError.code === 'EDIT_CONFLICT') {
        showErrorToast(publishError);
        invalidateResources(['assessments']);
      }
    },
  });

  return (
    <>
      {error && <Banner tone="danger" message={getErrorMessage(error)} />}
      {family_locales.length > 1 && (
        <SegmentedControl
          label={t('preview.language')}
          options={family_locales.map((value) => ({ value, label: t(`preview.locales.${value}`) }))}
          value={locale}
          onChange={onLocaleChange}
        />
      )}
      <Button icon={Send} label={t('publish.action')} isLoading={isPending} onPress={() => mutate()} />
      <Text variant="caption" tone="secondary" isCentered>
        {t(review ? 'reviews:replacementNote' : 'reviews:notificationNote')}
      </Text>
    </>
  );
}
