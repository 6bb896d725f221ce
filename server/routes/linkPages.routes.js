import { Router } from 'express';
import * as controller from '../controllers/linkPages.controller.js';
import { describeRawContent, documentHandler } from '../utils/openApi.js';

const PAGE_OPERATION = {
  parameters: [{ name: 'token', in: 'query', required: true, schema: { type: 'string' } }],
  responses: {
    200: describeRawContent('A page that opens the app', ['text/html']),
    410: describeRawContent('A page that says that the link no longer works', ['text/html']),
  },
};

export const linkPagesRouter = Router();

linkPagesRouter.get('/activate', documentHandler(PAGE_OPERATION, controller.sendActivationPage));

linkPagesRouter.get('/reset-password', documentHandler(PAGE_OPERATION, controller.sendPasswordResetPage));
