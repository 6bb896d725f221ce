import { dropDatabase } from '@tamis/dev/databases.js';
import { createTemplateDatabase } from '@tamis/dev/testing/testServer.js';

export default async function setUpTemplateDatabase(project) {
  const templateUrl = await createTemplateDatabase();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
