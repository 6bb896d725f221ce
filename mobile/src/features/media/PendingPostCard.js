import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useAudience } from '../../services/accountStore';
import { spacing } from '../../theme';
import { PendingUploadRow } from '../files/PendingUploadRow';
import { LocalPicture } from './LocalPicture';
import { LocalVoiceNote } from './LocalVoiceNote';

/** Stands in the feed for a draft, or for a post that is being sent or could not be. */
export function PendingPostCard({ upload }) {
  const { t } = useTranslation('media');
  const navigation = useNavigation();
  const isStaff = useAudience() === 'staff';
  const { fields, player } = upload.payload;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PendingUploadRow
          upload={upload}
          title={t(`pending.${fields.kind}`, { name: player.first_name })}
          onOpenForm={isStaff ? () => navigation.navigate('UnsentPost', { upload }) : undefined}
        />
      </View>
      {fields.kind === 'voice' ? (
        <View style={[styles.voiceNote, !fields.caption && styles.lastRow]}>
          <LocalVoiceNote id={upload.id} file={upload.file} />
        </View>
      ) : (
        <LocalPicture file={upload.file} />
      )}
      {Boolean(fields.caption) && (
        <Text selectable style={styles.caption}>
          {fields.caption}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  header: { paddingHorizontal: spacing.lg },
  voiceNote: { paddingHorizontal: spacing.lg },
  lastRow: { paddingBottom: spacing.lg },
  caption: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
