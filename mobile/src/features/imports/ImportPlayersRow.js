import { useNavigation } from '@react-navigation/native';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';

export function ImportPlayersRow() {
  const { t } = useTranslation('imports');
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={FileSpreadsheet} />}
        title={t('open')}
        titleTone="link"
        onPress={() => navigation.navigate('PlayerImport')}
      />
    </ListGroup>
  );
}
