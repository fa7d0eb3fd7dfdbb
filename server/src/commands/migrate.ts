import { parseConfig } from '../common/config';
import { migrateDatabase } from '../common/database/migrations';

const appliedMigrations = await migrateDatabase(parseConfig(process.env).DATABASE_URL);
console.log(JSON.stringify({ appliedMigrations }));
