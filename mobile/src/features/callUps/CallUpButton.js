import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** Opens the call-up form, filled in with `tournament` and `player` if given. */
export function CallUpButton({ tournament, player, ...buttonProps }) {
  const { t } = useTranslation('callUps');
  const navigation = useNavigation();

  if (player?.archived_at) return null;
  return (
    <Button
      icon={Send}
      label={player ? t('issue.playerAction', { name: player.first_name }) : t('issue.action')}
      onPress={() => navigation.navigate('NewCallUps', { tournament, player })}
      {...buttonProps}
    />
  );
}
