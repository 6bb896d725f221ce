import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { i18n } from '../../i18n';
import { useAccount } from '../../services/accountStore';

/** "Family", "Osteopath", or "Section head · Ligue de Bretagne" outside the organisation of `account`. */
export function formatReaderRole(reader, account) {
  if (reader.is_guardian) {
    return i18n.t('roles.family');
  }
  const role = reader.role_label ?? i18n.t(`roles.${reader.role}`);
  return reader.org_id === account.org_id ? role : `${role} · ${reader.organisation_name}`;
}

export function ReaderRow({ reader, ...rowProps }) {
  const { t } = useTranslation('medical');
  const account = useAccount();
  const name = reader.display_name;
  // An eligible reader who was just picked has no has_access field.
  const hasLostAccess = reader.has_access === false;

  function formatDetails() {
    if (hasLostAccess) return t('readers.noAccess');
    return reader.is_uploader ? t('readers.uploader') : formatReaderRole(reader, account);
  }

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={reader.id === account.id ? t('groups:ownName', { name }) : name}
      {...rowProps}
    >
      <Text variant="caption" tone={hasLostAccess ? 'warning' : 'secondary'}>
        {formatDetails()}
      </Text>
    </ListRow>
  );
}
