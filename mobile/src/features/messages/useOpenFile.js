import { useNavigation } from '@react-navigation/native';
import { formatFileTitle, formatSenderName, formatSendingTime } from './formatters';

/** Returns a function that shows the file of `message` in the viewer. */
export function useOpenFile(message, isOwn) {
  const navigation = useNavigation();

  return function openFile() {
    const { file } = message;
    const subtitle = `${formatSenderName(message, isOwn)} · ${formatSendingTime(message)}`;
    navigation.navigate('FileViewer', { file, title: formatFileTitle(file), subtitle });
  };
}
