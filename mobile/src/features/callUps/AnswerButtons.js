import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { reportOutcome } from '../../components/toast';
import { useAnswerCallUp } from './hooks';

/** Answers an open call-up, or changes its answer. */
export function AnswerButtons({ callUp }) {
  const { t } = useTranslation('callUps');
  const { haptics } = useAdapters();
  const answerCallUp = useAnswerCallUp(callUp.id);

  async function sendAnswer(status) {
    const isSaved = await reportOutcome(answerCallUp.mutateAsync(status), t(`answerConfirmations.${status}`));
    if (isSaved) haptics.playSuccess();
  }

  function getButtonProps(status) {
    const { isPending, variables: sentStatus } = answerCallUp;
    return {
      isLoading: isPending && sentStatus === status,
      isDisabled: isPending && sentStatus !== status,
      onPress: () => sendAnswer(status),
    };
  }

  if (callUp.status !== 'pending') {
    const otherStatus = callUp.status === 'accepted' ? 'declined' : 'accepted';
    return (
      <Button
        variant="secondary"
        label={t(`answerChanges.${otherStatus}`)}
        {...getButtonProps(otherStatus)}
      />
    );
  }
  return (
    <ButtonRow>
      <Button variant="secondary" label={t('decline')} {...getButtonProps('declined')} />
      <Button label={t('accept')} {...getButtonProps('accepted')} />
    </ButtonRow>
  );
}
