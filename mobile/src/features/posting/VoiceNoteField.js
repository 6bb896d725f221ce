import { MAX_FILE_DURATION_S } from '@tamis/domain';
import Mic from 'lucide-react-native/icons/mic';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/AdaptersContext';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { KeepAwake } from '../../components/KeepAwake';
import { Text } from '../../components/Text';
import { discardFile } from '../../services/uploadDrafts';
import { spacing, useTheme } from '../../theme';
import { formatPlaybackTime } from '../../utils/files';
import { useLocalFileCleanup } from '../files/hooks';
import { LocalVoiceNote } from '../media/LocalVoiceNote';
import { getBarCount, Waveform } from '../media/Waveform';
import { saveDraftPost } from './postQueue';
import { RecordButton } from './RecordButton';
import { useVoiceRecorder } from './useVoiceRecorder';

const METER_HEIGHT = 44;
const TONES_BY_OUTCOME = {
  limitReached: 'info',
  interrupted: 'warning',
  tooShort: 'warning',
  failed: 'danger',
};

/**
 * Records a voice note as a draft post for `player` and `group`, and plays it back. The field `name` holds an
 * array of at most one local file.
 */
export function VoiceNoteField({ name, player, group }) {
  const { t } = useTranslation('posting');
  const { dialogs, fileSystem } = useAdapters();
  const {
    field,
    formState: { isDirty },
  } = useController({ name });
  const [file] = field.value;
  const recorder = useVoiceRecorder(async (recordedFile) =>
    field.onChange([await saveDraftPost(player, recordedFile, group)]),
  );
  const outcomeTone = TONES_BY_OUTCOME[recorder.outcome];
  useLocalFileCleanup(field.value);
  // FormScreen's own discard guard already covers a dirty form.
  useDiscardGuard(recorder.status !== 'idle' && !isDirty);

  async function recordAgain() {
    const isConfirmed = await dialogs.confirm({
      title: t('voice.recordAgainTitle'),
      message: t('voice.recordAgainMessage'),
      confirmLabel: t('voice.recordAgain'),
      isDestructive: true,
    });
    if (isConfirmed) {
      field.onChange([]);
      await Promise.all([discardFile(fileSystem, file), recorder.startRecording()]);
    }
  }

  return (
    <>
      {file ? (
        <Card style={styles.playback}>
          <LocalVoiceNote id={file.uri} file={file} />
          <Button variant="link" icon={RotateCcw} label={t('voice.recordAgain')} onPress={recordAgain} />
        </Card>
      ) : (
        <RecorderCard recorder={recorder} />
      )}
      {outcomeTone && <Banner tone={outcomeTone} message={t(`voice.outcomes.${recorder.outcome}`)} />}
    </>
  );
}

function RecorderCard({ recorder: { status, durationMs, levels, startRecording, stopRecording } }) {
  const { t } = useTranslation('posting');
  const isRecording = status === 'recording';
  const label = t(isRecording ? 'voice.stop' : 'voice.start');

  return (
    <Card style={styles.recorder}>
      {isRecording && <KeepAwake />}
      <View>
        <Text role="timer" variant="display" isTabular isCentered>
          {formatPlaybackTime(durationMs)}
        </Text>
        <Text variant="caption" tone="secondary" isCentered>
          {t('maxDuration', { count: MAX_FILE_DURATION_S.audio / 60 })}
        </Text>
      </View>
      <LevelMeter levels={levels} isActive={isRecording} />
      <RecordButton
        icon={Mic}
        label={label}
        shape={isRecording ? 'stop' : 'record'}
        isBusy={status === 'busy'}
        onPress={isRecording ? stopRecording : startRecording}
      />
    </Card>
  );
}

/** The latest levels, which scroll in from the right. */
function LevelMeter({ levels, isActive }) {
  const { colors } = useTheme();
  const [barCount, setBarCount] = useState(0);
  const barLevels = Array.from(
    { length: barCount },
    (_, index) => levels[levels.length - barCount + index] ?? 0,
  );

  return (
    <View
      aria-hidden
      style={styles.meter}
      onLayout={(event) => setBarCount(getBarCount(event.nativeEvent.layout.width))}
    >
      <Waveform
        levels={barLevels}
        activeBarCount={isActive ? barCount : 0}
        color={colors.danger}
        height={METER_HEIGHT}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  playback: { gap: spacing.xs, paddingBottom: spacing.xs },
  recorder: { alignItems: 'center', gap: spacing.md },
  meter: { alignSelf: 'stretch' },
});
