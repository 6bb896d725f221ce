import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { formatCounts } from './formatters';
import { countSavedPlayers, isClassPending } from './previewLists';

/** What a saved import did, and what remains to do. */
export function ImportOutcome({ result: { summary, classes } }) {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();
  const hasNewAccounts = summary.new_account_count > 0;
  const message = formatCounts(
    { 'counts.accounts': summary.new_account_count, 'counts.enrolments': summary.new_enrolment_count },
    '\n',
  );
  const omissions = formatCounts(
    {
      'outcome.invalidRows': summary.invalid_count,
      'outcome.pendingClasses': classes.filter(isClassPending).length,
    },
    ' ',
  );

  const footer = (
    <>
      {hasNewAccounts && (
        <Button icon={Send} label={t('outcome.invite')} onPress={() => navigation.replace('Invitations')} />
      )}
      <Button
        variant={hasNewAccounts ? 'link' : 'primary'}
        label={hasNewAccounts ? t('outcome.later') : t('outcome.close')}
        onPress={() => navigation.goBack()}
      />
    </>
  );

  return (
    <Screen isNetworkRequired isScrollable title={t('title')} footer={footer}>
      {omissions !== '' && <Banner tone="warning" message={t('outcome.omissions', { omissions })} />}
      <EmptyState
        icon={Check}
        tone="success"
        title={t('outcome.title', { count: countSavedPlayers(summary) })}
        message={message}
      />
    </Screen>
  );
}
