import { Router } from 'express';
import swaggerUi from 'swagger-ui-express';
import { authenticateRequest } from '../middlewares/authenticateRequest.js';
import { createOpenApiDocument } from '../utils/openApi.js';
import { accountsRouter } from './accounts.routes.js';
import { annotationsRouter } from './annotations.routes.js';
import { announcementsRouter } from './announcements.routes.js';
import { appLinksRouter } from './appLinks.routes.js';
import { assessmentsRouter } from './assessments.routes.js';
import { attachmentsRouter } from './attachments.routes.js';
import { attendanceRouter } from './attendance.routes.js';
import { auditRouter } from './audit.routes.js';
import { authRouter } from './auth.routes.js';
import { calendarFeedRouter, calendarsRouter } from './calendars.routes.js';
import { callUpsRouter } from './callUps.routes.js';
import { commentsRouter } from './comments.routes.js';
import { deletionRequestsRouter } from './deletionRequests.routes.js';
import { erasureRouter } from './erasure.routes.js';
import { exportDownloadsRouter, exportsRouter } from './exports.routes.js';
import { downloadsRouter, filesRouter } from './files.routes.js';
import { groupsRouter } from './groups.routes.js';
import { healthRouter } from './health.routes.js';
import { importsRouter } from './imports.routes.js';
import { linkPagesRouter } from './linkPages.routes.js';
import { medicalDownloadsRouter, medicalRouter } from './medical.routes.js';
import { messagesRouter } from './messages.routes.js';
import { notificationsRouter } from './notifications.routes.js';
import { objectivesRouter } from './objectives.routes.js';
import { organisationsRouter } from './organisations.routes.js';
import { overviewRouter } from './overview.routes.js';
import { ownAccountRouter } from './ownAccount.routes.js';
import { playersRouter } from './players.routes.js';
import { postsRouter } from './posts.routes.js';
import { programmeRouter } from './programme.routes.js';
import { rankingsRouter } from './rankings.routes.js';
import { remarksRouter } from './remarks.routes.js';
import { resultsRouter } from './results.routes.js';
import { reviewsRouter } from './reviews.routes.js';
import { sessionsRouter } from './sessions.routes.js';
import { sessionSeriesRouter } from './sessionSeries.routes.js';
import { sharesRouter } from './shares.routes.js';
import { threadsRouter } from './threads.routes.js';
import { tournamentsRouter } from './tournaments.routes.js';
import { trainingRouter } from './training.routes.js';
import { uploadsRouter } from './uploads.routes.js';

const publicRouters = [
  healthRouter,
  downloadsRouter,
  medicalDownloadsRouter,
  exportDownloadsRouter,
  calendarFeedRouter,
  authRouter,
  linkPagesRouter,
  appLinksRouter,
];

const authenticatedRouters = [
  sessionsRouter,
  attendanceRouter,
  notificationsRouter,
  announcementsRouter,
  trainingRouter,
  threadsRouter,
  messagesRouter,
  ownAccountRouter,
  playersRouter,
  postsRouter,
  commentsRouter,
  annotationsRouter,
  rankingsRouter,
  resultsRouter,
  tournamentsRouter,
  programmeRouter,
  callUpsRouter,
  remarksRouter,
  objectivesRouter,
  reviewsRouter,
  assessmentsRouter,
  groupsRouter,
  sharesRouter,
  medicalRouter,
  sessionSeriesRouter,
  attachmentsRouter,
  filesRouter,
  uploadsRouter,
  exportsRouter,
  deletionRequestsRouter,
  erasureRouter,
  auditRouter,
  overviewRouter,
  calendarsRouter,
  accountsRouter,
  importsRouter,
  organisationsRouter,
];

function listRoutes(resourceRouter) {
  return resourceRouter.stack.map(({ route }) => ({
    method: route.stack[0].method,
    path: route.path,
    handlers: route.stack.map((layer) => layer.handle),
  }));
}

const publicRoutes = publicRouters.flatMap(listRoutes);
const authenticatedRoutes = authenticatedRouters.flatMap(listRoutes);
export const openApiDocument = createOpenApiDocument({ publicRoutes, authenticatedRoutes });

// One flat router: each nested router that a request passes through costs it a turn of the event loop.
export const router = Router();

function addRoute({ method, path, handlers }) {
  router[method](path, handlers);
}

router.get('/openapi.json', (_request, response) => response.json(openApiDocument));
router.use('/docs', swaggerUi.serve, swaggerUi.setup(openApiDocument));
publicRoutes.forEach(addRoute);
router.use(authenticateRequest);
authenticatedRoutes.forEach(addRoute);
