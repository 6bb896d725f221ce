import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

export function ExportRow({ playerId }) {
  const { t } = useTranslation('dataExport');
  const navigation = useNavigation();

  return (
    <ListRow
      leading={<IconTile icon={Download} />}
      title={t('title')}
      subtitle={t('summary')}
      onPress={() => navigation.navigate('Export', { playerId })}
    />
  );
}
