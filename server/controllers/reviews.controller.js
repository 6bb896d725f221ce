import * as reviewsRepo from '../repos/reviews.repo.js';
import * as reviewWorklistRepo from '../repos/reviewWorklist.repo.js';
import * as reviewsService from '../services/reviews.service.js';

export function listReviews(context, { query }) {
  return reviewsRepo.listReviews(context, query);
}

export async function getReview(context, { params }) {
  return { data: await reviewsRepo.getReview(context, params.id) };
}

export function listWorklist(context, { query }) {
  return reviewWorklistRepo.listWorklist(context, query);
}

export async function countWorklist(context, { query }) {
  return { data: await reviewWorklistRepo.countWorklist(context, query) };
}

export async function createReview(context, { body }) {
  return { status: 201, data: await reviewsService.createReview(context, body) };
}

export async function replacePdf(context, { params, body }) {
  return { data: await reviewsService.replacePdf(context, params.id, body) };
}

export async function deleteReview(context, { params }) {
  await reviewsService.deleteReview(context, params.id);
}
