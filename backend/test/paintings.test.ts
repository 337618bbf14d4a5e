import { LIMITS } from '@paintjar/core';
import { query } from '../../test/support/postgres';
import { getImagePath, ImagesService } from '../src/paintings/images.service';
import { PrismaService } from '../src/prisma/prisma.service';
import { answerOf, change, newAccount, serverForSuite } from './support/api';
import { createImage, createStudioFamily } from './support/studio';

const server = serverForSuite();
let family: Awaited<ReturnType<typeof createStudioFamily>>;

beforeEach(async () => {
  family = await createStudioFamily(server);
});

async function uploadPng(colour = 'teal'): Promise<string> {
  return (await family.uploadImage(await createImage('png', { colour })).expect(200)).body.imageRemotePath;
}

async function sweepAndListPaths() {
  const prisma = new PrismaService({ DATABASE_URL: server.databaseUrl });
  await new ImagesService(prisma).deleteExpiredImages();
  const images = await prisma.image.findMany({ where: { userId: family.userId }, select: { id: true } });
  await prisma.onApplicationShutdown();
  return images.map(({ id }) => getImagePath(id));
}

describe('fetching', () => {
  it.each(['webp', 'png', 'jpeg'] as const)(
    'returns a %s upload to a second device, with its detected type',
    async (format) => {
      const image = await createImage(format);
      const { imageRemotePath } = (await family.uploadImage(image)).body;
      const secondDevice = await newAccount(server, family.email);
      const { body } = await secondDevice.http.get(imageRemotePath).expect('Content-Type', `image/${format}`);
      expect(body).toEqual(image);
    },
  );

  it('answers 404 to another family, even if its own painting refers to the path', async () => {
    const imageRemotePath = await uploadPng();
    const { http, push, questlineId } = await createStudioFamily(server);
    await push([change('painting.set', { questlineId, styleId: 'oil', imageRemotePath })]);
    expect(answerOf(await http.get(imageRemotePath))).toBe('404 notFound');
  });

  it('answers 404 to an id that is not a UUID', async () => {
    expect(answerOf(await family.http.get('/paintings/bike.webp'))).toBe('404 notFound');
  });
});

describe('uploading', () => {
  it.each([
    ['an empty body', async () => Buffer.alloc(0)],
    ['text', async () => Buffer.from('not an image')],
    ['an SVG', async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>')],
    ['a GIF', () => createImage('gif')],
    ['a truncated PNG', async () => (await createImage('png', { size: 512 })).subarray(0, 400)],
    ['a truncated JPEG', async () => (await createImage('jpeg', { size: 512 })).subarray(0, 900)],
    ['a truncated WebP', async () => (await createImage('webp', { size: 512 })).subarray(0, 200)],
    ['too many pixels', () => createImage('png', { size: 4097 })],
  ])('refuses %s', async (_name, createBody) => {
    expect(answerOf(await family.uploadImage(await createBody()))).toBe('400 invalidImage');
  });

  it.each([
    [LIMITS.imageBytes, '200'],
    [LIMITS.imageBytes + 1, '413 tooLarge'],
  ])('answers an image of %i bytes with %s', async (byteCount, expectedAnswer) => {
    const paddedImage = Buffer.concat([await createImage('png')], byteCount);
    expect(answerOf(await family.uploadImage(paddedImage))).toBe(expectedAnswer);
  });

  it('stores a repeated upload once', async () => {
    const imageRemotePath = await uploadPng();
    await uploadPng();
    expect(await sweepAndListPaths()).toEqual([imageRemotePath]);
  });

  it("keeps concurrent uploads within the family's storage limit", async () => {
    const imageByteCount = 1000;
    await query(
      server.databaseUrl,
      `INSERT INTO images ("userId", id, "contentType", bytes, "expiresAt")
       VALUES ($1, gen_random_uuid(), 'image/png', repeat('x', $2)::bytea, 'infinity')`,
      [family.userId, LIMITS.familyImageBytes - imageByteCount],
    );
    const images = await Promise.all(['red', 'green', 'blue'].map((colour) => createImage('png', { colour })));
    const responses = await Promise.all(
      images.map((image) => family.uploadImage(Buffer.concat([image], imageByteCount))),
    );
    expect(responses.map(answerOf).sort()).toEqual(['200', '413 imageStorageFull', '413 imageStorageFull']);
  });
});

describe('the sweep', () => {
  async function uploadReferencedImage() {
    const imageRemotePath = await uploadPng();
    await family.push([change('painting.set', { questlineId: family.questlineId, styleId: 'oil', imageRemotePath })]);
    await family.backdateImages('10 years');
    return imageRemotePath;
  }

  it('keeps an unreferenced upload for seven days', async () => {
    const imageRemotePath = await uploadPng();
    await family.backdateImages('6 days 23 hours');
    expect(await sweepAndListPaths()).toEqual([imageRemotePath]);
    await family.backdateImages('3 hours');
    expect(await sweepAndListPaths()).toEqual([]);
  });

  it('keeps an image that a painting refers to', async () => {
    const imageRemotePath = await uploadReferencedImage();
    await sweepAndListPaths();
    expect(answerOf(await family.http.get(imageRemotePath))).toBe('200');
  });

  it('deletes the image of a deleted Questline', async () => {
    await uploadReferencedImage();
    await family.push([change('questline.delete', { questlineId: family.questlineId, refund: false })]);
    expect(await sweepAndListPaths()).toEqual([]);
  });
});
