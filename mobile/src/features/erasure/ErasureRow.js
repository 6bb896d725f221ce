import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';

/** Leads an admin to the erasure of a record whose `kind` is `player` or `account`. */
export function ErasureRow({ kind, onPress }) {
  const { t } = useTranslation('erasure');

  return (
    <ListRow
      leading={<IconTile icon={Trash} tone="danger" />}
      title={t(`${kind}.erase`)}
      titleTone="danger"
      subtitle={t('eraseDetail')}
      onPress={onPress}
    />
  );
}
