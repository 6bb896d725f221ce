import * as calendarSubscriptionsRepo from '../repos/calendarSubscriptions.repo.js';
import * as calendarsService from '../services/calendars.service.js';

export async function listSubscriptions(context) {
  return { data: await calendarSubscriptionsRepo.listSubscriptions(context) };
}

export async function createSubscription(context, { body }) {
  return { status: 201, data: await calendarsService.createSubscription(context, body.audience) };
}

export async function deleteSubscription(context, { params }) {
  await calendarSubscriptionsRepo.deleteSubscription(context, params.audience);
}

export function getFeed(context, { query }) {
  return calendarsService.createFeed(context, query);
}
