import { FIRST_CURSOR } from '@paintjar/core';
import fc from 'fast-check';
import { answerOf, serverForSuite } from '../../backend/test/support/api';
import { createImage, createStudioFamily } from '../../backend/test/support/studio';
import { malformedValue } from './support/malformedValue';

const ROUTES = [
  ['get', '/health'],
  ['post', '/auth/code'],
  ['post', '/auth/verify'],
  ['get', '/sync'],
  ['post', '/sync'],
  ['post', '/paint-styles'],
  ['get', '/paint-styles/quota'],
  ['post', '/paintings'],
  ['get', '/paintings/0b0e7a52-6f0e-4a43-9d0b-3f6f1c1f5a10'],
  ['post', '/auth/sign-out'],
  ['delete', '/account'],
] as const;

const server = serverForSuite({ stubPainter: true });
let family: Awaited<ReturnType<typeof createStudioFamily>>;

beforeEach(async () => {
  family = await createStudioFamily(server);
});

const urlText = fc.string({ unit: fc.constantFrom(...'0a_-=&[]%+', 'since', '__proto__', '%00', '%ff', '%ED%A0%BD') });

it.each(ROUTES)('%s %s answers any query, body and content headers without a 5xx', async (method, path) => {
  const requests = fc.record({
    query: urlText,
    body: fc.oneof(
      malformedValue.map((value) => JSON.stringify(value)),
      fc.string({ unit: 'binary' }),
    ),
    contentType: fc.constantFrom('application/json', 'application/json; charset=utf-16', 'image/png', ';', 'a/b; c'),
    contentEncoding: fc.constantFrom('identity', 'identity', 'gzip', 'deflate', 'br', 'unknown'),
  });
  await fc.assert(
    fc.asyncProperty(requests, async ({ query, body, contentType, contentEncoding }) => {
      const { status } = await family.http[method](`${path}?${query}`)
        .set({ 'Content-Type': contentType, 'Content-Encoding': contentEncoding })
        .send(body);
      expect(status).toBeLessThan(500);
      // Sign-out and account deletion end the session.
      if (status === 204) family = await createStudioFamily(server);
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('GET /sync answers any `since` with a page or 410', async () => {
  const [, changeId, stamp] = (await family.download()).cursor.split('_');
  const digits = fc.oneof(fc.nat(20).map(String), fc.stringMatching(/^\d{1,20}$/));
  const cursorParts = fc.tuple(digits, fc.constant(changeId), fc.oneof(fc.constant(stamp), digits), fc.option(digits));
  const since = fc.oneof(
    cursorParts.map((parts) => parts.filter((part) => part !== null).join('_')),
    urlText,
    urlText.map((text) => `${FIRST_CURSOR}&since=${text}`),
  );
  await fc.assert(
    fc.asyncProperty(since, async (cursor) => {
      expect(['200', '410 cursorGone']).toContain(answerOf(await family.http.get(`/sync?since=${cursor}`)));
    }),
    { seed: 2, numRuns: 300 },
  );
});

it('GET /paintings/:id answers any id with 400 or 404', async () => {
  await fc.assert(
    fc.asyncProperty(fc.oneof(urlText, fc.uuid(), fc.mixedCase(fc.uuid())), async (id) => {
      expect(['400 invalidRequest', '404 notFound']).toContain(answerOf(await family.http.get(`/paintings/${id}`)));
    }),
    { seed: 3, numRuns: 100 },
  );
});

it.each(['png', 'jpeg', 'webp'] as const)('POST /paintings stores or refuses a corrupted %s', async (format) => {
  const image = await createImage(format);
  const byteEdits = fc.array(fc.tuple(fc.nat(image.length - 1), fc.nat(255)), { minLength: 1 });
  await fc.assert(
    fc.asyncProperty(byteEdits, async (edits) => {
      const corruptedImage = Buffer.from(image);
      for (const [index, byte] of edits) corruptedImage[index] = byte;
      expect(['200', '400 invalidImage']).toContain(answerOf(await family.uploadImage(corruptedImage)));
    }),
    { seed: 4, numRuns: 100 },
  );
});

it.each([
  ['description', {}],
  ['styleId', {}],
  ['sceneId', { styleId: 'oil' }],
  ['questlineId', { styleId: 'oil' }],
])('POST /paint-styles answers any `%s` without a 5xx', async (field, otherFields) => {
  await fc.assert(
    fc.asyncProperty(malformedValue, async (value) => {
      expect((await family.requestPreview({ ...otherFields, [field]: value })).status).toBeLessThan(500);
    }),
    { seed: 5, numRuns: 100 },
  );
});
