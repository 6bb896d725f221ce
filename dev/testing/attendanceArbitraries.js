import { ATTENDANCE_STATUSES, FAMILY_STATUSES } from '@tamis/domain';
import fc from 'fast-check';

// Few distinct times and versions, so that ties are frequent.
function createUpdateArbitrary(source, statuses) {
  return fc.record({
    id: fc.noBias(fc.uuid({ version: 4 })),
    source: fc.constant(source),
    status: fc.constantFrom(...statuses),
    updated_at: fc.constantFrom('2025-03-12T13:00:00Z', '2025-03-12T13:05:00Z', '2025-03-12T13:10:00Z'),
    client_version: fc.integer({ min: 1, max: 2 }),
  });
}

/** Generates the `updates` of one attendance row, and `arrivals`: the same ones, shuffled and partly repeated. */
export const deliveryArbitrary = fc
  .uniqueArray(
    fc.oneof(
      createUpdateArbitrary('staff', ATTENDANCE_STATUSES),
      createUpdateArbitrary('family', FAMILY_STATUSES),
    ),
    { minLength: 2, maxLength: 6, selector: (update) => update.id },
  )
  .chain((updates) =>
    fc
      .subarray(updates)
      .map((replays) => [...updates, ...replays])
      .chain((arrivals) => fc.shuffledSubarray(arrivals, { minLength: arrivals.length }))
      .map((arrivals) => ({ updates, arrivals })),
  );
