// What `npm run dev` starts, in a database of its own. One runs for each Playwright worker.
import { once } from 'node:events';
import { startStack } from '../../../dev/server/stack';
import { previewApp } from '../../../dev/vite';
import { upgradeFromRelease } from '../../released/database';
import { createTestDatabase } from '../../server/testDatabases';
import { TEST_START } from '../../server/testDay';

const database = await createTestDatabase();

try {
  const stack = await startStack({
    databaseUrl: database.url,
    regionDir: process.env.ACCEPTANCE_REGION_DIR!,
    workersDir: process.env.ACCEPTANCE_WORKERS_DIR,
    demo: true,
    now: new Date(TEST_START),
    apiPort: 0,
    controlPort: 0,
    settings: { PLANNER_WORKERS: '1', LOG_LEVEL: 'error' },
    serveApp: behind => previewApp({ ...behind, outDir: process.env.ACCEPTANCE_APP_DIR!, port: 0 }),
  });

  async function reset() {
    const pool = stack.app.services.db.$client;
    const { rows } = await pool.query(
      "select quote_ident(tablename) as name from pg_tables where schemaname = 'public'",
    );
    const emptyTables = () => pool.query(`truncate ${rows.map(({ name }) => name).join()}`);
    // A call left over from the last test can deadlock with the first try.
    await emptyTables().catch(emptyTables);
    await stack.reset();
  }

  process.on('message', async (command: 'reset' | 'upgrade') => {
    await (command === 'reset' ? reset() : upgradeFromRelease(database.url));
    process.send!(command);
  });

  process.send!(stack.appUrl);
  await once(process, 'disconnect');
  await stack.close();
} finally {
  await database.drop();
}
