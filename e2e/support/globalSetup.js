import { seedDemoData } from '@tamis/dev/seed/index.js';
import { createTemplateDatabase, dropTestDatabase } from '@tamis/dev/testing/testServer.js';
import { servePreview } from './preview.js';

export default async function setUpRun({ metadata }) {
  process.env.PREVIEW_URL = await servePreview();
  const templateUrl = await createTemplateDatabase(metadata.hasDemoData ? seedDemoData : undefined);
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropTestDatabase(templateUrl);
}
