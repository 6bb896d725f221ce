import { useNavigation } from '@react-navigation/native';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ChipGroup } from '../../components/ChipGroup';
import { EmptyState } from '../../components/EmptyState';
import { ListRow } from '../../components/ListRow';
import { QueryList } from '../../components/QueryList';
import { SectionHeader } from '../../components/SectionHeader';
import { Text } from '../../components/Text';
import { useAccount, useSelectedPlayer } from '../../services/accountStore';
import { NoLinkedPlayerState } from '../family/NoLinkedPlayerState';
import { useThreadRecipients } from './hooks';

/** Lets a family choose a child and one of their staff. It fills a Screen, and calls `onSelect(address)`. */
export function RecipientList({ initialPlayerId, onSelect }) {
  const { t } = useTranslation('threads');
  const { players } = useAccount();
  const selectedPlayer = useSelectedPlayer();
  const [playerId, setPlayerId] = useState(initialPlayerId);
  const player = players.find(({ id }) => id === playerId) ?? selectedPlayer;

  if (!player) {
    return <NoLinkedPlayerState />;
  }
  const playerChoice = (
    <>
      <SectionHeader title={t('new.player')} />
      <ChipGroup
        label={t('new.player')}
        options={players.map(({ id, first_name }) => ({ value: id, label: first_name }))}
        value={player.id}
        onChange={setPlayerId}
      />
    </>
  );
  return (
    <PlayerRecipients player={player} header={players.length > 1 ? playerChoice : null} onSelect={onSelect} />
  );
}

function PlayerRecipients({ player, header, onSelect }) {
  const { t } = useTranslation('threads');
  const navigation = useNavigation();
  const recipientsQuery = useThreadRecipients(player.id);
  const name = player.first_name;

  const note = (
    <Text variant="caption" tone="secondary">
      {t('new.note', { name })}
    </Text>
  );
  return (
    <QueryList
      query={recipientsQuery}
      header={header}
      footer={recipientsQuery.data?.length > 0 && note}
      empty={
        <EmptyState
          icon={UserRoundSearch}
          title={t('new.emptyTitle')}
          message={t('new.emptyMessage', { name })}
          actionLabel={t('new.chooseCoach')}
          onAction={
            player.archived_at ? undefined : () => navigation.navigate('Contacts', { playerId: player.id })
          }
        />
      }
      getSectionTitle={(recipient) => recipient.organisation_name}
      renderItem={({ item: recipient }) => (
        <ListRow
          leading={<Avatar name={recipient.display_name} />}
          title={recipient.display_name}
          subtitle={t(`common:roles.${recipient.role}`)}
          onPress={() => onSelect({ playerId: player.id, staffId: recipient.id })}
        />
      )}
    />
  );
}
