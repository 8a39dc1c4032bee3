import type { TestProject } from 'vitest/node';
import { createPreparedDatabase } from './testDatabase.ts';

export default async function createTemplateDatabase(project: TestProject) {
  const template = await createPreparedDatabase();
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
