import { exitWithoutDatabase, runSql, urlOfDatabase } from './backend/database.js';

try {
  await runSql(urlOfDatabase('postgres'), 'SELECT');
} catch (error) {
  exitWithoutDatabase(error);
}
