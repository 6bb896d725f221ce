import { useNavigation } from '@react-navigation/native';
import Clapperboard from 'lucide-react-native/icons/clapperboard';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import Trophy from 'lucide-react-native/icons/trophy';
import { useTranslation } from 'react-i18next';
import { ShortcutGrid, ShortcutTile } from '../../components/ShortcutTile';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useAccount } from '../../services/accountStore';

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
  const navigation = useNavigation();
  const isNarrowScreen = useIsNarrowScreen();
  const isSpecialist = useAccount().role === 'specialist';
  const shortcuts = SHORTCUTS.filter((shortcut) => !(isSpecialist && shortcut.isHiddenFromSpecialists));

  return (
    <ShortcutGrid>
      {shortcuts.map(({ routeName, icon, labelKey }) => (
        <ShortcutTile
          key={routeName}
          icon={icon}
          label={t(labelKey)}
          isIconAbove={!isNarrowScreen}
          onPress={() => navigation.navigate(routeName, { playerId: player.id })}
        />
      ))}
    </ShortcutGrid>
  );
}
