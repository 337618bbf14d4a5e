import sharp from 'sharp';
import { query } from '../../../test/support/postgres';
import type { TestServer } from '../../../test/support/server';
import { change, newFamily } from './api';

export function createImage(format: 'png' | 'jpeg' | 'webp' | 'gif', { colour = 'teal', size = 64 } = {}) {
  return sharp({ create: { width: size, height: size, channels: 3, background: colour } })
    .toFormat(format)
    .toBuffer();
}

/** Creates a family with one Questline, and returns a client for its image and Paint Studio routes. */
export async function createStudioFamily(server: TestServer) {
  const family = await newFamily(server);
  const details = { title: 'Bike', targetMinor: 10_000, sceneId: 'bike', styleId: 'oil', seed: 1 } as const;
  const questline = change('questline.create', details);
  await family.push([questline]);
  return {
    ...family,
    questlineId: questline.id,
    requestPreview: (body: object = { description: 'starry night' }) =>
      family.http.post('/paint-styles').send({ questlineId: questline.id, ...body }),
    getRepaintsLeft: async () => (await family.http.get('/paint-styles/quota').expect(200)).body.repaintsLeft,
    uploadImage: (bytes: Buffer) => family.http.post('/paintings').type('image/webp').send(bytes),
    /** Moves the expiry of the family's images back by a PostgreSQL `interval`. */
    backdateImages: (interval: string) =>
      query(server.databaseUrl, 'UPDATE images SET "expiresAt" = "expiresAt" - $2::interval WHERE "userId" = $1', [
        family.userId,
        interval,
      ]),
  };
}
