import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { spacing } from '../../theme';

export function ResultsActions({ player }) {
  const { t } = useTranslation('progress');
  const navigation = useNavigation();

  return (
    <View style={styles.row}>
      <Button
        variant="secondary"
        icon={Plus}
        label={t('actions.ranking')}
        aria-label={t('rankings:add')}
        style={styles.button}
        onPress={() => navigation.navigate('NewRanking', { playerId: player.id })}
      />
      <Button
        icon={Plus}
        label={t('actions.result')}
        aria-label={t('results:add')}
        style={styles.button}
        onPress={() => navigation.navigate('NewResult', { playerId: player.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, paddingHorizontal: spacing.md },
});
