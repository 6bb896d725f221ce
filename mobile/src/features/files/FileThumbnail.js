import { Image } from 'expo-image';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import Play from 'lucide-react-native/icons/play';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import { IconTile } from '../../components/IconTile';
import { RemoteImage } from '../../components/RemoteImage';
import { createThemedStyles, radii, useTheme } from '../../theme';

const APPEARANCES_BY_KIND = {
  image: { icon: ImageIcon, tone: 'success' },
  video: { icon: Video, tone: 'info' },
  audio: { icon: Mic, tone: 'warning' },
  pdf: { icon: FileText, tone: 'danger' },
};

/** The tile that leads the row of a local file or of the API's file. A confidential file shows no picture. */
export function FileThumbnail({ file, size = 40, isConfidential = false }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const localUri = file.kind === 'image' ? file.uri : file.poster?.uri;
  const imageStyle = { width: size, height: size, borderRadius: radii.tile };

  if (isConfidential) {
    return <IconTile icon={Lock} tone="neutral" size={size} />;
  }
  const iconTile = <IconTile {...APPEARANCES_BY_KIND[file.kind]} size={size} />;
  if (!localUri && !file.thumbnail_url) {
    return iconTile;
  }
  return (
    <View aria-hidden style={styles.container}>
      {localUri ? (
        <Image accessibilityLabel="" source={{ uri: localUri }} cachePolicy="none" style={imageStyle} />
      ) : (
        <RemoteImage file={file} placeholder={iconTile} style={imageStyle} />
      )}
      {file.kind === 'video' && (
        <View style={styles.playBadge}>
          <Play size={10} color={colors.onHero} fill={colors.onHero} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { alignItems: 'center', justifyContent: 'center' },
  playBadge: { position: 'absolute', padding: 6, borderRadius: radii.pill, backgroundColor: colors.scrim },
}));
