import { readFileSync, statSync } from 'node:fs';
import { Path2D, createCanvas } from '@napi-rs/canvas';
import {
  CELL_COUNT,
  PAINTING_HEIGHT,
  PAINTING_WIDTH,
  PRESET_STYLE_IDS,
  cellCentre,
  cellsPath,
  clearedCells,
  coverPath,
  type RevealLayout,
} from '@paintjar/core';
import { assetPath, bundledSceneIds } from '../src/art/folders';
import { catalogueModule } from '../src/art/modules';
import { presetRecipe } from '../src/recipe';
import { SCENES, sceneById } from '../src/scenes';
import type { Subject } from '../src/stage';
import { compose } from '../src/stage/compose';

const PAGE = { x: 0, y: 0, width: PAINTING_WIDTH, height: PAINTING_HEIGHT };
const PAGE_PIXELS = PAINTING_WIDTH * PAINTING_HEIGHT;
const context = createCanvas(PAINTING_WIDTH, PAINTING_HEIGHT).getContext('2d');

function pixelsUnder(path: string, box = PAGE, rule: 'nonzero' | 'evenodd' = 'nonzero') {
  context.clearRect(0, 0, PAINTING_WIDTH, PAINTING_HEIGHT);
  if (path) context.fill(new Path2D(path), rule);
  const { data } = context.getImageData(box.x, box.y, box.width, box.height);
  let alpha = 0;
  for (let index = 3; index < data.length; index += 4) alpha += data[index];
  return alpha / 255;
}

it('bundles every scene that the painter knows', () => {
  expect(bundledSceneIds().sort()).toEqual(SCENES.map(({ id }) => id).sort());
  expect(readFileSync(assetPath('index.ts'), 'utf8')).toBe(catalogueModule(bundledSceneIds()));
});

describe.each(bundledSceneIds())('the bundled %s', (sceneId) => {
  const layout = JSON.parse(readFileSync(assetPath(sceneId, 'layout.json'), 'utf8')) as RevealLayout;
  const subjects = JSON.parse(readFileSync(assetPath(sceneId, 'subjects.json'), 'utf8')) as Subject[];
  const bytesOf = (file: string) => statSync(assetPath(sceneId, file)).size;

  it('has the subjects that the scene draws', () => {
    expect(subjects).toEqual(compose(sceneById(sceneId), presetRecipe('pencil')).subjects);
    expect(subjects.map(({ percent }) => percent)).toEqual([25, 50, 75, 100]);
    for (const { key } of subjects) expect(key).toMatch(/^[a-z][a-zA-Z]*$/);
  });

  it('keeps its seven images within 1.5 MB and its layout within 60 KB', () => {
    const images = [...PRESET_STYLE_IDS, 'sketch'].reduce((sum, name) => sum + bytesOf(`${name}.webp`), 0);
    expect(images).toBeLessThanOrEqual(1_500_000);
    expect(bytesOf('layout.json')).toBeLessThan(60_000);
  });

  it('has at least eight different orders, each of every cell', () => {
    expect(new Set(layout.orders.map(String)).size).toBeGreaterThanOrEqual(8);
    for (const order of layout.orders) expect([...order].sort((a, b) => a - b)).toEqual([...Array(CELL_COUNT).keys()]);
  });

  it.each([0, 7, 2 ** 32 - 1])('reveals pixels within 1 point of progress with seed %i', (seed) => {
    for (const percent of [1, 30, 62, 99]) {
      const covered = pixelsUnder(coverPath(layout, seed, clearedCells(percent, 100)));
      expect(Math.abs(100 - (covered * 100) / PAGE_PIXELS - percent)).toBeLessThan(1);
    }
  });

  it('is all covered at the start and all clear at the end', () => {
    expect(pixelsUnder(coverPath(layout, 0, 0))).toBe(PAGE_PIXELS);
    expect(coverPath(layout, 0, CELL_COUNT)).toBe('');
  });

  it('covers the same pixels under both fill rules', () => {
    for (const cleared of [3, 150, 330]) {
      const path = coverPath(layout, cleared, cleared);
      expect(Math.abs(pixelsUnder(path, PAGE, 'evenodd') - pixelsUnder(path))).toBeLessThan(5);
    }
  });

  it('has cells of equal area', () => {
    for (let turn = 0; turn < CELL_COUNT; turn += 9) {
      const { x, y } = cellCentre(layout, 0, turn);
      const around = {
        x: Math.max(0, Math.round(x) - 120),
        y: Math.max(0, Math.round(y) - 120),
        width: 240,
        height: 240,
      };
      const share = pixelsUnder(cellsPath(layout, 0, turn, turn + 1), around) / (PAGE_PIXELS / CELL_COUNT);
      expect(share).toBeCloseTo(1, 1);
    }
  });

  it.each(subjects)('finishes the $key at $percent % and not before, in every order', ({ percent, box }) => {
    const cleared = clearedCells(percent, 100);
    for (const seed of layout.orders.keys()) {
      expect(pixelsUnder(coverPath(layout, seed, cleared), box)).toBe(0);
      expect(pixelsUnder(coverPath(layout, seed, cleared - 1), box)).toBeGreaterThan(100);
    }
  });
});
