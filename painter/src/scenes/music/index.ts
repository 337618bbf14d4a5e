import { HEIGHT, WIDTH } from '../../geometry';
import type { Scene } from '../../stage';
import { drawGroundShadow } from '../props/figures';
import { drawFrog, drawPenguin, drawPig } from './discoveries';
import { drawLion } from './lion';
import {
  drawBandstand,
  drawBeamedNotes,
  drawChick,
  drawConductor,
  drawFlowerBorder,
  drawLoudspeaker,
  drawNote,
  drawPark,
  drawPlatform,
  drawSkyline,
} from './scenery';

const NOTES = [
  [306, 150, -0.2, 'plum', drawBeamedNotes],
  [392, 112, 0.2, 'hero', drawNote],
  [212, 184, -0.3, 'fur', drawNote],
  [1040, 330, 0.2, 'plum', drawNote],
  [1180, 320, 0.15, 'hero', drawBeamedNotes],
  [950, 170, -0.1, 'blue', drawBeamedNotes],
] as const;

/** A lion's band plays in the park while the mouse conducts. Discoveries: frog, penguin and pig. */
export const music: Scene = {
  id: 'music',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: WIDTH, height: 420 },
  horizon: 580,
  ground: { x: 180, y: 860, width: 920, height: 70 },
  sun: [1130, 126],
  lowSun: [1110, 390],
  clouds: [[110, 80, 0.5]],
  colours: {
    backdrop: '#4f4cb0',
    timber: '#e3b06e',
    lion: '#ffc857',
    mane: '#cf5a24',
    frog: '#62bf4a',
    pig: '#fbafbd',
    penguin: '#323c66',
  },
  draw(stage) {
    stage.depth('far');
    drawSkyline(stage);

    stage.depth('middle');
    drawPark(stage);
    stage.at(640, 668, {}, () => drawBandstand(stage));
    drawPlatform(stage);
    stage.at(140, 690, {}, () => drawLoudspeaker(stage));
    for (const [x, y, rotation, role, drawSymbol] of NOTES)
      stage.at(x, y, { turn: rotation }, () => drawSymbol(stage, role));

    stage.depth('near');
    for (const [x, y] of [
      [326, 752],
      [660, 772],
      [1040, 750],
    ])
      drawGroundShadow(stage, x, y, 126);
    stage.subject('frog', 25, () => stage.at(138, 440, {}, () => drawFrog(stage)));
    stage.subject('penguin', 50, () => stage.at(1060, 750, { size: 1.05 }, () => drawPenguin(stage)));
    stage.subject('pig', 75, () => stage.at(336, 750, {}, () => drawPig(stage)));
    stage.subject('lion', 100, () => stage.at(656, 772, { size: 1.04 }, () => drawLion(stage)));
    stage.at(660, 922, { size: 1.2 }, () => drawConductor(stage));
    for (const [x, y, rotation] of [
      [790, 922, -0.15],
      [880, 918, 0.15],
      [970, 912, -0.1],
    ]) {
      stage.at(x, y, { turn: rotation, flip: true }, () => drawChick(stage));
    }
    stage.at(WIDTH / 2, HEIGHT, {}, () => drawFlowerBorder(stage));
  },
};
