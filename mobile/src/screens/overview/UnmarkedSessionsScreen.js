import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { DateBlock } from '../../components/DateBlock';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useUnmarkedSessions } from '../../features/overview/hooks';
import { formatSessionTitle } from '../../features/sessions/formatters';
import { formatMonth, formatTime } from '../../utils/dates';

export function UnmarkedSessionsScreen({ navigation, route }) {
  const { t } = useTranslation('overview');
  const { periodName } = route.params;
  const sessionsQuery = useUnmarkedSessions(periodName);

  function renderSession({ item: session }) {
    return (
      <ListRow
        leading={<DateBlock date={session.starts_at} />}
        title={formatSessionTitle(session)}
        subtitle={[formatTime(session.starts_at), session.coach_name].filter(Boolean).join(' · ')}
        onPress={() => navigation.navigate('Roster', { sessionId: session.id })}
      />
    );
  }

  return (
    <Screen title={t('unmarked.title')} subtitle={t(`periods.${periodName}`)}>
      <QueryList
        query={sessionsQuery}
        header={
          <Text variant="caption" tone="secondary">
            {t('unmarked.definition')}
          </Text>
        }
        empty={
          <EmptyState
            icon={ClipboardCheck}
            title={t('unmarked.emptyTitle')}
            message={t('unmarked.emptyMessage')}
          />
        }
        getSectionTitle={(session) => formatMonth(session.starts_at)}
        renderItem={renderSession}
      />
    </Screen>
  );
}
