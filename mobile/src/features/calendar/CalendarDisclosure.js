import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import KeyRound from 'lucide-react-native/icons/key-round';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

/** Says what the calendar of `audience` exposes, and to whom. */
export function CalendarDisclosure({ audience }) {
  const { t } = useTranslation('calendar');

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={KeyRound} tone="warning" />}
        title={t('readers.title')}
        subtitle={t('readers.detail')}
      />
      <ListRow leading={<IconTile icon={Eye} />} title={t('shown')} subtitle={t(`${audience}.shown`)} />
      <ListRow
        leading={<IconTile icon={EyeOff} tone="success" />}
        title={t('hidden')}
        subtitle={t(`${audience}.hidden`)}
      />
      <ListRow
        leading={<IconTile icon={RefreshCw} tone="neutral" />}
        title={t('delay.title')}
        subtitle={t('delay.detail')}
      />
    </ListGroup>
  );
}
