import { summarizeNotifications } from './summary';

function buildChange(family_key, previousStatus, status) {
  return { player: { family_key, status: previousStatus }, status };
}

it('counts siblings as one family', () => {
  const changes = [
    buildChange('petit', 'expected', 'absent'),
    buildChange('petit', 'expected', 'absent'),
    buildChange('martin', 'expected', 'late'),
  ];

  expect(summarizeNotifications(changes).familyCount).toBe(2);
});

it('counts a family whose absent mark is corrected', () => {
  expect(summarizeNotifications([buildChange('petit', 'absent', 'present')]).familyCount).toBe(1);
});

it('ignores present and excused marks', () => {
  const changes = [buildChange('petit', 'expected', 'excused'), buildChange(null, 'expected', 'present')];

  expect(summarizeNotifications(changes)).toEqual({ familyCount: 0, unreachablePlayers: [] });
});
