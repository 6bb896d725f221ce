import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RemoteImage } from '../../components/RemoteImage';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../utils/dates';
import { formatFullName } from '../../utils/names';
import { getFeedAspectRatio } from './aspectRatio';

export function PostPhoto({ post: { file, player, created_at } }) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();

  function openViewer() {
    navigation.navigate('FileViewer', {
      file,
      title: formatFullName(player),
      subtitle: formatDate(created_at),
    });
  }

  return (
    <Touchable aria-label={t('openPhoto')} onPress={openViewer}>
      <RemoteImage file={file} style={{ aspectRatio: getFeedAspectRatio(file) }} />
    </Touchable>
  );
}
