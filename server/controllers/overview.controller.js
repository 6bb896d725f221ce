import * as attendanceFiguresRepo from '../repos/attendanceFigures.repo.js';
import * as certificatesRepo from '../repos/certificates.repo.js';
import * as attendanceExportsService from '../services/attendanceExports.service.js';
import { getPeriod, getTodayDate } from '../services/organisations.service.js';
import * as overviewService from '../services/overview.service.js';

export async function getOverview(context, { query }) {
  return { data: await overviewService.getOverview(context, query) };
}

export async function listPlayerAttendance(context, { query }) {
  return attendanceFiguresRepo.listPlayerAttendance(context, await getPeriod(context, query), query);
}

export async function listUnmarkedSessions(context, { query }) {
  return attendanceFiguresRepo.listUnmarkedSessions(context, await getPeriod(context, query), query);
}

export async function listDueCertificates(context, { query }) {
  return certificatesRepo.listDueCertificates(context, await getTodayDate(context), query);
}

export function exportAttendance(context, { query }) {
  return attendanceExportsService.exportAttendance(context, query);
}
