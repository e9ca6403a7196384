import { randomBytes } from 'node:crypto';

import { Client } from 'pg';

import { parseConfig } from '../../../server/config';

export interface TemporaryDatabase {
  url: string;
  executeQuery(sql: string): Promise<unknown[]>;
  drop(): Promise<void>;
}

/** Creates an empty database on the PostgreSQL server at `DATABASE_URL`, whose role needs `CREATEDB`. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const { databaseUrl: adminUrl } = parseConfig(process.env);
  const databaseName = `scripture_test_${randomBytes(8).toString('hex')}`;
  await executeQuery(adminUrl, `CREATE DATABASE ${databaseName}`);

  const url = new URL(adminUrl);
  url.pathname = databaseName;
  return {
    url: url.href,
    executeQuery: (sql) => executeQuery(url.href, sql),
    async drop() {
      await executeQuery(adminUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}

async function executeQuery(connectionString: string, sql: string): Promise<unknown[]> {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    const { rows } = await client.query(sql);
    return rows;
  } finally {
    await client.end();
  }
}
