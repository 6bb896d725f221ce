import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { usePostAudiences } from './hooks';

export function FilmButton({ player, group, style }) {
  const { t } = useTranslation('posting');
  const navigation = useNavigation();
  // Fetched ahead, so that the groups can still be chosen if the network is lost on court.
  usePostAudiences(player);

  return (
    <Button
      icon={Video}
      label={t('film')}
      style={style}
      onPress={() => navigation.navigate('Capture', { player, group })}
    />
  );
}
