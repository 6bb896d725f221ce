import { formatCourt } from '@tamis/domain';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFieldViewRef } from '../../components/form/useFormScroll';
import { ListGroup } from '../../components/ListGroup';
import { SectionHeader } from '../../components/SectionHeader';
import { SelectionRow } from '../../components/SelectionRow';
import { Text } from '../../components/Text';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { toggleItem } from '../../utils/arrays';
import { formatTime } from '../../utils/dates';
import { formatCourtAndCoach, formatSessionTitle } from '../sessions/formatters';
import { TimeBlock } from '../sessions/TimeBlock';

/** Holds the ids of the checked ones of `sessions`. */
export function DaySessionsField({ name, label, sessions }) {
  const { t } = useTranslation();
  const account = useAccount();
  const { field, fieldState } = useController({ name });
  const viewRef = useFieldViewRef(field);
  const selectedIds = field.value;
  const isAllSelected = selectedIds.length === sessions.length;

  return (
    <View style={styles.field}>
      {/* The form would scroll to the end of a long list, past its error. */}
      <View ref={viewRef} style={styles.field}>
        <SectionHeader
          title={label}
          actionLabel={isAllSelected ? t('selection.clear') : t('selection.selectAll')}
          onAction={() => field.onChange(isAllSelected ? [] : sessions.map((session) => session.id))}
        />
        {fieldState.error && (
          <Text variant="caption" tone="danger">
            {fieldState.error.message}
          </Text>
        )}
      </View>
      <ListGroup>
        {sessions.map((session) => (
          <SelectionRow
            key={session.id}
            isCheckbox
            isSelected={selectedIds.includes(session.id)}
            leading={<TimeBlock start={formatTime(session.starts_at)} end={formatTime(session.ends_at)} />}
            title={formatSessionTitle(session)}
            subtitle={
              session.coach_id === account.id ? formatCourt(session.court) : formatCourtAndCoach(session)
            }
            onPress={() => field.onChange(toggleItem(selectedIds, session.id))}
          />
        ))}
      </ListGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
});
