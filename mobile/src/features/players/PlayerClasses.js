import { useNavigation } from '@react-navigation/native';
import Repeat from 'lucide-react-native/icons/repeat';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { formatSeriesSlot } from '../series/formatters';

export function PlayerClasses({ classes = [] }) {
  const { t } = useTranslation('players');
  const navigation = useNavigation();

  if (classes.length === 0) {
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
      </ListGroup>
    </>
  );
}
