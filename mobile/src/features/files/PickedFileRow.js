import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { spacing } from '../../theme';
import { FileRow } from './FileRow';

/** The row of a local file in a form. It opens the file, and has a button for `onRemove` if given. */
export function PickedFileRow({ file, isConfidential, onRemove }) {
  const { t } = useTranslation('files');
  const navigation = useNavigation();

  const removeButton = (
    <IconButton
      icon={X}
      label={t('removeFile', { name: file.file_name })}
      variant="plain"
      style={styles.remove}
      onPress={onRemove}
    />
  );
  return (
    <FileRow
      file={file}
      isConfidential={isConfidential}
      action={onRemove && removeButton}
      onPress={() => navigation.navigate('FileViewer', { file })}
    />
  );
}

const styles = StyleSheet.create({
  remove: { marginRight: -spacing.md },
});
