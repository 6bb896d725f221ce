import UsersRound from 'lucide-react-native/icons/users-round';
import { View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { createThemedStyles, radii, sizes, useTheme } from '../../theme';
import { PlayerAvatar } from '../players/PlayerAvatar';
import { formatThreadTitle } from './formatters';

export function ThreadAvatar({ thread }) {
  const styles = useStyles();
  const { colors } = useTheme();

  if (thread.audience === 'family' && !thread.group_id) {
    return <Avatar name={formatThreadTitle(thread)} size={sizes.touchTarget} />;
  }
  return (
    <View>
      <PlayerAvatar player={thread.player} size={sizes.touchTarget} />
      {thread.group_id && (
        <View style={styles.groupMark}>
          <UsersRound size={11} color={colors.onPrimary} strokeWidth={2.5} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  groupMark: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    alignItems: 'center',
    justifyContent: 'center',
    width: 22,
    height: 22,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
