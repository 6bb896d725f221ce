import UserPlus from 'lucide-react-native/icons/user-plus';
import UsersRound from 'lucide-react-native/icons/users-round';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { Field } from '../../components/form/Field';
import { IconButton } from '../../components/IconButton';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { SelectSheet } from '../../components/SelectSheet';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { useEligibleReaders } from './hooks';
import { formatReaderRole, ReaderRow } from './ReaderRow';

/** Holds the readers other than the signed-in uploader, who is always shown and cannot be removed. */
export function ReadersField({ name, playerId }) {
  const { t } = useTranslation('medical');
  const account = useAccount();
  const { field, fieldState } = useController({ name });
  const [isOpen, setIsOpen] = useState(false);
  const [search, setSearch] = useState('');
  const eligibleReadersQuery = useEligibleReaders(playerId, search, { enabled: isOpen });

  function renderRemoveButton(reader) {
    return (
      <IconButton
        icon={X}
        label={t('readers.remove', { name: reader.display_name })}
        variant="plain"
        style={styles.remove}
        onPress={() => field.onChange(field.value.filter(({ id }) => id !== reader.id))}
      />
    );
  }

  return (
    <Field
      field={field}
      label={t('readers.title')}
      hint={t('readers.hint')}
      errorMessage={fieldState.error?.message}
    >
      <ListGroup>
        <ReaderRow reader={{ ...account, is_uploader: true }} />
        {field.value.map((reader) => (
          <ReaderRow key={reader.id} reader={reader} action={renderRemoveButton(reader)} />
        ))}
        <ListRow
          leading={<IconTile icon={UserPlus} />}
          title={t('readers.add')}
          titleTone="link"
          onPress={() => setIsOpen(true)}
        />
      </ListGroup>
      <SelectSheet
        isMultiple
        isOpen={isOpen}
        title={t('readers.title')}
        query={eligibleReadersQuery}
        value={field.value}
        getLabel={(reader) => reader.display_name}
        getDescription={(reader) => formatReaderRole(reader, account)}
        empty={
          <EmptyState icon={UsersRound} title={t('readers.emptyTitle')} message={t('readers.emptyMessage')} />
        }
        onSearch={setSearch}
        onChange={field.onChange}
        onClose={() => setIsOpen(false)}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -spacing.md },
});
