import { getTranslator } from '../i18n/index.js';
import * as accountsRepo from '../repos/accounts.repo.js';
import * as attendanceExportsRepo from '../repos/attendanceExports.repo.js';
import { writeCsv } from '../spreadsheets/writeCsv.js';
import { getPeriod } from './organisations.service.js';

// The suffix tells apart classes with the same title, and stops Excel from reading "8-10" as a date.
function formatClass(labels, { class_title, weekday_index, class_start_time, session_title }) {
  if (class_title) {
    return `${class_title} (${labels.weekdays[weekday_index]} ${class_start_time})`;
  }
  return session_title ? `${session_title} (${labels.oneOff.toLowerCase()})` : labels.oneOff;
}

/** Each column is `[header, getCell(row)]`. */
function listPlayerColumns(labels) {
  return [
    [labels.class, (row) => formatClass(labels, row)],
    [labels.lastName, (row) => row.last_name],
    [labels.firstName, (row) => row.first_name],
    [labels.club, (row) => row.club_name],
    [labels.archived, (row) => (row.is_archived ? labels.yes : null)],
  ];
}

function listTotalColumns(labels) {
  return [
    ...listPlayerColumns(labels),
    [labels.statuses.present, (row) => row.attendance_counts.present],
    [labels.statuses.late, (row) => row.attendance_counts.late],
    [labels.statuses.absent, (row) => row.attendance_counts.absent],
    [labels.statuses.excused, (row) => row.attendance_counts.excused],
    [labels.statuses.expected, (row) => row.unmarked_count],
    [labels.rate, (row) => row.attendance_rate],
  ];
}

function listSessionColumns(labels) {
  return [
    [labels.date, (row) => row.date],
    [labels.start, (row) => row.start_time],
    [labels.end, (row) => row.end_time],
    [labels.coach, (row) => row.coach_name],
    ...listPlayerColumns(labels),
    [labels.status, (row) => labels.statuses[row.status]],
  ];
}

/** Returns a CSV file in the caller's language. It leaves out absence reasons, which can be health data. */
export async function exportAttendance(context, { from, to, class_id, layout }) {
  const { locale } = await accountsRepo.getAccount(context, context.account.id);
  const labels = getTranslator(locale)('attendanceExport', { returnObjects: true });
  const period = await getPeriod(context, { from, to });
  const [columns, rows] =
    layout === 'totals'
      ? [listTotalColumns(labels), await attendanceExportsRepo.listClassTotals(context, period, class_id)]
      : [
          listSessionColumns(labels),
          await attendanceExportsRepo.listRosterEntries(context, period, class_id),
        ];
  const headers = columns.map(([header]) => header);
  const cellRows = rows.map((row) => columns.map(([, getCell]) => getCell(row)));
  return {
    file_name: `${labels.fileName}_${from}_${to}.csv`,
    mime: 'text/csv',
    // Excel's separator follows the region of the club's computer, not the language of the app.
    content: writeCsv([headers, ...cellRows], 'fr'),
  };
}
