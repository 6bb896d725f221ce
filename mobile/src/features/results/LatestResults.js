import { useNavigation } from '@react-navigation/native';
import { RESULT_WRITE_RULE } from '@tamis/domain';
import Plus from 'lucide-react-native/icons/plus';
import Trophy from 'lucide-react-native/icons/trophy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { QueryView } from '../../components/QueryView';
import { SectionHeader } from '../../components/SectionHeader';
import { usePlayerPermissions } from '../players/usePlayerPermissions';
import { ResultRow } from './ResultRow';
import { ResultSheet } from './ResultSheet';

const RESULT_COUNT = 5;

/** The first results of `query`. Guardians add one here; coaches have the screen's footer. */
export function LatestResults({ player, query }) {
  const { t } = useTranslation('results');
  const navigation = useNavigation();
  const { isGuardian, canCreate } = usePlayerPermissions(player.id, RESULT_WRITE_RULE);
  const [openResultId, setOpenResultId] = useState(null);
  const openResult = query.data?.find(({ id }) => id === openResultId);
  const hasResults = query.data?.length > 0;

  return (
    <>
      <SectionHeader
        title={t('latest')}
        actionLabel={t('seeAll')}
        onAction={hasResults && (() => navigation.navigate('Results', { playerId: player.id }))}
      />
      <QueryView isCompact query={query}>
        {(results) => (
          <ListGroup>
            {!hasResults && (
              <ListRow
                leading={<IconTile icon={Trophy} tone="neutral" />}
                title={t('empty.title')}
                subtitle={t(canCreate ? 'empty.writerMessage' : 'empty.readerMessage')}
              />
            )}
            {isGuardian && (
              <Button
                variant="link"
                icon={Plus}
                label={t('add')}
                onPress={() => navigation.navigate('NewResult', { playerId: player.id })}
              />
            )}
            {results.slice(0, RESULT_COUNT).map((result) => (
              <ResultRow key={result.id} result={result} onPress={() => setOpenResultId(result.id)} />
            ))}
          </ListGroup>
        )}
      </QueryView>
      {openResult && <ResultSheet result={openResult} onClose={() => setOpenResultId(null)} />}
    </>
  );
}
