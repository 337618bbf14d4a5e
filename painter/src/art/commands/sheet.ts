import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { PRESET_STYLE_IDS } from '@paintjar/core';
import sharp from 'sharp';
import { contactSheet } from '../contactSheet';
import { REPO_ROOT, assetPath, bundledSceneIds } from '../folders';

async function writeSheet(file: string): Promise<void> {
  const pictures = bundledSceneIds().flatMap((sceneId) =>
    PRESET_STYLE_IDS.map((styleId) => sharp(assetPath(sceneId, `${styleId}.webp`))),
  );
  const sheet = await contactSheet(pictures, PRESET_STYLE_IDS.length, 320);
  await mkdir(path.dirname(file), { recursive: true });
  await sheet.jpeg({ quality: 78, mozjpeg: true }).toFile(file);
  console.log(file);
}

void writeSheet(path.join(REPO_ROOT, 'docs/pictures/scenes.jpg'));
