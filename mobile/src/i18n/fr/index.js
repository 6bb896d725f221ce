import absences from './absences.json';
import accounts from './accounts.json';
import admin from './admin.json';
import analysis from './analysis.json';
import announcements from './announcements.json';
import assessments from './assessments.json';
import attachments from './attachments.json';
import attendance from './attendance.json';
import audit from './audit.json';
import auth from './auth.json';
import calendar from './calendar.json';
import callUps from './callUps.json';
import comments from './comments.json';
import common from './common.json';
import dataExport from './dataExport.json';
import dataNotice from './dataNotice.json';
import erasure from './erasure.json';
import errors from './errors.json';
import family from './family.json';
import files from './files.json';
import groups from './groups.json';
import handover from './handover.json';
import importIssues from './importIssues.json';
import imports from './imports.json';
import invitations from './invitations.json';
import me from './me.json';
import media from './media.json';
import medical from './medical.json';
import messages from './messages.json';
import notifications from './notifications.json';
import objectives from './objectives.json';
import overview from './overview.json';
import playerAdmin from './playerAdmin.json';
import playerPicker from './playerPicker.json';
import players from './players.json';
import posting from './posting.json';
import profile from './profile.json';
import programme from './programme.json';
import progress from './progress.json';
import quarters from './quarters.json';
import rankings from './rankings.json';
import recovery from './recovery.json';
import remarks from './remarks.json';
import results from './results.json';
import reviews from './reviews.json';
import schedule from './schedule.json';
import seasons from './seasons.json';
import series from './series.json';
import sessions from './sessions.json';
import setup from './setup.json';
import shares from './shares.json';
import statistics from './statistics.json';
import sync from './sync.json';
import tabs from './tabs.json';
import threads from './threads.json';
import today from './today.json';
import tournaments from './tournaments.json';
import training from './training.json';
import validation from './validation.json';

export const fr = {
  absences,
  accounts,
  admin,
  analysis,
  announcements,
  assessments,
  attachments,
  attendance,
  audit,
  auth,
  calendar,
  callUps,
  comments,
  common,
  dataExport,
  dataNotice,
  erasure,
  errors,
  family,
  files,
  groups,
  handover,
  importIssues,
  imports,
  invitations,
  me,
  media,
  medical,
  messages,
  notifications,
  objectives,
  overview,
  playerAdmin,
  playerPicker,
  players,
  posting,
  profile,
  programme,
  progress,
  quarters,
  rankings,
  recovery,
  remarks,
  results,
  reviews,
  schedule,
  seasons,
  series,
  sessions,
  setup,
  shares,
  statistics,
  sync,
  tabs,
  threads,
  today,
  training,
  tournaments,
  validation,
};
