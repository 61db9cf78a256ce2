import {Repository} from './Repository';

/** One account's remembered choices. They stay on this phone. */
export class SettingsRepository extends Repository {
  async getValue(key: string): Promise<string | null> {
    const rows = await this.database.query<{value: string}>(
      'SELECT value FROM settings WHERE key = ?',
      [key],
    );
    return rows[0]?.value ?? null;
  }

  async setValue(key: string, value: string): Promise<void> {
    await this.database.execute(
      'settings',
      'INSERT OR REPLACE INTO settings (key, value) VALUES (?, ?)',
      [key, value],
    );
  }
}
