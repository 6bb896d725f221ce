import { getReviewQuarter } from '@tamis/domain';
import * as attendanceFiguresRepo from '../repos/attendanceFigures.repo.js';
import * as certificatesRepo from '../repos/certificates.repo.js';
import * as reviewWorklistRepo from '../repos/reviewWorklist.repo.js';
import { toCalendarDate } from '../utils/timeZones.js';
import { getPeriod } from './organisations.service.js';

/** The attendance figures cover `from` to `to`; certificates and reviews are those of today. */
export async function getOverview(context, { from, to }) {
  const period = await getPeriod(context, { from, to });
  const todayDate = toCalendarDate(context.now, period.time_zone);
  const quarter = getReviewQuarter(todayDate);
  const { player_count, ...certificate_counts } = await certificatesRepo.countCertificates(
    context,
    todayDate,
  );
  const { to_write, draft } = await reviewWorklistRepo.countWorklist(context, { quarter });
  return {
    from,
    to,
    player_count,
    ...(await attendanceFiguresRepo.getAttendanceFigures(context, period)),
    certificate_counts,
    review_quarter: quarter,
    due_review_count: to_write + draft,
  };
}
