import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { IconLabel } from '../../components/IconLabel';
import { ListRow } from '../../components/ListRow';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { spacing } from '../../theme';
import { formatShortDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { formatEmail } from '../accounts/formatters';

/** Shows the address beside the children that it opens, as a last check before sending. */
export function RecipientRow({ account }) {
  const { t } = useTranslation('invitations');
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const access = account.players.map(formatFullName).join(', ') || t(`common:roles.${account.role}`);
  const sentOn = account.invited_at && t('sentOn', { date: formatShortDate(account.invited_at) });

  return (
    <ListRow
      // A narrow screen keeps its width for the address.
      leading={!isNarrowScreen && <Avatar name={account.display_name} />}
      title={account.display_name}
      subtitle={formatEmail(account.email)}
      onPress={() => navigation.navigate('AccountAdmin', { accountId: account.id })}
    >
      <View style={styles.facts}>
        <IconLabel icon={UsersRound} label={access} />
        {sentOn && <IconLabel icon={Send} label={sentOn} />}
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  facts: { gap: spacing.xs / 2, marginTop: spacing.xs },
});
