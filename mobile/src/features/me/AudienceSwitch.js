import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { listAudiences, selectAudience, useAudience } from '../../services/accountStore';
import { formatNameList } from '../../utils/names';

/** Lets a staff member with linked children switch between the staff and family tabs. */
export function AudienceSwitch({ account }) {
  const { t } = useTranslation('me');
  const currentAudience = useAudience();
  const otherAudience = listAudiences(account).find((audience) => audience !== currentAudience);

  if (!otherAudience) {
    return null;
  }
  const names = formatNameList(account.players.map((player) => player.first_name));
  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={ArrowLeftRight} />}
        title={t(`switchTo.${otherAudience}.title`)}
        subtitle={t(`switchTo.${otherAudience}.subtitle`, { names })}
        onPress={() => selectAudience(otherAudience)}
      />
    </ListGroup>
  );
}
