import { waitFor } from '@testing-library/react-native';
import { useQueueStore } from '../src/services/offlineQueue';
import { listRequests } from './apiMock';

export function listRequestBodies(route) {
  return listRequests(route).map((request) => request.body);
}

/** Resolves to the only request that was sent to `route`. */
export async function waitForRequest(route) {
  await waitFor(() => expect(listRequests(route)).toHaveLength(1));
  return listRequests(route)[0];
}

/** Resolves to the body of the only request that was sent to `route`. */
export async function waitForBody(route) {
  const { body } = await waitForRequest(route);
  return body;
}

export function expectRequestBodies(route, expectedBodies) {
  return waitFor(() => expect(listRequestBodies(route)).toMatchObject(expectedBodies));
}

export function waitForEmptyQueue() {
  return waitFor(() => expect(useQueueStore.getState().items.length).toBe(0));
}
