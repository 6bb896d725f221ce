import * as attendanceRepo from '../repos/attendance.repo.js';
import * as attendanceService from '../services/attendance.service.js';

export function listAttendance(context, { query }) {
  return attendanceRepo.listAttendance(context, query);
}

export async function saveAttendance(context, { body }) {
  return { data: await attendanceService.saveAttendance(context, body.attendance_updates) };
}
