import { useNavigation } from '@react-navigation/native';
import { MANAGER_ROLES } from '@tamis/domain';
import Plus from 'lucide-react-native/icons/plus';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { useAccount } from '../../services/accountStore';
import { EnrolmentSheet } from '../series/EnrolmentSheet';
import { formatSeriesSlot } from '../series/formatters';

export function PlayerClasses({ player }) {
  const { t } = useTranslation('players');
  const navigation = useNavigation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const canEnrol = MANAGER_ROLES.includes(useAccount().role) && !player.archived_at;
  const { classes = [] } = player;

  if (classes.length === 0 && !canEnrol) {
    return null;
  }
  return (
    <>
      <SectionHeader title={t('classes')} />
      <ListGroup>
        {classes.map((series) => (
          <ListRow
            key={series.id}
            leading={<IconTile icon={Repeat} />}
            title={series.title}
            subtitle={formatSeriesSlot(series)}
            onPress={() => navigation.navigate('Series', { seriesId: series.id })}
          />
        ))}
        {canEnrol && (
          <ListRow
            leading={<IconTile icon={Plus} />}
            title={t('series:enrolment.title')}
            titleTone="link"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
      </ListGroup>
      {isSheetOpen && <EnrolmentSheet player={player} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
