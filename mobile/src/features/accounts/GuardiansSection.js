import { useNavigation } from '@react-navigation/native';
import Link2 from 'lucide-react-native/icons/link-2';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectSheet } from '../../components/SelectSheet';
import { Skeleton } from '../../components/Skeleton';
import { AccountStatusBadge } from './AccountStatusBadge';
import { formatEmail } from './formatters';
import { useAccounts } from './hooks';
import { useFamilyLinkActions } from './useFamilyLinkActions';

export function GuardiansSection({ player }) {
  const { t } = useTranslation('accounts');
  const { confirmLink, confirmUnlink, isPending } = useFamilyLinkActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [search, setSearch] = useState('');
  const guardiansQuery = useAccounts({ player_id: player.id });
  const candidatesQuery = useAccounts({ search }, { enabled: isSheetOpen });

  return (
    <>
      <SectionHeader title={t('guardians.title')} />
      {guardiansQuery.data?.length === 0 && (
        <Banner tone="warning" message={t('guardians.empty', { name: player.first_name })} />
      )}
      <QueryView query={guardiansQuery} skeleton={<Skeleton rowCount={2} />}>
        {(guardians) => (
          <ListGroup>
            {guardians.map((guardian) => (
              <GuardianRow
                key={guardian.id}
                guardian={guardian}
                isPending={isPending}
                onUnlink={() => confirmUnlink(guardian, player)}
              />
            ))}
            <ListRow
              leading={<IconTile icon={Link2} />}
              title={t('guardians.link')}
              titleTone="link"
              isDisabled={isPending}
              onPress={() => setIsSheetOpen(true)}
            />
          </ListGroup>
        )}
      </QueryView>
      <SelectSheet
        isOpen={isSheetOpen}
        title={t('guardians.link')}
        query={candidatesQuery}
        getLabel={(account) => account.display_name}
        getDescription={(account) => formatEmail(account.email)}
        onSearch={setSearch}
        onChange={(account) => confirmLink(account, player)}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

function GuardianRow({ guardian, isPending, onUnlink }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<Avatar name={guardian.display_name} />}
      title={guardian.display_name}
      action={
        <IconButton
          icon={Link2Off}
          label={t('unlink.action', { name: guardian.display_name })}
          isDisabled={isPending}
          onPress={onUnlink}
        />
      }
      onPress={() => navigation.navigate('AccountAdmin', { accountId: guardian.id })}
    >
      <AccountStatusBadge account={guardian} />
    </ListRow>
  );
}
