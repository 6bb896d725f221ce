import { CALL_UP_ANSWERS, getCallUpStatus, isCallUpOpen } from '@tamis/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { LinkedText } from '../../components/LinkedText';
import { Text } from '../../components/Text';
import { useAudience } from '../../services/accountStore';
import { createThemedStyles, radii, spacing } from '../../theme';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { OverlapLabel } from '../programme/OverlapLabel';
import { TournamentFacts } from '../tournaments/TournamentFacts';
import { AnswerButtons } from './AnswerButtons';
import { CallUpStatusBadge } from './CallUpStatusBadge';
import { formatAnswer, formatDeadline, formatIssuer } from './formatters';
import { IssuerButtons } from './IssuerButtons';

/** A call-up with the actions that it still allows. `hasTournament` is false on the tournament's own screen. */
export function CallUpCard({ callUp, now, hasTournament = true }) {
  const styles = useStyles();
  const isFamily = useAudience() === 'family';
  const isOpen = isCallUpOpen(callUp, now);

  return (
    <Card style={styles.card}>
      <CallUpStatusBadge callUp={callUp} now={now} />
      <View style={styles.lines}>
        {hasTournament && <Text variant="heading">{callUp.tournament.name}</Text>}
        <Text variant="caption" tone="secondary">
          {formatIssuer(callUp)}
        </Text>
        <OrganisationLabel record={callUp} />
      </View>
      {hasTournament && <TournamentFacts tournament={callUp.tournament} />}
      {Boolean(callUp.note) && (
        <View style={styles.note}>
          <LinkedText>{callUp.note}</LinkedText>
        </View>
      )}
      {isOpen && <OverlapLabel record={callUp} />}
      <AnswerDetails callUp={callUp} now={now} />
      {isFamily && isOpen && <AnswerButtons callUp={callUp} />}
      {!isFamily && <IssuerButtons callUps={[callUp]} />}
    </Card>
  );
}

function AnswerDetails({ callUp, now }) {
  const { t } = useTranslation('callUps');
  const styles = useStyles();
  const status = getCallUpStatus(callUp, now);
  const deadline = formatDeadline(callUp.deadline, now);

  if (status === 'expired') return <Text variant="label">{t('noAnswer', { deadline })}</Text>;
  if (!CALL_UP_ANSWERS.includes(status)) return null;
  return (
    <View style={styles.lines}>
      <Text variant="label">{formatAnswer(callUp)}</Text>
      {isCallUpOpen(callUp, now) && (
        <Text variant="caption" tone="secondary">
          {t('changeableUntil', { deadline })}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.md },
  lines: { gap: 2 },
  note: { padding: spacing.md, borderRadius: radii.tile, backgroundColor: colors.tint },
}));
