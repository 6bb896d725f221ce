import { seedDemoData } from '@tamis/dev/seed/index.js';
import { createTemplateDatabase, dropTestDatabase } from '@tamis/dev/testing/testServer.js';
import { exportPreview } from './preview.js';

export default async function setUpRun({ metadata }) {
  exportPreview();
  const templateUrl = await createTemplateDatabase(metadata.hasDemoData ? seedDemoData : undefined);
  process.env.TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropTestDatabase(templateUrl);
}
