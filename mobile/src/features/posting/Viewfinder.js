import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/AdaptersContext';
import { KeepAwake } from '../../components/KeepAwake';
import { ColorSchemeContext, createThemedStyles } from '../../theme';
import { usePermission } from '../files/usePermission';
import { useCapture } from './useCapture';
import { ViewfinderControls } from './ViewfinderControls';
import { ViewfinderHeader } from './ViewfinderHeader';

/** The full-screen camera. Without the microphone's permission, it films without sound. */
export function Viewfinder({ player, group, initialKind, onCapture, onOpenLibrary, onError }) {
  const styles = useStyles();
  const { Camera } = useAdapters();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const cameraRef = useRef(null);
  const [kind, setKind] = useState(initialKind);
  const [facing, setFacing] = useState('back');
  const [isReady, setIsReady] = useState(false);
  const microphoneStatus = usePermission('microphone');
  const capture = useCapture(cameraRef, { player, group, onCapture });
  const isIdle = capture.status === 'idle';
  const isLandscape = width > height;

  return (
    <ColorSchemeContext value="dark">
      <View style={[styles.screen, isLandscape && styles.landscape]}>
        {isFocused && <StatusBar style="light" />}
        {!isIdle && <KeepAwake />}
        {microphoneStatus !== 'pending' && (isFocused || !isIdle) && (
          <Camera
            ref={cameraRef}
            kind={kind}
            facing={facing}
            isMuted={microphoneStatus === 'denied'}
            onReady={() => setIsReady(true)}
            onError={onError}
          />
        )}
        <View style={[styles.frame, { paddingTop: insets.top, paddingLeft: insets.left }]}>
          <ViewfinderHeader
            player={player}
            isRecording={capture.status === 'recording'}
            isMuted={kind === 'video' && microphoneStatus === 'denied'}
          />
        </View>
        <View
          style={[
            styles.panel,
            isIdle && styles.idlePanel,
            { paddingBottom: insets.bottom, paddingRight: insets.right },
          ]}
        >
          <ViewfinderControls
            capture={capture}
            kind={kind}
            isReady={isReady}
            isLandscape={isLandscape}
            onKindChange={setKind}
            onFlip={() => setFacing(facing === 'back' ? 'front' : 'back')}
            onOpenLibrary={onOpenLibrary}
          />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.backdrop },
  landscape: { flexDirection: 'row' },
  frame: { flex: 1 },
  panel: { justifyContent: 'center' },
  idlePanel: { backgroundColor: colors.scrim },
}));
