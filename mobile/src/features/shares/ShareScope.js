import Archive from 'lucide-react-native/icons/archive';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Lock from 'lucide-react-native/icons/lock';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import PenLine from 'lucide-react-native/icons/pen-line';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';

/** Explains what the recipient of `share` reads and adds while the share is active. */
export function ShareScope({ share }) {
  const { t } = useTranslation('shares');
  const headingVariant = share.status === 'active' ? 'actual' : 'conditional';
  const options = { context: share.organisation_type };

  return (
    <>
      <SectionHeader title={t(`headings.reads.${headingVariant}`, options)} />
      <ListGroup>
        <ScopeRow name="profile" icon={UserRound} />
        <ScopeRow name="schedule" icon={CalendarDays} />
        <ScopeRow name="progress" icon={TrendingUp} />
        <ScopeRow name="media" icon={Clapperboard} />
      </ListGroup>
      <SectionHeader title={t('headings.private')} />
      <ListGroup>
        <ScopeRow name="medical" icon={HeartPulse} tone="neutral" />
        <ScopeRow name="messages" icon={MessageCircle} tone="neutral" />
        <ScopeRow name="other" icon={Lock} tone="neutral" />
      </ListGroup>
      <SectionHeader title={t(`headings.adds.${headingVariant}`, options)} />
      <ListGroup>
        <ScopeRow name="ownRecords" icon={PenLine} />
      </ListGroup>
    </>
  );
}

/** Explains a revocation to the family. */
export function RevocationEffects() {
  const { t } = useTranslation('shares');

  return (
    <>
      <SectionHeader title={t('headings.revocation')} />
      <ListGroup>
        <ScopeRow name="history" icon={Archive} />
        <ScopeRow name="plans" icon={CalendarOff} tone="neutral" />
      </ListGroup>
    </>
  );
}

function ScopeRow({ name, icon, tone }) {
  const { t } = useTranslation('shares');

  return (
    <ListRow
      leading={<IconTile icon={icon} tone={tone} />}
      title={t(`scope.${name}.title`)}
      subtitle={t(`scope.${name}.detail`)}
    />
  );
}
