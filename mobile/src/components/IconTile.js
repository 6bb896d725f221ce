import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../theme';

export function IconTile({ icon: Icon, tone = 'info', size = 40 }) {
  const { foreground, background } = useTheme().colors.tones[tone];

  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor: background }]}>
      <Icon size={20} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.tile },
});
