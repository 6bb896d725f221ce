import { canNotifyAgain } from '@tamis/domain';
import * as reviewsRepo from '../repos/reviews.repo.js';
import { HttpError } from '../utils/errors.js';
import { publishRecordChange } from './events.service.js';
import { claimFile } from './files.service.js';
import { notifyAboutRecords } from './recordNotifications.service.js';
import {
  assertCanDeleteRecord,
  assertCanEditRecord,
  getWritablePlayers,
} from './recordPermissions.service.js';

function publishReviewChange(context, review) {
  return publishRecordChange(context, review, 'review.changed', { isHiddenFromSpecialists: true });
}

/** Tells the review's readers, notifies its family if `notificationType` is given, and returns it. */
async function broadcastReviewChange(context, reviewId, notificationType) {
  const review = await reviewsRepo.getReview(context, reviewId);
  await publishReviewChange(context, review);
  if (notificationType) {
    await notifyAboutRecords(context, [review], { type: notificationType, author_name: review.author_name });
  }
  return review;
}

export async function createReview(context, fields) {
  // First, so that a retry gets FILE_ALREADY_ATTACHED instead of REVIEW_EXISTS.
  await claimFile(context, fields.pdf_key, ['pdf']);
  await getWritablePlayers(context, [fields.player_id]);
  const reviewId = await reviewsRepo.insertReview(context, fields);
  if (!reviewId) {
    throw new HttpError(
      409,
      'REVIEW_EXISTS',
      `Player ${fields.player_id} has a review for ${fields.quarter}`,
    );
  }
  return broadcastReviewChange(context, reviewId, 'review_published');
}

export async function replacePdf(context, reviewId, fields) {
  await claimFile(context, fields.pdf_key, ['pdf']);
  const review = await reviewsRepo.getReview(context, reviewId);
  await assertCanEditRecord(context, review);
  const shouldNotify = canNotifyAgain(review, context.now);
  const notified_at = shouldNotify ? context.now : review.notified_at;
  await reviewsRepo.updatePdf(context, reviewId, { ...fields, notified_at });
  return broadcastReviewChange(context, reviewId, shouldNotify ? 'review_corrected' : null);
}

export async function deleteReview(context, reviewId) {
  const review = await reviewsRepo.getReview(context, reviewId);
  await assertCanDeleteRecord(context, review);
  await reviewsRepo.deleteReview(context, reviewId);
  await publishReviewChange(context, review);
}
