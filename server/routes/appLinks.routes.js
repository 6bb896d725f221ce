import { Router } from 'express';
import * as controller from '../controllers/appLinks.controller.js';
import { describeRawContent, documentHandler } from '../utils/openApi.js';

const ASSOCIATION_OPERATION = {
  responses: { 200: describeRawContent("The platform's app association file", ['application/json']) },
};

export const appLinksRouter = Router();

appLinksRouter.get(
  '/.well-known/apple-app-site-association',
  documentHandler(ASSOCIATION_OPERATION, controller.sendIosAssociation),
);

appLinksRouter.get(
  '/.well-known/assetlinks.json',
  documentHandler(ASSOCIATION_OPERATION, controller.sendAndroidAssociation),
);
