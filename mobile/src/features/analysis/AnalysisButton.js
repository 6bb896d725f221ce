import { useNavigation } from '@react-navigation/native';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import StepForward from 'lucide-react-native/icons/step-forward';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme';
import { useCanAnnotate } from './useCanAnnotate';

/** The badge of a video's card that counts its annotations and opens its analysis. */
export function AnalysisButton({ post, style }) {
  const { t } = useTranslation('analysis');
  const navigation = useNavigation();
  const canAnnotate = useCanAnnotate(post);

  return (
    <Touchable
      style={[styles.button, style]}
      onPress={() => navigation.navigate('Analysis', { postId: post.id })}
    >
      {post.annotation_count > 0 ? (
        <Badge tone="accent" icon={PencilLine} label={t('count', { count: post.annotation_count })} />
      ) : (
        <Badge
          tone="info"
          icon={canAnnotate ? PencilLine : StepForward}
          label={t(canAnnotate ? 'analyse' : 'frameByFrame')}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', padding: spacing.md },
});
