import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectionRow } from '../../components/SelectionRow';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/arrays';
import { formatShortDate } from '../../utils/dates';
import { CoachField } from '../accounts/CoachField';
import { formatSeriesSlot } from '../series/formatters';
import { hasEndedEarly } from './sources';

/** The form's `source_ids` and `coaches`. Those of `sources` that are not in `copyableSources` are only shown. */
export function SourcesField({ title, sources, copyableSources }) {
  const { t } = useTranslation();
  const { field } = useController({ name: 'source_ids' });
  const isChecked = ({ id }) => field.value.includes(id);
  const areAllChecked = copyableSources.every(isChecked);

  function toggleAllSources() {
    field.onChange(areAllChecked ? [] : sources.map(({ id }) => id));
  }

  return (
    <View style={styles.section}>
      <SectionHeader
        title={title}
        actionLabel={areAllChecked ? t('selection.clear') : t('selection.selectAll')}
        onAction={copyableSources.length > 0 && toggleAllSources}
      />
      <ListGroup>
        {sources.map((source) =>
          copyableSources.includes(source) ? (
            <SourceRow
              key={source.id}
              source={source}
              hasEnded={hasEndedEarly(source, sources)}
              isChecked={isChecked(source)}
              onToggle={() => field.onChange(toggleItem(field.value, source.id))}
            />
          ) : (
            <ListRow
              key={source.id}
              title={source.title}
              subtitle={formatSeriesSlot(source)}
              badge={<Badge tone="success" label={t('seasons:classes.alreadyPlanned')} />}
            />
          ),
        )}
      </ListGroup>
    </View>
  );
}

function SourceRow({ source, hasEnded, isChecked, onToggle }) {
  const { t } = useTranslation('seasons');
  const people = [source.coach_name, t('players:playerCount', { count: source.players.length })];

  return (
    <>
      <SelectionRow
        isCheckbox
        isSelected={isChecked}
        title={source.title}
        subtitle={`${formatSeriesSlot(source)}\n${people.filter(Boolean).join(' · ')}`}
        onPress={onToggle}
      >
        {hasEnded && (
          <Badge
            label={t('classes.ended', { date: formatShortDate(source.end_date) })}
            style={styles.badge}
          />
        )}
      </SelectionRow>
      {isChecked && !source.has_eligible_coach && (
        <View style={styles.coach}>
          <CoachField
            name={`coaches.${source.id}`}
            label={t('classes.newCoach', { title: source.title })}
            hint={t('classes.coachHint')}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  badge: { marginTop: spacing.xs },
  coach: { paddingBottom: spacing.md },
});
