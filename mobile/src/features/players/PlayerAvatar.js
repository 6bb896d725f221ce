import { Avatar } from '../../components/Avatar';
import { RemoteImage } from '../../components/RemoteImage';
import { radii } from '../../theme';
import { formatFullName } from '../../utils/names';

/** `player` is any record with `first_name`, `last_name` and `photo_key`, such as a roster row. */
export function PlayerAvatar({ player, size = 40 }) {
  const initials = <Avatar name={formatFullName(player)} size={size} />;

  if (!player.photo_key) {
    return initials;
  }
  return (
    <RemoteImage
      file={{ key: player.photo_key }}
      placeholder={initials}
      style={{ width: size, height: size, borderRadius: radii.pill }}
    />
  );
}
