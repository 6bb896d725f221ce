import { useTranslation } from 'react-i18next';
import { StrongText } from '../../components/StrongText';
import { Text } from '../../components/Text';

const PLACEHOLDER_PATTERN = /({{\w+}})/;

/** Tells what an audit entry records, with its names in bold. */
export function AuditSentence({ entry }) {
  const { t } = useTranslation('audit');
  const namesByPlaceholder = new Map([
    ['{{actor}}', entry.actor_name ?? t('erased.actor')],
    ['{{account}}', entry.account_name ?? t('erased.account')],
    ['{{player}}', entry.player_name ?? t('erased.player')],
    ['{{organisation}}', entry.organisation_name],
  ]);
  // The Trans component would parse markup in a name. `unknownAction` covers the actions of a newer server.
  const template = t([`actions.${entry.action}`, 'unknownAction'], { skipInterpolation: true });

  return (
    <Text>
      {template
        .split(PLACEHOLDER_PATTERN)
        .map((part) =>
          namesByPlaceholder.has(part) ? (
            <StrongText key={part}>{namesByPlaceholder.get(part)}</StrongText>
          ) : (
            part
          ),
        )}
    </Text>
  );
}
