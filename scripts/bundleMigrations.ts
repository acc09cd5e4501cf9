// Metro, Vite, Jest and Node all import JSON without a plugin, so the SQL files ship as one array.
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const migrations = readMigrationFiles({ migrationsFolder: 'drizzle' }).map(migration =>
  migration.sql.map(statement => statement.trim()),
);
writeFileSync('drizzle/migrations.json', `${JSON.stringify(migrations, null, 2)}\n`);
