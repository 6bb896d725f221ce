import { IMPORT_FIELDS, listMissingImportFields, REPEATABLE_IMPORT_FIELDS } from '@tamis/domain';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { setImportOptions } from '../../features/imports/draft';
import { formatColumnName } from '../../features/imports/formatters';
import { OptionSheet } from '../../features/imports/OptionSheet';
import { spacing } from '../../theme';
import { formatNameList } from '../../utils/names';

export function ImportColumnsScreen({ navigation, route }) {
  const { t } = useTranslation('imports');
  const { columns } = route.params;
  const [fields, setFields] = useState(columns.map((column) => column.field));
  const [editedColumn, setEditedColumn] = useState(null);
  const hasChanges = columns.some(({ index, field }) => field !== fields[index]);
  const bypassGuard = useDiscardGuard(hasChanges);
  const formatField = (field) => t(field ? `fields.${field}` : 'columns.ignored');
  const missingNames = listMissingImportFields(fields).map(formatField);

  // A field that only one column can hold moves to the edited column.
  function assignField(field) {
    const isExclusive = !REPEATABLE_IMPORT_FIELDS.includes(field);
    const nextFields = fields.map((otherField) => (isExclusive && otherField === field ? null : otherField));
    nextFields[editedColumn.index] = field;
    setFields(nextFields);
  }

  function applyFields() {
    if (hasChanges) setImportOptions({ column_fields: fields });
    bypassGuard(() => navigation.goBack());
  }

  const footer = (
    <>
      {missingNames.length > 0 && (
        <Banner tone="warning" message={t('columns.missing', { names: formatNameList(missingNames) })} />
      )}
      <Button label={t('showPreview')} isDisabled={missingNames.length > 0} onPress={applyFields} />
    </>
  );

  return (
    <Screen
      isNetworkRequired
      isScrollable
      title={t('columns.title')}
      subtitle={t('columns.hint')}
      footer={footer}
    >
      <ListGroup>
        {columns.map((column) => (
          <ListRow
            key={column.index}
            title={formatColumnName(column)}
            onPress={() => setEditedColumn(column)}
          >
            <Text variant="caption" tone="secondary" numberOfLines={1}>
              {column.samples.join(', ') || t('columns.empty')}
            </Text>
            <Badge
              label={formatField(fields[column.index])}
              tone={fields[column.index] ? 'info' : 'neutral'}
              icon={fields[column.index] && Check}
              style={styles.badge}
            />
          </ListRow>
        ))}
      </ListGroup>
      {editedColumn && (
        <OptionSheet
          title={formatColumnName(editedColumn)}
          subtitle={editedColumn.samples.join(', ')}
          options={[null, ...IMPORT_FIELDS].map((value) => ({ value, label: formatField(value) }))}
          value={fields[editedColumn.index]}
          onChange={assignField}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  badge: { marginTop: spacing.xs },
});
