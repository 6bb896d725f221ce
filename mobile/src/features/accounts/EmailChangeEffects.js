import KeyRound from 'lucide-react-native/icons/key-round';
import Link2Off from 'lucide-react-native/icons/link-2-off';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { Field } from '../../components/form/Field';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

const ICONS_BY_EFFECT = {
  keepsPassword: KeyRound,
  notifiesOldAddress: MailWarning,
  disablesReset: ShieldCheck,
  sendsLink: Send,
  voidsLink: Link2Off,
  defersLink: Send,
  awaitsInvitation: Send,
};

function listEffects({ activated_at, invited_at, status }) {
  if (activated_at) return ['keepsPassword', 'notifiesOldAddress', 'disablesReset'];
  if (!invited_at) return ['awaitsInvitation'];
  return status === 'invited' ? ['sendsLink', 'voidsLink'] : ['defersLink'];
}

/** Lists what the server does when the address of `account` changes. */
export function EmailChangeEffects({ account }) {
  const { t } = useTranslation('accounts');

  return (
    <Field label={t('correctEmail.effectsTitle')}>
      <ListGroup>
        {listEffects(account).map((effect) => (
          <ListRow
            key={effect}
            leading={<IconTile icon={ICONS_BY_EFFECT[effect]} tone="neutral" />}
            title={t(`correctEmail.effects.${effect}.title`)}
            subtitle={t(`correctEmail.effects.${effect}.detail`)}
          />
        ))}
      </ListGroup>
    </Field>
  );
}
