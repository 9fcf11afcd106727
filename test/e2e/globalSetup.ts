import { importSampleTown } from '../support/importedMap';

/** Imports the sample town once. The variables pass it to the workers. */
export default async function setUpSampleTown(): Promise<() => Promise<void>> {
  const map = await importSampleTown();
  process.env.TEMPLATE_DATABASE_NAME = map.templateDatabaseName;
  process.env.GRAPH_DIRECTORY = map.graphDirectory;
  return map.remove;
}
