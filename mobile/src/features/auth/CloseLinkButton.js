import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useCloseLinkScreen } from './hooks';

/** Stands in for the back button when a link launched the app. */
export function CloseLinkButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const closeLinkScreen = useCloseLinkScreen();
  return navigation.canGoBack() ? null : <IconButton icon={X} label={t('close')} onPress={closeLinkScreen} />;
}
