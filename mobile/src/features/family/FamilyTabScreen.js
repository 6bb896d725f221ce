import { Fragment } from 'react';
import { Screen } from '../../components/Screen';
import { useIsNarrowScreen } from '../../components/useIsNarrowScreen';
import { useSelectedPlayer } from '../../services/accountStore';
import { BellButton } from '../notifications/BellButton';
import { NoLinkedPlayerState } from './NoLinkedPlayerState';
import { PlayerSwitcher } from './PlayerSwitcher';
import { usePhotoPrefetch } from './usePhotoPrefetch';

/**
 * The Screen of a family tab. It renders `children(player)` for the selected child, remounted on each
 * switch, or `empty` when the account has no linked child.
 */
export function FamilyTabScreen({
  isScrollable = false,
  empty = <NoLinkedPlayerState />,
  children,
  ...screenProps
}) {
  const player = useSelectedPlayer();
  const isNarrowScreen = useIsNarrowScreen();
  usePhotoPrefetch();

  const actions = (
    <>
      {player && <PlayerSwitcher player={player} isNameVisible={!isNarrowScreen} />}
      <BellButton />
    </>
  );

  return (
    <Screen
      isScrollable={isScrollable || !player}
      subtitle={isNarrowScreen && player?.first_name}
      actions={actions}
      {...screenProps}
    >
      {player ? <Fragment key={player.id}>{children(player)}</Fragment> : empty}
    </Screen>
  );
}
