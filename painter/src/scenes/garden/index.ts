import { WIDTH, arc } from '../../geometry';
import type { Scene } from '../../stage';
import {
  drawBeeTrail,
  drawLawn,
  drawButterfly,
  drawFlowerBed,
  drawHollyhock,
  drawFlowerFields,
  drawMeadow,
  drawSeedling,
  drawWaterDrops,
  drawToadstool,
} from './scenery';
import { drawBee, drawHedgehog, drawSnail } from './discoveries';
import { drawSunflower } from './sunflower';

/** A sunflower waters seedlings. Discoveries: bee, snail and hedgehog, each carrying a gift. */
export const garden: Scene = {
  id: 'garden',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: WIDTH, height: 440 },
  horizon: 510,
  ground: { x: 480, y: 820, width: 660, height: 110 },
  sun: [1110, 130],
  lowSun: [1030, 410],
  clouds: [
    [1150, 330, 0.7],
    [350, 80, 0.55],
    [900, 90, 0.45],
  ],
  colours: {
    petal: '#ffcd29',
    seedhead: '#f6b85c',
    stalk: '#4aa64f',
    lavender: '#b296e6',
    wing: '#c9ebf7',
    snout: '#f7d7ab',
    snail: '#ffd98a',
  },
  draw(stage) {
    stage.depth('far');
    drawFlowerFields(stage);

    stage.depth('middle');
    drawMeadow(stage);
    drawBeeTrail(stage);
    stage.at(950, 290, { turn: 0.4, size: 0.9 }, () => drawButterfly(stage, 'pink'));
    stage.at(916, 400, { turn: -0.4, size: 0.6 }, () => drawButterfly(stage, 'plum+1'));
    stage.subject('bee', 25, () => stage.at(214, 250, { size: 0.98, turn: -0.14 }, () => drawBee(stage)));

    stage.depth('near');
    drawLawn(stage);
    drawHollyhock(stage, 62, 570, 'pink-0.5');
    stage.at(1124, 830, { size: 0.9 }, () => drawToadstool(stage));
    stage.at(1204, 868, { size: 0.36, turn: 0.15 }, () => drawToadstool(stage));
    drawSeedling(stage, 800, 104, 'plum+1');
    drawSeedling(stage, 892, 118, 'white');
    drawSeedling(stage, 984, 110, 'pink-0.5');
    drawWaterDrops(stage);
    stage.shade(arc(300, 884, 180, 12), undefined, 0.3);
    stage.subject('snail', 50, () => stage.at(1124, 660, {}, () => drawSnail(stage)));
    stage.subject('hedgehog', 75, () => stage.at(200, 882, {}, () => drawHedgehog(stage)));
    stage.subject('sunflower', 100, () => stage.at(610, 866, {}, () => drawSunflower(stage)));
    drawFlowerBed(stage);
  },
};
