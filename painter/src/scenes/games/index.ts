import type { Scene } from '../../stage';
import { drawGroundShadow } from '../props/figures';
import { drawDinosaur, drawPopcorn, drawRobot } from './discoveries';
import { drawOctopus } from './octopus';
import { drawBlock } from './pieces';
import {
  WINDOW,
  drawCurtains,
  drawRug,
  drawShelf,
  drawSofa,
  drawStringLights,
  drawTable,
  drawWallAndFloor,
  drawWindowView,
} from './room';

/** An octopus plays every game at once. Discoveries: robot, dinosaur and the popcorn that the mouse sits in. */
export const games: Scene = {
  id: 'games',
  setting: 'indoors',
  sky: WINDOW,
  horizon: 330,
  ground: { x: 80, y: 860, width: 880, height: 70 },
  sun: [244, 284],
  colours: {
    skyTop: '#3b3f9e',
    skyMid: '#6a5cc0',
    skyPale: '#d586bd',
    skyLow: '#ffb877',
    wall: '#b2dff0',
    panel: '#f9bfa6',
    floor: '#e6b271',
    octopus: '#b565d2',
    metal: '#79b0e3',
    dinosaur: '#55b95c',
  },
  draw(stage) {
    stage.depth('far');
    drawWindowView(stage);

    stage.depth('middle');
    drawWallAndFloor(stage);
    stage.at(200, 88, {}, () => drawCurtains(stage));
    drawStringLights(stage);
    stage.at(1104, 262, {}, () => drawShelf(stage));
    drawRug(stage);
    stage.at(640, 700, {}, () => drawSofa(stage));

    stage.depth('near');
    stage.at(640, 796, {}, () => drawTable(stage));
    drawGroundShadow(stage, 190, 822, 140);
    drawGroundShadow(stage, 1100, 708, 110);
    drawGroundShadow(stage, 1050, 916, 84);
    ['hero', 'gold', 'plum'].forEach((role, index) =>
      drawBlock(stage, 294 + (index % 2) * 9, 796 - index * 56, (index % 2) * 0.05, role),
    );
    stage.subject('octopus', 100, () => stage.at(640, 346, {}, () => drawOctopus(stage)));
    stage.subject('robot', 25, () => stage.at(162, 820, {}, () => drawRobot(stage)));
    stage.subject('dinosaur', 50, () => stage.at(1100, 706, { size: 0.96 }, () => drawDinosaur(stage)));
    stage.subject('popcorn', 75, () => stage.at(1050, 914, { size: 0.86 }, () => drawPopcorn(stage)));
  },
};
