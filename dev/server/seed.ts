import { openDatabase } from '@talaan/server/db/database';
import { databaseUrlOrLocal, SetupError, stopOnSetupError } from '@talaan/server/settings';

import { seedDemo } from '../demo';
import { createDatabaseIfMissing } from './databases';

async function main() {
  const url = databaseUrlOrLocal();
  await createDatabaseIfMissing(url);
  const database = await openDatabase(url);
  if (!(await seedDemo(database, new Date()).finally(database.close))) {
    throw new SetupError(
      'This database already has a school, so nothing was added: set DATABASE_URL to an empty one.',
    );
  }
  console.log('Added the demo schools. Their logins are in dev/logins.json.');
}

await main().catch(stopOnSetupError);
