import { showErrorToast } from '../../components/toast';
import { stopPlayback } from './playback';
import { VoiceNote } from './VoiceNote';

/** A voice note that is still on the phone. `file` is a local file with its `waveform`. */
export function LocalVoiceNote({ id, file }) {
  function handleLoadError() {
    stopPlayback(id);
    showErrorToast({ code: 'UNKNOWN' });
  }

  return (
    <VoiceNote
      key={id}
      id={id}
      url={file.uri}
      durationMs={file.duration_ms}
      waveform={file.waveform}
      onLoadError={handleLoadError}
    />
  );
}
