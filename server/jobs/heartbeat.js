import { createOwnerContext } from '../database/context.js';
import * as workerHeartbeatsRepo from '../repos/workerHeartbeats.repo.js';
import { removeDuplicates } from '../utils/collections.js';

export const HEARTBEAT_INTERVAL_MS = 10_000;
const HEARTBEAT_TIMEOUT_S = 40;

/**
 * Reports the pools of `runningJobs` as alive, and unlocks the jobs of a killed process or of a pool that
 * lost its connection, which graphile-worker would leave locked for four hours.
 */
export async function sendHeartbeat(dependencies, runningJobs) {
  const context = createOwnerContext(dependencies);
  const poolIds = removeDuplicates([...runningJobs].map((job) => job.locked_by));
  await workerHeartbeatsRepo.saveHeartbeats(context, poolIds);
  await workerHeartbeatsRepo.unlockAbandonedJobs(context, HEARTBEAT_TIMEOUT_S);
}
