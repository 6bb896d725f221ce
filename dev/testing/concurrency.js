import { availableParallelism } from 'node:os';

// A server has three pools, and a test worker keeps at most two servers busy: 4 × 2 × 3 × 4 = 96 connections,
// within PostgreSQL's default of 100.
const MAX_WORKER_COUNT = 4;
export const TEST_POOL_SIZE = 4;

// The extra worker uses the time that the others spend waiting for a timer or the disk.
export const TEST_WORKER_COUNT = Math.min(availableParallelism() + 1, MAX_WORKER_COUNT);
