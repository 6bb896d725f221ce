import { COACHING_ROLES } from '@tamis/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import KeyRound from 'lucide-react-native/icons/key-round';
import Landmark from 'lucide-react-native/icons/landmark';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Siren from 'lucide-react-native/icons/siren';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const ICONS_BY_EFFECT = {
  record: FileText,
  files: Clapperboard,
  threads: MessageCircle,
  sharedRecords: Landmark,
  guardians: UserRound,
  commonItems: UsersRound,
  digest: Hash,
  identity: KeyRound,
  messages: MessageCircle,
  access: Link2Off,
  contributions: FileText,
  children: Siren,
  sessions: CalendarDays,
};

export function PlayerErasureEffects() {
  return (
    <ErasureEffects
      erasedItems={['record', 'files', 'threads', 'sharedRecords']}
      keptItems={['guardians', 'commonItems', 'digest']}
    />
  );
}

export function AccountErasureEffects({ account }) {
  const keptItems = [
    'contributions',
    account.players.length > 0 && 'children',
    COACHING_ROLES.includes(account.role) && 'sessions',
    'digest',
  ];
  return (
    <ErasureEffects erasedItems={['identity', 'messages', 'access']} keptItems={keptItems.filter(Boolean)} />
  );
}

function ErasureEffects({ erasedItems, keptItems }) {
  const { t } = useTranslation('erasure');

  return (
    <>
      <EffectList label={t('erasedTitle')} effects={erasedItems} tone="danger" />
      <EffectList label={t('keptTitle')} effects={keptItems} tone="neutral" />
    </>
  );
}

function EffectList({ label, effects, tone }) {
  const { t } = useTranslation('erasure');

  return (
    <Field label={label}>
      <ListGroup>
        {effects.map((effect) => (
          <ListRow
            key={effect}
            leading={<IconTile icon={ICONS_BY_EFFECT[effect]} tone={tone} />}
            title={t(`effects.${effect}.title`)}
            subtitle={t(`effects.${effect}.detail`)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
