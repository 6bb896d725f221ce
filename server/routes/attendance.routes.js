import { Router } from 'express';
import * as controller from '../controllers/attendance.controller.js';
import { parseInput } from '../middlewares/parseInput.js';
import { respondAsAccount } from '../middlewares/respond.js';
import * as schemas from '../validations/attendance.schema.js';

export const attendanceRouter = Router();

attendanceRouter.get(
  '/attendance',
  parseInput({ query: schemas.listAttendanceQuery }),
  respondAsAccount(controller.listAttendance),
);

attendanceRouter.post(
  '/attendance',
  parseInput({ body: schemas.saveAttendanceBody }),
  respondAsAccount(controller.saveAttendance),
);
