import { randomUUID } from 'node:crypto';
import { LIMITS } from '@paintjar/core';
import { setRepaintCount } from '../../test/support/repaintCounter';
import {
  createStubPreview,
  DELAY_ENDED_LOG,
  DELAY_STARTED_LOG,
  STUB_STYLE_NAME,
  STUB_WORDS,
} from '../../test/support/stubPainter';
import { loadQuota } from '../src/paint-styles/repaint-quota';
import { PrismaService } from '../src/prisma/prisma.service';
import { answerOf, change, serverForSuite } from './support/api';
import { createStudioFamily } from './support/studio';

const server = serverForSuite({ stubPainter: true });
let family: Awaited<ReturnType<typeof createStudioFamily>>;

beforeEach(async () => {
  family = await createStudioFamily(server);
});

async function addStyle(promptText = 'starry night') {
  const styleId = randomUUID();
  await family.push([change('paintStyle.add', { styleId, name: 'Starry', promptText })]);
  return styleId;
}

describe('a description', () => {
  it('returns the style, the words used and the repaints left', async () => {
    const { body } = await family.requestPreview({ description: ' starry night ' }).expect(200);
    expect(body).toMatchObject({ style: { name: STUB_STYLE_NAME }, understood: ['starry', 'night'], repaintsLeft: 29 });
  });

  it('serves the painted image at previewPath', async () => {
    const { previewPath } = (await family.requestPreview()).body;
    const { body } = await family.http.get(previewPath).expect('Content-Type', 'image/webp');
    expect(body).toEqual(await createStubPreview());
  });

  it('records the style without applying it', async () => {
    const { style } = (await family.requestPreview()).body;
    const { rows } = await family.download();
    expect(rows.paintStyles).toMatchObject([{ id: style.id, promptText: 'starry night', appliedAt: null }]);
    expect(rows.paintings).toMatchObject([{ styleId: 'oil' }]);
  });

  it('has a preview that expires after one day', async () => {
    const { previewPath } = (await family.requestPreview()).body;
    await family.backdateImages('23 hours');
    await family.http.get(previewPath).expect(200);
    await family.backdateImages('61 minutes');
    expect(answerOf(await family.http.get(previewPath))).toBe('404 notFound');
  });
});

describe('a request without a preview', () => {
  it.each([
    [{ description: `a ${STUB_WORDS.refused} thing` }, '422 descriptionRefused'],
    [{ description: STUB_WORDS.notUnderstood }, '422 descriptionNotUnderstood'],
    [{ description: STUB_WORDS.failing }, '500 serverError'],
    [{ description: ' pink  ' }, '400 descriptionTooShort'],
    [{ description: 'x'.repeat(201) }, '400 descriptionTooLong'],
    [{ description: 'starry\0night' }, '400 textUnstorable'],
    [{ description: 'starry night', styleId: 'oil' }, '400 invalidRequest'],
    [{}, '400 invalidRequest'],
  ])('counts no repaint (case %#)', async (body, expectedAnswer) => {
    expect(answerOf(await family.requestPreview(body))).toBe(expectedAnswer);
    expect(await family.getRepaintsLeft()).toBe(30);
  });

  it('counts no repaint after the client disconnects', async () => {
    const request = family.requestPreview({ description: STUB_WORDS.delayed });
    request.end(() => undefined);
    while (!server.logs().includes(DELAY_STARTED_LOG)) await family.http.get('/health');
    request.abort();
    while (!server.logs().includes(DELAY_ENDED_LOG)) await family.http.get('/health');

    expect((await family.requestPreview()).body.repaintsLeft).toBe(29);
  });

  describe('on a server with a short timeout', () => {
    const shortTimeoutServer = serverForSuite({ stubPainter: true, paintTimeoutMs: 300 });

    it('counts no repaint after the timeout', async () => {
      const { requestPreview, getRepaintsLeft } = await createStudioFamily(shortTimeoutServer);
      expect(answerOf(await requestPreview({ description: STUB_WORDS.delayed }))).toBe('504 paintTimedOut');
      expect(await getRepaintsLeft()).toBe(30);
    });
  });
});

describe('a styleId', () => {
  it('counts one repaint per scene', async () => {
    const styleId = await addStyle();
    await family.requestPreview({ styleId }).expect(200);
    await family.requestPreview({ styleId, sceneId: 'seaside' }).expect(200);
    expect(await family.getRepaintsLeft()).toBe(28);
  });

  it('counts concurrent requests for the same scene once', async () => {
    const styleId = await addStyle();
    await Promise.all(Array.from({ length: 5 }, () => family.requestPreview({ styleId }).expect(200)));
    expect(await family.getRepaintsLeft()).toBe(29);
  });

  it('runs the child-safe check on the stored description', async () => {
    const styleId = await addStyle(STUB_WORDS.refused);
    expect(answerOf(await family.requestPreview({ styleId }))).toBe('422 descriptionRefused');
  });
});

describe("another family's id", () => {
  it('is an unknown questlineId', async () => {
    const { questlineId } = await createStudioFamily(server);
    expect(answerOf(await family.requestPreview({ questlineId, styleId: 'oil' }))).toBe('404 questlineNotFound');
  });

  it('is an unknown styleId', async () => {
    const otherFamily = await createStudioFamily(server);
    expect(answerOf(await otherFamily.requestPreview({ styleId: await addStyle() }))).toBe('404 styleNotFound');
  });
});

describe('the monthly limit', () => {
  const exhaustQuota = (monthOffset = 0) =>
    setRepaintCount(server.databaseUrl, family.userId, LIMITS.repaintsPerMonth, monthOffset);

  it('admits exactly 30 of 45 concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 45 }, () => family.requestPreview()));
    const expectedAnswers = [...Array(30).fill('200'), ...Array(15).fill('429 repaintLimitReached')];
    expect(responses.map(answerOf).sort()).toEqual(expectedAnswers);
  });

  it('sets Retry-After to the start of the next month', async () => {
    await exhaustQuota();
    const { resetsOn } = (await family.http.get('/paint-styles/quota')).body;
    const { headers } = await family.requestPreview().expect(429);
    const retryAtMs = Date.parse(headers.date) + Number(headers['retry-after']) * 1000;
    expect(Math.abs(retryAtMs - Date.parse(resetsOn))).toBeLessThan(60_000);
  });

  it('does not apply to presets', async () => {
    await exhaustQuota();
    const { body } = await family.requestPreview({ styleId: 'crayon' }).expect(200);
    expect(body).toMatchObject({ style: { id: 'crayon' }, repaintsLeft: 0 });
  });

  it('ignores the previous month', async () => {
    await exhaustQuota(-1);
    expect(await family.getRepaintsLeft()).toBe(30);
  });

  it('is per family', async () => {
    await exhaustQuota();
    expect(await (await createStudioFamily(server)).getRepaintsLeft()).toBe(30);
  });

  it.each([
    ['America/Los_Angeles', '2027-01-01'],
    ['Pacific/Auckland', '2027-02-01'],
  ])("follows the family's calendar in %s", async (timeZone, expectedResetDay) => {
    await family.push([change('family.edit', { timeZone })]);
    const prisma = new PrismaService({ DATABASE_URL: server.databaseUrl });
    const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2026-12-31T20:00:00Z'));
    const quota = await loadQuota(prisma, family.userId).finally(() => clock.mockRestore());
    await prisma.onApplicationShutdown();
    expect(quota.resetsOn).toBe(expectedResetDay);
  });
});
