import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { LocalPicture } from '../../features/media/LocalPicture';
import { LocalVoiceNote } from '../../features/media/LocalVoiceNote';
import { usePostAudiences } from '../../features/posting/hooks';
import { GENERAL_AUDIENCE } from '../../features/posting/PostAudienceField';
import { PostFormScreen } from '../../features/posting/PostFormScreen';
import { getQueuedFile } from '../../services/uploadDrafts';
import { radii } from '../../theme';

// Without its group, a post has no audience until the user chooses one: the general audience is wider.
function getSavedAudience(groupId, availableGroups) {
  if (!groupId) {
    return GENERAL_AUDIENCE;
  }
  return availableGroups.some(({ id }) => id === groupId) ? groupId : '';
}

/** Reopens the form of `upload`, a draft or a post that the server refused. */
export function UnsentPostScreen({ route }) {
  const { upload } = route.params;
  const { player, fields } = upload.payload;
  const file = getQueuedFile(upload);
  const audience = getSavedAudience(fields.group_id, usePostAudiences(player).groups);

  return (
    <PostFormScreen player={player} savedValues={{ files: [file], caption: fields.caption ?? '', audience }}>
      {fields.kind === 'voice' ? (
        <Card>
          <LocalVoiceNote id={file.uri} file={file} />
        </Card>
      ) : (
        <LocalPicture file={file} aspectRatio={3 / 2} contentFit="contain" style={styles.preview} />
      )}
    </PostFormScreen>
  );
}

const styles = StyleSheet.create({
  preview: { borderRadius: radii.card },
});
