import { Avatar } from '../../components/Avatar';
import { formatFullName } from '../../utils/names';

/** `player` is any record with `first_name` and `last_name`, such as a roster row. */
export function PlayerAvatar({ player, size }) {
  return <Avatar name={formatFullName(player)} size={size} />;
}
