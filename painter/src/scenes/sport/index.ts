import { WIDTH } from '../../geometry';
import type { Scene } from '../../stage';
import { drawGroundShadow } from '../props/figures';
import { drawGoalkeeper, drawHurdler, drawKangaroo } from './discoveries';
import { drawBannerPlane, drawGoal, drawGrandstand, drawParkland, drawPitch, drawTrophy } from './stadium';
import { drawCheetah, drawFootball } from './striker';

/** A cheetah shoots at a rhino's goal on sports day. The mouse has already climbed into the trophy. */
export const sport: Scene = {
  id: 'sport',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: WIDTH, height: 380 },
  horizon: 450,
  ground: { x: 340, y: 800, width: 640, height: 130 },
  sun: [830, 130],
  lowSun: [780, 300],
  clouds: [[1130, 100, 0.65]],
  colours: {
    track: '#ee8f6c',
    cheetah: '#f9b336',
    spot: '#64391f',
    ostrich: '#f58f92',
    plumage: '#4a4166',
    rhino: '#8f9ab8',
    kangaroo: '#cf7f45',
    tennisBall: '#eef23f',
  },
  draw(stage): void {
    stage.depth('far');
    drawParkland(stage);

    stage.depth('middle');
    stage.at(190, 120, { turn: 0.03 }, () => drawBannerPlane(stage));
    stage.at(900, 466, { size: 0.96 }, () => drawGrandstand(stage));
    drawPitch(stage);
    stage.subject('ostrich', 25, () => stage.at(190, 562, {}, () => drawHurdler(stage)));
    stage.at(1078, 692, { size: 0.9 }, () => drawGoal(stage));
    drawGroundShadow(stage, 1094, 726, 80);
    stage.subject('rhino', 50, () => stage.at(1100, 716, { size: 0.9, turn: -0.14 }, () => drawGoalkeeper(stage)));

    stage.depth('near');
    drawGroundShadow(stage, 580, 866, 120);
    drawGroundShadow(stage, 190, 912, 110);
    drawGroundShadow(stage, 1090, 922, 60);
    stage.at(1090, 922, { size: 0.9 }, () => drawTrophy(stage));
    stage.subject('cheetah', 100, () => {
      stage.at(580, 862, { size: 1.06 }, () => drawCheetah(stage));
      stage.at(846, 574, { turn: 0.3 }, () => drawFootball(stage));
    });
    stage.subject('kangaroo', 75, () => stage.at(180, 910, {}, () => drawKangaroo(stage)));
  },
};
