import { waitFor } from '@testing-library/react-native';
import { mockData } from '../../../test/apiMock';
import { buildAccount, buildPlayer } from '../../../test/records';
import { renderQueryHook } from '../../../test/renderQueryHook';
import { useAccountStore } from '../../services/accountStore';
import { usePlayerPermissions } from './usePlayerPermissions';

function renderAsParentCoach(preferredAudience) {
  const player = buildPlayer({ relations: ['guardian', 'coach'] });
  mockData(`GET /players/${player.id}`, player);
  useAccountStore.setState({
    account: buildAccount({ role: 'coach', players: [player] }),
    preferredAudience,
  });
  return renderQueryHook(() => usePlayerPermissions(player.id));
}

it('treats a coach of their own child as a coach in the staff tabs', async () => {
  const { result } = await renderAsParentCoach('staff');

  await waitFor(() =>
    expect(result.current).toMatchObject({ isCoach: true, isGuardian: false, canCreate: true }),
  );
});

it('treats a coach of their own child as a guardian in the family tabs', async () => {
  const { result } = await renderAsParentCoach('family');

  expect(result.current).toMatchObject({ isCoach: false, isGuardian: true, canCreate: false });
});
