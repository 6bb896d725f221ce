import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { listAudiences, useAccount } from '../../services/accountStore';
import { createThemedStyles, radii, sizes, spacing, useTheme } from '../../theme';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { PlayerSwitcherSheet } from './PlayerSwitcherSheet';

const MIN_NAME_WIDTH = 72;
// The title, the bell, the margins and the rest of the pill.
const OTHER_HEADER_WIDTH = 320;

/** Shows the selected `player`. With several children or staff tabs, it is a button that opens the choice. */
export function PlayerSwitcher({ player, isNameVisible }) {
  const { t } = useTranslation('family');
  const styles = useStyles();
  const { colors } = useTheme();
  const account = useAccount();
  const { players } = account;
  const maxWidth = Math.max(useWindowDimensions().width - OTHER_HEADER_WIDTH, MIN_NAME_WIDTH);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const avatar = <PlayerAvatar player={player} size={32} />;
  const name = isNameVisible && (
    <Text variant="label" numberOfLines={1} style={[styles.name, { maxWidth }]}>
      {player.first_name}
    </Text>
  );

  if (players.length === 1 && listAudiences(account).length === 1) {
    return (
      <View style={styles.pill}>
        {avatar}
        {name}
      </View>
    );
  }
  return (
    <>
      <Touchable
        aria-label={t(players.length > 1 ? 'switcher.label' : 'switcher.audienceLabel', {
          name: player.first_name,
        })}
        style={styles.pill}
        onPress={() => setIsSheetOpen(true)}
      >
        {avatar}
        {name}
        <View style={styles.chevron}>
          <ChevronDown size={18} color={colors.text} />
        </View>
      </Touchable>
      <PlayerSwitcherSheet
        isOpen={isSheetOpen}
        account={account}
        selectedPlayerId={player.id}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingHorizontal: 5,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  name: { marginLeft: 6, marginRight: spacing.sm },
  chevron: { marginLeft: -2, marginRight: spacing.xs },
}));
