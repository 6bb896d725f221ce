import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

export function AddTournamentButton() {
  const { t } = useTranslation('tournaments');
  const navigation = useNavigation();
  return (
    <Button icon={Plus} label={t('create.title')} onPress={() => navigation.navigate('NewTournament')} />
  );
}
