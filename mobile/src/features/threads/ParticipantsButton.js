import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { useAccount } from '../../services/accountStore';
import { OrganisationLabel } from '../organisations/OrganisationLabel';
import { ThreadAvatar } from './ThreadAvatar';

/** The avatar in a thread's header, which lists its readers. */
export function ParticipantsButton({ thread }) {
  const { t } = useTranslation('threads');
  const account = useAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <Touchable aria-label={t('participants.title')} onPress={() => setIsSheetOpen(true)}>
        <ThreadAvatar thread={thread} />
      </Touchable>
      <Sheet isOpen={isSheetOpen} title={t('participants.title')} onClose={() => setIsSheetOpen(false)}>
        <ListGroup>
          {thread.participants.map(({ id, display_name, role, role_label, audience }) => (
            <ListRow
              key={id}
              leading={<Avatar name={display_name} />}
              title={display_name}
              subtitle={role_label ?? t(`common:roles.${audience === 'family' ? 'family' : role}`)}
              figure={id === account.id && <Badge label={t('you')} />}
            >
              {audience === 'staff' && <OrganisationLabel record={thread} />}
            </ListRow>
          ))}
        </ListGroup>
        <Banner
          tone="neutral"
          icon={Lock}
          message={t(thread.group_id ? 'participants.groupNote' : 'participants.directNote')}
        />
      </Sheet>
    </>
  );
}
