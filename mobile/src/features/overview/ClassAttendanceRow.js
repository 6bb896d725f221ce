import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';
import { formatRate } from '../../utils/numbers';
import { formatClassSlot, formatClassTitle } from './formatters';

export function ClassAttendanceRow({ classFigures, periodName }) {
  const navigation = useNavigation();

  return (
    <ListRow
      title={formatClassTitle(classFigures)}
      subtitle={formatClassSlot(classFigures)}
      trailing={
        <Text variant="heading" style={styles.rate}>
          {formatRate(classFigures.attendance_rate)}
        </Text>
      }
      onPress={() => navigation.navigate('PlayerAttendance', { periodName, classId: classFigures.id })}
    >
      <View aria-hidden style={styles.bar}>
        <ProgressBar value={classFigures.attendance_rate} max={100} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  // As wide as "100 %", so that the bars of all rows have the same scale.
  rate: { minWidth: 58, textAlign: 'right' },
  bar: { marginVertical: spacing.xs },
});
