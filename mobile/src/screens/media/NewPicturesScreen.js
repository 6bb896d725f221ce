import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { PicturesField } from '../../features/posting/PicturesField';
import { PostFormScreen } from '../../features/posting/PostFormScreen';
import { spacing } from '../../theme';

/** Posts the local `files` that came from the camera or the library. */
export function NewPicturesScreen({ navigation, route }) {
  const { t } = useTranslation('posting');
  const { player, group, files } = route.params;
  const [{ kind, isOnlyCopy: isFromCamera }] = files;

  return (
    <PostFormScreen player={player} group={group} initialKind={kind}>
      <PicturesField name="files" pickedFiles={files} />
      {isFromCamera && (
        <Button
          variant="link"
          icon={RotateCcw}
          label={t('camera.retake')}
          style={styles.retakeButton}
          onPress={() => navigation.replace('Capture', { player, group, kind })}
        />
      )}
    </PostFormScreen>
  );
}

const styles = StyleSheet.create({
  retakeButton: { alignSelf: 'center', marginVertical: -spacing.md },
});
