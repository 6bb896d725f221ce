import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Mic from 'lucide-react-native/icons/mic';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { radii, sizes, spacing } from '../../theme';
import { ConsentBanner } from './ConsentBanner';
import { FilmButton } from './FilmButton';
import { LibrarySheet } from './LibrarySheet';

/** The footer of a player's feed, for those who post to it. With `group`, posts go to that group. */
export function PostingBar({ player, group }) {
  const { t } = useTranslation('posting');
  const navigation = useNavigation();
  const [isLibraryOpen, setIsLibraryOpen] = useState(false);
  const openRecorder = () => navigation.navigate('NewVoiceNote', { player, group });

  if (player.media_consent === 'refused') {
    return (
      <>
        <ConsentBanner player={player} />
        <Button icon={Mic} label={t('recordVoiceNote')} onPress={openRecorder} />
      </>
    );
  }
  return (
    <View style={styles.row}>
      <IconButton
        icon={Images}
        label={t('files:sources.library.title')}
        variant="link"
        style={styles.iconButton}
        onPress={() => setIsLibraryOpen(true)}
      />
      <IconButton
        icon={Mic}
        label={t('recordVoiceNote')}
        variant="link"
        style={styles.iconButton}
        onPress={openRecorder}
      />
      <FilmButton player={player} group={group} style={styles.filmButton} />
      <LibrarySheet
        isOpen={isLibraryOpen}
        player={player}
        onPick={(files) => navigation.navigate('NewPictures', { player, group, files })}
        onClose={() => setIsLibraryOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  iconButton: { width: 60, height: sizes.control, borderRadius: radii.control },
  filmButton: { flex: 1 },
});
