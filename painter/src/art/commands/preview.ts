import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { PRESET_STYLE_IDS } from '@paintjar/core';
import { MEDIA } from '../../media';
import { render } from '../../paint';
import { presetRecipe, type MediumId, type Recipe } from '../../recipe';
import { sceneById } from '../../scenes';
import { readDescription } from '../../words';
import { contactSheet } from '../contactSheet';
import { revealFrames } from '../revealFrames';

const USAGE = `npm run art:preview -w painter -- <scene,...> <file.png> [options]
  --media oil,pencil             one or more of ${Object.keys(MEDIA).join(', ')}; or all
  --recipe '{"light":"night"}'   changes to the preset; repeat it to compare several
  --describe 'pink unicorns'     a Paint Studio description, instead of --media and --recipe; repeatable
  --reveal                       the way from sketch to painting
One picture is written at full size, and several as a contact sheet.`;
const SHEET_WIDTH = 1800;

function isMedium(name: string): name is MediumId {
  return name in MEDIA;
}

function parseRecipe(description: string): Recipe {
  const parsedDescription = readDescription(description);
  if (!parsedDescription) throw new Error(`No vocabulary term matches --describe "${description}"`);
  return parsedDescription.recipe;
}

async function preview(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      media: { type: 'string', default: 'watercolour' },
      recipe: { type: 'string', multiple: true, default: ['{}'] },
      describe: { type: 'string', multiple: true },
      reveal: { type: 'boolean' },
    },
  });
  const media = values.media === 'all' ? [...PRESET_STYLE_IDS] : values.media.split(',');
  if (positionals.length !== 2 || !media.every(isMedium)) {
    console.error(USAGE);
    process.exit(1);
  }

  const recipes =
    values.describe?.map(parseRecipe) ??
    values.recipe.flatMap((json) =>
      media.map((medium) => ({ ...presetRecipe(medium), ...(JSON.parse(json) as Partial<Recipe>) })),
    );
  const pictures = [];
  for (const scene of positionals[0].split(',').map(sceneById)) {
    for (const recipe of recipes)
      pictures.push(...(values.reveal ? await revealFrames(scene, recipe) : [render(scene, recipe)]));
  }

  const columns = Math.ceil(Math.sqrt(pictures.length));
  const picture =
    columns === 1 ? pictures[0] : await contactSheet(pictures, columns, Math.floor(SHEET_WIDTH / columns));
  // npm runs a workspace's script in that workspace's folder, and names the caller's in INIT_CWD.
  const file = path.resolve(process.env.INIT_CWD ?? '.', positionals[1]);
  await mkdir(path.dirname(file), { recursive: true });
  await picture.toFile(file);
  console.log(file);
}

void preview();
