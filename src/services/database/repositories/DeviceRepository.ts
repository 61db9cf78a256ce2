import {
  requiredTextSchema,
  toTimestamp,
  type Timestamp,
} from '@chartwren/domain';
import type {DeviceIdentity} from '../../bluetooth/profiles';
import {Repository} from './Repository';

export interface Device extends DeviceIdentity {
  last_seen: Timestamp;
}

/** The paired Bluetooth devices. They are stored on this phone only. */
export class DeviceRepository extends Repository {
  /** Returns the devices in pairing order. */
  list(): Promise<Device[]> {
    return this.database.query<Device>('SELECT * FROM devices ORDER BY rowid');
  }

  async add({id, type, name, advertised_name}: DeviceIdentity): Promise<void> {
    await this.database.execute(
      'devices',
      `INSERT INTO devices (id, type, name, advertised_name, last_seen)
       VALUES (?, ?, ?, ?, ?) ON CONFLICT DO NOTHING`,
      [
        id,
        type,
        requiredTextSchema.parse(name),
        advertised_name,
        toTimestamp(this.context.clock.now()),
      ],
    );
  }

  async rename(id: string, name: string): Promise<void> {
    await this.database.execute(
      'devices',
      'UPDATE devices SET name = ? WHERE id = ?',
      [requiredTextSchema.parse(name.trim()), id],
    );
  }

  async markSeen(id: string): Promise<void> {
    await this.database.execute(
      'devices',
      'UPDATE devices SET last_seen = ? WHERE id = ?',
      [toTimestamp(this.context.clock.now()), id],
    );
  }

  async delete(id: string): Promise<void> {
    await this.database.execute('devices', 'DELETE FROM devices WHERE id = ?', [
      id,
    ]);
  }
}
