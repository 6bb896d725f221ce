import { useNavigation } from '@react-navigation/native';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { DeclineRequestButton } from './DeletionRequestButtons';
import { formatAnswerDeadline, formatRequestOrigin, isOverdue } from './formatters';

export function DeletionRequestCard({ request, now }) {
  const { t } = useTranslation('erasure');
  const navigation = useNavigation();

  function openErasure() {
    if (request.player_id) {
      navigation.navigate('ErasePlayer', { playerId: request.player_id });
    } else {
      navigation.navigate('EraseAccount', { accountId: request.account_id });
    }
  }

  return (
    <Card style={styles.card}>
      <TargetRow request={request} />
      <View style={styles.details}>
        <Text variant="caption" tone="secondary">
          {formatRequestOrigin(request)}
        </Text>
        <Badge
          icon={Hourglass}
          tone={isOverdue(request, now) ? 'danger' : 'warning'}
          label={formatAnswerDeadline(request, now)}
        />
      </View>
      <ButtonRow>
        <DeclineRequestButton key={request.id} request={request} />
        <Button variant="danger" label={t('requests.erase')} onPress={openErasure} />
      </ButtonRow>
    </Card>
  );
}

function TargetRow({ request: { player, requester_name, requester_role } }) {
  const { t } = useTranslation('erasure');

  if (player) {
    return (
      <ListRow
        leading={<PlayerAvatar player={player} />}
        title={formatFullName(player)}
        subtitle={t('player.target')}
      />
    );
  }
  return (
    <ListRow
      leading={<Avatar name={requester_name} />}
      title={requester_name}
      subtitle={t('account.target', { role: t(`common:roles.${requester_role}`) })}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  details: { gap: spacing.sm, marginBottom: spacing.lg },
});
