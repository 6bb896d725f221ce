import { useNavigation } from '@react-navigation/native';
import ClipboardX from 'lucide-react-native/icons/clipboard-x';
import FileHeart from 'lucide-react-native/icons/file-heart';
import FileText from 'lucide-react-native/icons/file-text';
import UserRoundX from 'lucide-react-native/icons/user-round-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { formatQuarterName } from '../quarters/formatters';
import { FigureTile } from './FigureTile';

export function FigureTiles({ overview, periodName }) {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  const { missing, expired, expiring } = overview.certificate_counts;
  const certificateCount = missing + expired + expiring;

  return (
    <View style={styles.tiles}>
      <FigureTile
        icon={UserRoundX}
        count={overview.repeatedly_absent_count}
        title={t('absences.title')}
        detail={t(`periods.${periodName}`)}
        onPress={() => navigation.navigate('RepeatedAbsences', { periodName })}
      />
      <FigureTile
        icon={ClipboardX}
        count={overview.unmarked_session_count}
        title={t('unmarked.title', { count: overview.unmarked_session_count })}
        detail={t(`periods.${periodName}`)}
        onPress={() => navigation.navigate('UnmarkedSessions', { periodName })}
      />
      <FigureTile
        icon={FileHeart}
        count={certificateCount}
        title={t('certificates.title', { count: certificateCount })}
        detail={t('certificates.detail', { count: certificateCount })}
        onPress={() => navigation.navigate('DueCertificates')}
      />
      <FigureTile
        icon={FileText}
        count={overview.due_review_count}
        title={t('reviews', { count: overview.due_review_count })}
        detail={formatQuarterName(overview.review_quarter)}
        onPress={() => navigation.navigate('ReviewWorklist')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
