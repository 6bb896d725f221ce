import Landmark from 'lucide-react-native/icons/landmark';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { SelectSheet } from '../../components/SelectSheet';
import { listRecords } from '../../services/cachedRecords';
import { useClubs } from './hooks';

/** Chooses `value`, which is a record of `GET /clubs`, or null for all clubs. */
export function ClubFilter({ value, onChange }) {
  const { t } = useTranslation('players');
  const [isOpen, setIsOpen] = useState(false);
  const name = value?.name ?? t('clubs.all');

  return (
    <>
      <Chip
        hasChevron
        isHighlighted={value !== null}
        icon={Landmark}
        label={name}
        aria-label={t('clubs.label', { name })}
        style={styles.chip}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <ClubSheet value={value} onChange={onChange} onClose={() => setIsOpen(false)} />}
    </>
  );
}

function ClubSheet({ value, onChange, onClose }) {
  const { t } = useTranslation('players');
  const [search, setSearch] = useState('');
  const allOption = { id: 'all', name: t('clubs.all') };
  const isClub = (option) => option.id !== allOption.id;
  const optionsQuery = useClubs(search, {
    select: (queryData) => (search ? listRecords(queryData) : [allOption, ...listRecords(queryData)]),
  });

  return (
    <SelectSheet
      isOpen
      title={t('clubs.title')}
      query={optionsQuery}
      value={value ?? allOption}
      getLabel={(option) => option.name}
      getDescription={(option) => isClub(option) && t('playerCount', { count: option.player_count })}
      renderLeading={(option) =>
        isClub(option) ? <IconTile icon={Landmark} /> : <IconTile icon={LayoutGrid} tone="neutral" />
      }
      onSearch={setSearch}
      onChange={(option) => onChange(isClub(option) ? option : null)}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  chip: { alignSelf: 'flex-start', maxWidth: '100%' },
});
