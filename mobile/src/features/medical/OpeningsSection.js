import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { ListGroup } from '../../components/ListGroup';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { useOpenings } from './hooks';
import { OpeningRow } from './OpeningRow';

const LATEST_OPENING_COUNT = 3;

/** The latest openings of a document, for its uploader. */
export function OpeningsSection({ documentId }) {
  const { t } = useTranslation('medical');
  const navigation = useNavigation();
  const openingsQuery = useOpenings(documentId);
  const hasMore = openingsQuery.data?.length > LATEST_OPENING_COUNT;

  return (
    <>
      <SectionHeader
        title={t('openings.title')}
        actionLabel={t('openings.seeAll')}
        onAction={hasMore ? () => navigation.navigate('MedicalOpenings', { documentId }) : undefined}
      />
      <QueryView
        isCompact
        query={openingsQuery}
        empty={
          <CompactEmptyState
            icon={EyeOff}
            title={t('openings.emptyTitle')}
            message={t('openings.emptyMessage')}
          />
        }
      >
        {(openings) => (
          <ListGroup>
            {openings.slice(0, LATEST_OPENING_COUNT).map((opening) => (
              <OpeningRow key={opening.id} opening={opening} />
            ))}
          </ListGroup>
        )}
      </QueryView>
    </>
  );
}
