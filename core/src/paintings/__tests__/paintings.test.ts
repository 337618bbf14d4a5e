import { randomUUID } from 'node:crypto';
import { customStylesOf } from '../..';
import { TestFamily } from '../../../test/testFamily';

const imageRemotePath = `/paintings/${randomUUID()}`;
let family: TestFamily;
let questlineId: string;

const painting = () => family.rows('paintings')[0];
async function preview() {
  const styleId = randomUUID();
  await family.do('paintStyle.add', { styleId, name: 'Starry night', promptText: 'a starry night' });
  return styleId;
}

beforeEach(async () => {
  family = await TestFamily.start();
  questlineId = await family.goal(1000);
});

it('drops the stored image when the look changes, and ignores a late upload of the old look', async () => {
  const upload = { questlineId, styleId: 'oil', sceneId: 'bike', imageRemotePath, onlyIfCurrent: true } as const;
  await family.do('painting.set', upload);
  expect(painting()).toMatchObject({ imageRemotePath });
  await family.do('questline.edit', { questlineId, sceneId: 'pet' });
  await family.do('painting.set', upload);
  expect(painting()).toMatchObject({ sceneId: 'pet', imageRemotePath: null });
});

it('offers a custom style again once it has been applied, however many previews follow', async () => {
  const styleId = await preview();
  expect(customStylesOf(family.state)).toEqual([]);
  await family.do('painting.set', { questlineId, styleId });
  for (let count = 0; count < 40; count++) await preview();
  expect(customStylesOf(family.state)).toMatchObject([{ id: styleId }]);
  expect([family.state.questlines[questlineId].styleId, family.rows('paintStyles').length]).toEqual([styleId, 32]);
});

it('takes no unknown style, and no path but one of our own', async () => {
  expect(await family.refusalOf('painting.set', { questlineId, styleId: randomUUID() })).toEqual({
    code: 'styleNotFound',
  });
  const elsewhere = { questlineId, styleId: 'oil', imageRemotePath: '/account' };
  expect(await family.refusalOf('painting.set', elsewhere)).toEqual({ code: 'changeInvalid' });
});
