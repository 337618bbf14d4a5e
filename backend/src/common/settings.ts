import { registerAs } from '@nestjs/config';
import { z } from 'zod';

export class SettingsError extends Error {}

/** Express's `true` would believe whatever a caller writes in X-Forwarded-For, so it counts as one proxy here. */
function toTrustedProxies(value: string): number | string {
  if (value === 'true') return 1;
  if (value === 'false') return 0;
  return /^\d+$/.test(value) ? Number(value) : value;
}

const required = z.string('is not set');

const serverSettings = z.object({
  DATABASE_URL: required.regex(/^postgres(ql)?:\/\//, 'must start with postgresql://'),
  JWT_SECRET: required,
  HOST: z.string().default('127.0.0.1'),
  PORT: z
    .string()
    .refine((port) => /^\d+$/.test(port) && Number(port) <= 65535, 'must be a number from 0 to 65535')
    .transform(Number)
    .default(3000),
  TRUST_PROXY: z.string().toLowerCase().transform(toTrustedProxies).default(0),
});

const releaseSettings = serverSettings.extend({
  SMTP_URL: required.regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://'),
  MAIL_FROM: required.includes('@', 'must hold an e-mail address'),
});

export type Settings = z.output<typeof serverSettings>;

function read<Schema extends z.ZodType>(schema: Schema): z.output<Schema> {
  const given = Object.entries(process.env).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(given));
  if (result.success) return result.data;
  const faults = result.error.issues.map(({ path, message }) => `${String(path[0])} ${message}`);
  throw new SettingsError(`Paintjar cannot start: ${faults.join('; ')}.`);
}

export const settingsConfig = registerAs('settings', () => read(serverSettings));

export function readReleaseSettings(): z.output<typeof releaseSettings> {
  return read(releaseSettings);
}
