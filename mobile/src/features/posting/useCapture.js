import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useAdapters } from '../../adapters/AdaptersContext';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { showErrorToast } from '../../components/toast';
import { discardFile } from '../../services/uploadDrafts';
import { prepareCapture } from '../files/fileSources';
import { saveDraftPost } from './postQueue';

/**
 * Drives the Camera of `cameraRef`, stores its output as a draft post for `player` and `group`, and passes the
 * file to `onCapture`, which leaves the screen. `status` is `idle`, `recording` or `saving`.
 */
export function useCapture(cameraRef, { player, group, onCapture }) {
  const { filePicker, fileSystem } = useAdapters();
  const navigation = useNavigation();
  const [status, setStatus] = useState('idle');
  const bypassGuard = useDiscardGuard(status !== 'idle');
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  // A tapped notification can open another screen over the camera.
  useEffect(() => {
    if (status !== 'recording') return undefined;
    return navigation.addListener('blur', () => cameraRef.current?.stopRecording());
  }, [cameraRef, navigation, status]);

  async function saveCapture(assetPromise) {
    try {
      const asset = await assetPromise;
      setStatus('saving');
      const file = await saveDraftPost(player, await prepareCapture(filePicker, asset), group);
      if (isMountedRef.current) {
        bypassGuard(() => onCapture(file));
      } else {
        await discardFile(fileSystem, file);
      }
    } catch {
      setStatus('idle');
      if (isMountedRef.current) showErrorToast({ code: 'CAPTURE_FAILED' });
    }
  }

  function takePhoto() {
    setStatus('saving');
    saveCapture(cameraRef.current.takePhoto());
  }

  function startRecording() {
    setStatus('recording');
    saveCapture(cameraRef.current.recordVideo());
  }

  return { status, takePhoto, startRecording, stopRecording: () => cameraRef.current.stopRecording() };
}
