import { Router } from 'express';
import * as controller from '../controllers/appLinks.controller.js';

export const appLinksRouter = Router();

appLinksRouter.get('/.well-known/apple-app-site-association', controller.sendIosAssociation);

appLinksRouter.get('/.well-known/assetlinks.json', controller.sendAndroidAssociation);
