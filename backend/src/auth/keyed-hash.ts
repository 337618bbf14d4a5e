import { createHmac } from 'node:crypto';
import { Inject, Injectable } from '@nestjs/common';
import { settingsConfig, type Settings } from '../common/settings';

/** Codes and addresses are few enough to guess from a plain hash. A copy of the database lacks this one's key. */
@Injectable()
export class KeyedHash {
  constructor(@Inject(settingsConfig.KEY) private readonly settings: Settings) {}

  of(...parts: string[]): string {
    return createHmac('sha256', this.settings.JWT_SECRET).update(JSON.stringify(parts)).digest('base64url');
  }
}
