import Landmark from 'lucide-react-native/icons/landmark';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';

/** Open while `organisations` is not empty. */
export function OrganisationSheet({ organisations, onSelect, onClose }) {
  const { t } = useTranslation('auth');
  return (
    <Sheet
      isOpen={organisations.length > 0}
      title={t('organisation.title')}
      subtitle={t('organisation.subtitle')}
      onClose={onClose}
    >
      <ListGroup>
        {organisations.map((organisation) => (
          <ListRow
            key={organisation.id}
            leading={<IconTile icon={Landmark} />}
            title={organisation.name}
            subtitle={t(`organisation.types.${organisation.type}`)}
            onPress={() => onSelect(organisation)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
