import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { IconLabel } from '../../components/IconLabel';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { sizes, spacing } from '../../theme';
import { PostHeader } from './PostHeader';
import { PostPhoto } from './PostPhoto';
import { PostVideo } from './PostVideo';
import { PostVoice } from './PostVoice';

const CONTENTS_BY_KIND = { photo: PostPhoto, video: PostVideo, voice: PostVoice };
const SUMMARY_LINE_COUNT = 4;

/** With `onOpen`, the card is a summary that leads to the whole caption and the comments. */
export function PostCard({ post, isPlayerShown = false, onOpen, onDeleted }) {
  const Content = CONTENTS_BY_KIND[post.kind];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <PostHeader post={post} isPlayerShown={isPlayerShown} onDeleted={onDeleted} />
      </View>
      <Content post={post} />
      {onOpen ? <PostSummary post={post} onPress={onOpen} /> : <PostCaption post={post} />}
    </Card>
  );
}

function PostSummary({ post: { caption, comment_count }, onPress }) {
  const { t } = useTranslation('comments');

  return (
    <Touchable style={styles.footer} onPress={onPress}>
      {Boolean(caption) && <Text numberOfLines={SUMMARY_LINE_COUNT}>{caption}</Text>}
      <IconLabel
        icon={MessageCircle}
        label={comment_count > 0 ? t('count', { count: comment_count }) : t('add')}
      />
    </Touchable>
  );
}

function PostCaption({ post: { caption, kind } }) {
  if (!caption) {
    return kind === 'voice' && <View style={styles.spacer} />;
  }
  return (
    <View style={styles.footer}>
      <Text selectable>{caption}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: 'hidden' },
  header: { paddingHorizontal: spacing.lg },
  footer: {
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  spacer: { height: spacing.lg },
});
