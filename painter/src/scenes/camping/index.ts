import { WIDTH } from '../../geometry';
import type { Scene } from '../../stage';
import { drawGroundShadow } from '../props/figures';
import { drawBackpack, drawBear, drawCampfire, drawMouseOnStump, drawTent } from './camp';
import { drawDroppedMarshmallows, drawMoose, drawOwl, drawRaccoon } from './discoveries';
import { drawClearing, drawLake, drawMountains, drawOldPine, drawRipple, drawUndergrowth } from './wilderness';

/** A bear toasts a marshmallow by a mountain lake, while a raccoon makes off with the rest of the bag. */
export const camping: Scene = {
  id: 'camping',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: WIDTH, height: 330 },
  horizon: 440,
  ground: { x: 360, y: 850, width: 520, height: 80 },
  sun: [850, 150],
  lowSun: [860, 290],
  clouds: [
    [1130, 106, 0.65],
    [560, 96, 0.55],
  ],
  colours: {
    skyTop: '#8c9fe8',
    skyMid: '#e2b6e4',
    skyPale: '#ffc4b4',
    skyLow: '#ffdc94',
    cloudShade: '#f9cdd0',
    far: '#5f6cc0',
    hill: '#58a6a2',
    grass: '#6cb45e',
    field: '#b4d266',
    leaf: '#2c8e6e',
    deep: '#1a5f60',
    sea: '#45aad2',
    canvas: '#ff9a2b',
    bear: '#b06c3a',
    moose: '#9c6240',
    snout: '#d9a070',
    raccoon: '#a3a3bd',
    bandit: '#504a72',
    owl: '#c4824a',
    muzzle: '#f8d9a8',
  },
  draw(stage): void {
    stage.depth('far');
    drawMountains(stage);

    stage.depth('middle');
    drawLake(stage);
    stage.subject('moose', 50, () => stage.at(1076, 584, { size: 0.98, turn: 0.03 }, () => drawMoose(stage)));
    drawRipple(stage, 1076, 606, 300);
    drawClearing(stage);
    drawOldPine(stage);
    stage.subject('owl', 25, () => stage.at(236, 322, { size: 1.08, turn: 0.04 }, () => drawOwl(stage)));

    stage.depth('near');
    drawGroundShadow(stage, 530, 744, 270);
    drawGroundShadow(stage, 424, 782, 54);
    drawGroundShadow(stage, 770, 866, 150);
    drawGroundShadow(stage, 200, 898, 100);
    stage.subject('tent', 100, () => {
      stage.at(570, 742, {}, () => drawTent(stage));
      stage.at(424, 782, { size: 0.9, turn: -0.08 }, () => drawBackpack(stage));
      stage.at(786, 812, { size: 1.02 }, () => drawBear(stage));
    });
    stage.at(1012, 878, {}, () => drawCampfire(stage));
    stage.at(1168, 856, {}, () => drawMouseOnStump(stage));
    drawDroppedMarshmallows(stage);
    stage.subject('raccoon', 75, () => stage.at(208, 896, { size: 1.05 }, () => drawRaccoon(stage)));
    drawUndergrowth(stage);
  },
};
