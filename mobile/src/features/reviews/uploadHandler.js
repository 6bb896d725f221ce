import { createReview, updateReview } from './api';
import { invalidateReviews } from './hooks';

export const REVIEW_UPLOAD_TYPE = 'review';

/** The payload is `{ player_id, quarter }`, with the `review_id` of the review to replace, if any. */
export const reviewUploadHandler = {
  createRecord: (pdf_key, { review_id, ...fields }) =>
    review_id ? updateReview(review_id, { pdf_key }) : createReview({ ...fields, pdf_key }),
  updateCache: invalidateReviews,
};
