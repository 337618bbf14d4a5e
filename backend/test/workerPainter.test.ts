import sharp from 'sharp';
import { answerOf, serverForSuite } from './support/api';
import { createStudioFamily } from './support/studio';

const server = serverForSuite();

it("paints the Questline's scene from a description", async () => {
  const { http, requestPreview } = await createStudioFamily(server);
  const { body } = await requestPreview({ description: 'a sunset in crayon' }).expect(200);
  expect(body).toMatchObject({ style: { recipe: { medium: 'crayon' } }, understood: ['sunset', 'crayon'] });

  const preview = await http.get(body.previewPath).expect(200);
  expect(await sharp(preview.body).metadata()).toMatchObject({ format: 'webp', width: 1280, height: 960 });
});

it('paints a preset', async () => {
  const { requestPreview } = await createStudioFamily(server);
  const { body } = await requestPreview({ styleId: 'papercut' }).expect(200);
  expect(body).toMatchObject({ style: { recipe: { medium: 'papercut' } }, repaintsLeft: 30 });
});

it.each([
  ['guns and blood everywhere', '422 descriptionRefused'],
  ['qwxzv jjkqp', '422 descriptionNotUnderstood'],
])('answers "%s" with %s', async (description, expectedAnswer) => {
  const { requestPreview } = await createStudioFamily(server);
  expect(answerOf(await requestPreview({ description }))).toBe(expectedAnswer);
});
