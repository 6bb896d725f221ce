import { CONSENT_ANSWERS } from '@tamis/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { SelectionRow } from '../../components/SelectionRow';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { getErrorMessage } from '../../utils/errors';
import { useAnswerConsent } from './hooks';

export function ConsentSheet({ player, onClose }) {
  const { t } = useTranslation('profile');
  const { haptics } = useAdapters();
  const [selectedAnswer, setSelectedAnswer] = useState(player.media_consent);
  const answerConsent = useAnswerConsent(player.id);
  const name = player.first_name;

  function handleSaved() {
    haptics.playSuccess();
    onClose();
  }

  return (
    <Sheet isOpen title={t('consent.title')} subtitle={t('consent.question', { name })} onClose={onClose}>
      <ListGroup role="radiogroup" aria-label={t('consent.title')}>
        {CONSENT_ANSWERS.map((answer) => (
          <SelectionRow
            key={answer}
            isSelected={answer === selectedAnswer}
            title={t(`consent.${answer}.title`)}
            subtitle={t(`consent.${answer}.effect`, { name })}
            onPress={() => setSelectedAnswer(answer)}
          />
        ))}
      </ListGroup>
      {answerConsent.isError && <Banner tone="danger" message={getErrorMessage(answerConsent.error)} />}
      <Button
        label={t('common:save')}
        isLoading={answerConsent.isPending}
        isDisabled={selectedAnswer === 'unanswered'}
        onPress={() => answerConsent.mutate(selectedAnswer, { onSuccess: handleSaved })}
      />
      <Text variant="caption" tone="secondary" isCentered>
        {t(player.media_consent === 'unanswered' ? 'consent.defaultNote' : 'consent.changeNote', { name })}
      </Text>
    </Sheet>
  );
}
