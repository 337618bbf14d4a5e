import { WIDTH } from '../../geometry';
import type { Scene } from '../../stage';
import { drawGroundShadow } from '../props/figures';
import { drawCarousel } from './carousel';
import { drawElephant, drawMonkey, drawSeal } from './discoveries';
import { drawBigWheel, drawBunting, drawConfetti, drawLawn, drawRollerCoaster, drawStripedTent } from './fairground';

/** The mouse rides the merry-go-round, and a monkey has bought one balloon too many. */
export const funfair: Scene = {
  id: 'funfair',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: WIDTH, height: 480 },
  horizon: 600,
  ground: { x: 420, y: 870, width: 560, height: 60 },
  sun: [866, 140],
  lowSun: [896, 272],
  clouds: [
    [540, 84, 0.5],
    [500, 230, 0.42],
  ],
  colours: {
    skyTop: '#4cc0d8',
    skyMid: '#94e0e2',
    skyPale: '#d8f3e2',
    skyLow: '#ffd9d0',
    hill: '#9bd8a8',
    grass: '#7fcb74',
    sand: '#fdd9a0',
    candy: '#ea3f68',
    elephant: '#9aa8d8',
    seal: '#6683ab',
    monkey: '#a5643a',
    muzzle: '#fcd9ae',
    wafer: '#e9a857',
  },
  draw(stage): void {
    stage.depth('far');
    drawRollerCoaster(stage);

    stage.depth('middle');
    drawLawn(stage);
    stage.at(236, 322, { size: 0.92 }, () => drawBigWheel(stage));
    stage.at(90, 672, { size: 0.86 }, () => drawStripedTent(stage, 'candy'));
    stage.at(988, 676, { size: 0.8 }, () => drawStripedTent(stage, 'blue+1'));
    drawBunting(stage, 'M-10 30 Q330 150 698 128', 13);
    stage.subject('monkey', 25, () => stage.at(1108, 270, {}, () => drawMonkey(stage)));

    stage.depth('near');
    drawConfetti(stage);
    drawGroundShadow(stage, 710, 842, 290);
    drawGroundShadow(stage, 196, 908, 130);
    drawGroundShadow(stage, 1126, 906, 104);
    stage.subject('carousel', 100, () => stage.at(700, 790, {}, () => drawCarousel(stage)));
    stage.subject('elephant', 50, () => stage.at(186, 906, {}, () => drawElephant(stage)));
    stage.subject('seal', 75, () => stage.at(1122, 840, { size: 0.96 }, () => drawSeal(stage)));
  },
};
