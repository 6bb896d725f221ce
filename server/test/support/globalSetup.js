import { createTemplateDatabase, dropTestDatabase } from '@tamis/dev/testing/testServer.js';

export default async function setUpTemplateDatabase(project) {
  const templateUrl = await createTemplateDatabase();
  project.provide('templateUrl', templateUrl);
  return () => dropTestDatabase(templateUrl);
}
