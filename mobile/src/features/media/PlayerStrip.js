import { useNavigation } from '@react-navigation/native';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles, radii, spacing, useTheme } from '../../theme';
import { formatFullName } from '../../utils/names';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { usePlayerSearch } from '../players/usePlayerSearch';
import { usePosts } from './hooks';

const MAX_PLAYER_COUNT = 15;
const AVATAR_SIZE = 56;

/** Lists the players of the account's latest posts, then the others whose feed it reads. */
function useSuggestedPlayers() {
  const posts = usePosts({ is_own: true }).data ?? [];
  const players = usePlayerSearch().data ?? [];
  const candidates = [
    ...posts.map((post) => post.player),
    ...players.filter((player) => player.has_full_record),
  ];
  const playersById = new Map(candidates.map((player) => [player.id, player]));
  return [...playersById.values()].slice(0, MAX_PLAYER_COUNT);
}

/** The staff's player switcher: a row of portraits that open a feed, after a button for the whole list. */
export function PlayerStrip() {
  const { t } = useTranslation('media');
  const styles = useStyles();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const players = useSuggestedPlayers();

  if (players.length === 0) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      <Touchable
        aria-label={t('choosePlayer')}
        style={styles.item}
        onPress={() => navigation.navigate('MediaPlayers')}
      >
        <View style={styles.searchIcon}>
          <Search size={22} color={colors.link} />
        </View>
        <Text variant="badge" tone="link" numberOfLines={1}>
          {t('findPlayer')}
        </Text>
      </Touchable>
      {players.map((player) => (
        <Touchable
          key={player.id}
          aria-label={formatFullName(player)}
          style={styles.item}
          onPress={() => navigation.navigate('PlayerMedia', { playerId: player.id })}
        >
          <PlayerAvatar player={player} size={AVATAR_SIZE} />
          <Text variant="badge" numberOfLines={1}>
            {player.first_name}
          </Text>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
  item: {
    alignItems: 'center',
    gap: spacing.xs,
    minWidth: AVATAR_SIZE + spacing.sm,
    maxWidth: AVATAR_SIZE + spacing.xxl,
  },
  searchIcon: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.tint,
  },
}));
