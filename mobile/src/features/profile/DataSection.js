import { useTranslation } from 'react-i18next';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { DeletionRequestRow } from '../erasure/DeletionRequestRow';
import { ExportRow } from '../export/ExportRow';

export function DataSection({ player }) {
  const { t } = useTranslation('dataExport');

  return (
    <>
      <SectionHeader title={t('sectionTitle', { name: player.first_name })} />
      <ListGroup>
        <ExportRow playerId={player.id} />
        <DeletionRequestRow playerId={player.id} />
      </ListGroup>
    </>
  );
}
