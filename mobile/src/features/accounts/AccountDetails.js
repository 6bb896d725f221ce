import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Mail from 'lucide-react-native/icons/mail';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { IconTile } from '../../components/IconTile';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Text } from '../../components/Text';
import { formatEmail } from './formatters';

/** Each row opens the form that changes it. */
export function AccountDetails({ account, isOwnAccount }) {
  const { t } = useTranslation('accounts');
  const navigation = useNavigation();
  const params = { accountId: account.id };
  const needsConfirmation = account.activated_at !== null && !account.is_email_confirmed;

  return (
    <ListGroup>
      <ListRow
        leading={<IconTile icon={Mail} />}
        title={t('fields.email')}
        subtitle={formatEmail(account.email)}
        onPress={() => navigation.navigate('CorrectEmail', params)}
      >
        {needsConfirmation && (
          <Text variant="captionStrong" tone="warning">
            {t('emailUnconfirmed')}
          </Text>
        )}
      </ListRow>
      <ListRow
        leading={<IconTile icon={ShieldCheck} />}
        title={t('fields.role')}
        subtitle={t(`common:roles.${account.role}`)}
        onPress={() => navigation.navigate('EditAccount', params)}
      />
      <ListRow
        leading={<IconTile icon={Languages} />}
        title={t('fields.locale')}
        subtitle={t('me:languageName', { lng: account.locale })}
        onPress={() =>
          isOwnAccount ? navigation.navigate('Account') : navigation.navigate('EditAccount', params)
        }
      />
    </ListGroup>
  );
}
