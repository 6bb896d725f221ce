import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useAccount } from '../../services/accountStore';
import { spacing, useTheme } from '../../theme';

/** Each route takes the parameter `playerId`. */
const SHORTCUTS = [
  { routeName: 'Progress', icon: TrendingUp, labelKey: 'tabs:progress' },
  { routeName: 'PlayerMedia', icon: Clapperboard, labelKey: 'media:title' },
  { routeName: 'Tournaments', icon: Trophy, labelKey: 'tournaments:title', isHiddenFromSpecialists: true },
  { routeName: 'Training', icon: Dumbbell, labelKey: 'training:title' },
];

/** The tiles that open the parts of a player's record. A narrow screen has two per line. */
export function PlayerShortcuts({ player }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const isSpecialist = useAccount().role === 'specialist';
  const shortcuts = SHORTCUTS.filter((shortcut) => !(isSpecialist && shortcut.isHiddenFromSpecialists));

  return (
    <View style={styles.row}>
      {shortcuts.map(({ routeName, icon: Icon, labelKey }) => (
        <Card
          key={routeName}
          style={[styles.tile, isNarrowScreen && styles.halfTile]}
          onPress={() => navigation.navigate(routeName, { playerId: player.id })}
        >
          <Icon size={20} color={colors.link} />
          <Text variant="badge" numberOfLines={1} adjustsFontSizeToFit>
            {t(labelKey)}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 0,
    paddingVertical: 10,
  },
  halfTile: { flexBasis: '40%' },
});
