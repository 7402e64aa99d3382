import { Command } from 'commander';
import { applyMigrations } from '../database/applyMigrations';
import { runWithPool } from './runWithPool';

export function createMigrateCommand(): Command {
  return new Command('migrate').description('apply the pending database migrations').action(() =>
    runWithPool(async (pool, config) => {
      // The migration library connects without a timeout.
      await pool.query('SELECT 1');
      const migrationNames = await applyMigrations(config.databaseUrl);
      console.error(
        migrationNames.length > 0
          ? `Applied ${migrationNames.join(', ')}.`
          : 'The database is up to date.',
      );
    }),
  );
}
