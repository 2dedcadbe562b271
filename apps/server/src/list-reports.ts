import { z } from 'zod';
import { connectDatabase } from './database/database';
import { parseVariable } from './environment';
import { listReports } from './features/reports/list-reports';
import { exitOnStartupError } from './startup-error';

const countSchema = z.coerce.number().int().positive().default(100);

/** The operator's command: `npm run reports -- [COUNT]`. */
async function printReports(): Promise<void> {
  const reportCount = parseVariable('COUNT', countSchema, { COUNT: process.argv[2] });
  const databaseUrl = parseVariable('DATABASE_URL', z.string(), process.env);
  const { database, pool } = await connectDatabase(databaseUrl);
  const reports = await listReports(database, reportCount);
  await pool.end();
  if (reports.length === 0) console.log('No reports.');
  else console.table(reports.map((report) => ({ ...report, refs: report.refs.join(' ') })));
}

await printReports().catch(exitOnStartupError);
