import { useNavigation } from '@react-navigation/native';
import { RESULT_WRITE_RULE } from '@tamis/domain';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CompactEmptyState } from '../../components/CompactEmptyState';
import { ListGroup } from '../../components/ListGroup';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { getTodayDate } from '../../utils/dates';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { useTournamentResults } from './hooks';
import { ResultRow } from './ResultRow';
import { ResultSheet } from './ResultSheet';

/** A player's matches in `tournament`. */
export function TournamentResults({ tournament, playerId }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const query = useTournamentResults(tournament.id, playerId);
  const { canCreate } = usePlayerPermissions(playerId, RESULT_WRITE_RULE);
  const [openResultId, setOpenResultId] = useState(null);
  const openResult = query.data?.find(({ id }) => id === openResultId);
  const hasStarted = tournament.start_date <= getTodayDate();

  if (!hasStarted && !query.data?.length) return null;
  return (
    <>
      <SectionHeader
        title={t('tournaments:results')}
        actionLabel={t('common:add')}
        actionAriaLabel={t('add')}
        onAction={canCreate && (() => navigation.navigate('NewResult', { playerId, tournament }))}
      />
      <QueryView
        isCompact
        query={query}
        empty={
          <CompactEmptyState icon={Trophy} title={t('empty.title')} message={t('empty.readerMessage')} />
        }
      >
        {(results) => (
          <ListGroup>
            {results.map((result) => (
              <ResultRow
                key={result.id}
                isRoundTitle
                result={result}
                onPress={() => setOpenResultId(result.id)}
              />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {openResult && <ResultSheet result={openResult} onClose={() => setOpenResultId(null)} />}
    </>
  );
}
