import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../theme';

export function IconTile({ icon: Icon, tone = 'info' }) {
  const { foreground, background } = useTheme().colors.tones[tone];

  return (
    <View style={[styles.tile, { backgroundColor: background }]}>
      <Icon size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', width: 40, height: 40, borderRadius: radii.tile },
});
