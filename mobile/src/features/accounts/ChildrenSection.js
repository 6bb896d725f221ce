import { useNavigation } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayersSheet } from '../players/PlayersSheet';
import { useFamilyLinkActions } from './useFamilyLinkActions';

export function ChildrenSection({ account }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const { confirmLink, confirmUnlink, isPending } = useFamilyLinkActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const emptyHint = account.role === 'family' ? t('children.familyHint') : t('children.staffHint');

  return (
    <>
      <SectionHeader title={t('children.title')} />
      <ListGroup>
        {account.players.map((player) => (
          <ListRow
            key={player.id}
            leading={<PlayerAvatar player={player} />}
            title={formatFullName(player)}
            action={
              <IconButton
                icon={Link2Off}
                label={t('unlink.action', { name: formatFullName(player) })}
                isDisabled={isPending}
                onPress={() => confirmUnlink(account, player)}
              />
            }
            onPress={() => navigation.navigate('PlayerAdmin', { playerId: player.id })}
          />
        ))}
        <ListRow
          leading={<IconTile icon={Link2} />}
          title={t('children.link')}
          titleTone="link"
          subtitle={account.players.length === 0 && emptyHint}
          isDisabled={isPending}
          onPress={() => setIsSheetOpen(true)}
        />
      </ListGroup>
      <PlayersSheet
        isOpen={isSheetOpen}
        title={t('children.link')}
        filters={{ org_id: account.org_id }}
        onChange={(player) => confirmLink(account, player)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}
