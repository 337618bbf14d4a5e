import { WIDTH } from '../../geometry';
import type { Scene } from '../../stage';
import { drawGroundShadow } from '../props/figures';
import { drawAlien, drawJumpingCow, drawPanda } from './discoveries';
import { drawExhaust, drawShip } from './ship';
import { drawAlienWorld, drawComet, drawEarth, drawMilkyWay, drawRingedPlanet, drawSaucer, drawStars } from './space';

/** The mouse flies past a waving alien, a panda who has caught a star, and the cow that jumped over the moon. */
export const rocket: Scene = {
  id: 'rocket',
  setting: 'space',
  sky: { x: 0, y: 0, width: WIDTH, height: 760 },
  horizon: 820,
  ground: { x: 420, y: 850, width: 480, height: 80 },
  sun: [520, 100],
  colours: {
    skyTop: '#151c66',
    skyMid: '#232c90',
    nebula: '#b062d6',
    crust: '#f0879f',
    alien: '#86d94e',
    steel: '#b9c2de',
    visor: '#aee6f5',
    patch: '#4a4166',
    smoke: '#f3e6ff',
    ocean: '#3a9be8',
  },
  draw(stage): void {
    stage.depth('far');
    drawMilkyWay(stage);

    stage.depth('middle');
    drawStars(stage);
    stage.at(1130, 150, { turn: -0.3 }, () => drawRingedPlanet(stage));
    stage.at(160, 570, { turn: 0.2, size: 1.15 }, () => drawEarth(stage));
    stage.at(510, 286, { turn: -0.35 }, () => drawComet(stage));
    stage.line('M770 420 C860 410 950 480 930 530 C910 570 860 530 900 500 C950 466 1010 510 1090 490', 7, 'steel+1');
    stage.subject('cow', 25, () => stage.at(226, 186, {}, () => drawJumpingCow(stage)));
    stage.subject('panda', 50, () => stage.at(1110, 470, { turn: 0.3, size: 0.98 }, () => drawPanda(stage)));
    drawAlienWorld(stage);
    drawExhaust(stage);

    stage.depth('near');
    drawGroundShadow(stage, 800, 836, 90);
    stage.at(800, 832, { size: 0.95, turn: -0.06 }, () => drawSaucer(stage));
    drawGroundShadow(stage, 1070, 902, 110);
    stage.subject('rocket', 100, () => stage.at(680, 400, { turn: 0.62, size: 1.04 }, () => drawShip(stage)));
    stage.subject('alien', 75, () => stage.at(1040, 900, { size: 1.06 }, () => drawAlien(stage)));
  },
};
