import { useNavigation } from '@react-navigation/native';
import { addQuarters, getQuarter } from '@tamis/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import Upload from 'lucide-react-native/icons/upload';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useAccount } from '../../services/accountStore';
import { spacing } from '../../theme';
import { getTodayDate } from '../../utils/dates';
import { useAssessments } from '../assessments/hooks';
import { QuarterButton } from '../quarters/QuarterButton';
import { findOwnReview, useReviews } from './hooks';

const QUARTER_OFFSETS = [0, -1, -2, -3];

export function ReviewActions({ player: { id: playerId } }) {
  const { t } = useTranslation('reviews');
  const navigation = useNavigation();
  const account = useAccount();
  const reviews = useReviews(playerId).data;
  const { assessmentsByQuarter } = useAssessments(playerId);
  const currentQuarter = getQuarter(getTodayDate());
  const quarters = QUARTER_OFFSETS.map((offset) => addQuarters(currentQuarter, offset));

  function describeQuarter(quarter) {
    if (findOwnReview(account, reviews, quarter)) return t('statuses.published');
    if (assessmentsByQuarter.has(quarter)) return t('statuses.draft');
    return quarter === currentQuarter ? t('quarters:current') : undefined;
  }

  const buttonProps = { quarters, getDescription: describeQuarter, style: styles.button };
  return (
    <View style={styles.row}>
      <QuarterButton
        variant="secondary"
        icon={Upload}
        title={t('upload.title')}
        label={t('upload.shortAction')}
        onSelect={(quarter) => navigation.navigate('UploadReview', { playerId, quarter })}
        {...buttonProps}
      />
      <QuarterButton
        icon={Pencil}
        title={t('write.title')}
        label={t('write.shortAction')}
        onSelect={(quarter) => navigation.navigate('Assessment', { playerId, quarter })}
        {...buttonProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
