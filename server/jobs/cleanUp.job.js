import dayjs from 'dayjs';
import * as accessTokensRepo from '../repos/accessTokens.repo.js';
import * as erasureRepo from '../repos/erasure.repo.js';
import * as jobsRepo from '../repos/jobs.repo.js';
import * as linkTokensRepo from '../repos/linkTokens.repo.js';
import * as notificationsRepo from '../repos/notifications.repo.js';

// A notification only points to a record, which outlives it.
const NOTIFICATION_RETENTION_DAYS = 180;
// After this period, a club is unlikely to import a spreadsheet that predates the erasure.
const ERASURE_DIGEST_RETENTION_YEARS = 3;

export async function deleteExpiredData(context) {
  await accessTokensRepo.deleteExpiredAccessTokens(context);
  await linkTokensRepo.deleteExpiredLinkTokens(context);
  await jobsRepo.deleteExhaustedJobs(context);
  const now = dayjs(context.now);
  await notificationsRepo.deleteNotificationsBefore(
    context,
    now.subtract(NOTIFICATION_RETENTION_DAYS, 'day').toDate(),
  );
  await erasureRepo.deleteDigestsBefore(
    context,
    now.subtract(ERASURE_DIGEST_RETENTION_YEARS, 'year').toDate(),
  );
}
