import { WIDTH, arc } from '../../geometry';
import type { Scene } from '../../stage';
import { drawDucklingInTub, drawKitten, drawTortoise } from './discoveries';
import { drawPuppy } from './puppy';
import {
  drawBall,
  drawBubble,
  drawCherryTree,
  drawFence,
  drawFoodBowl,
  drawKennel,
  drawLawn,
  drawNeighbourhood,
  drawPawPrints,
  drawTulips,
} from './scenery';

const BUBBLES = [
  [296, 520, 18],
  [366, 340, 24],
  [420, 280, 14],
  [476, 206, 30],
  [550, 170, 16],
  [900, 190, 15],
  [960, 290, 29],
];

/** A puppy leaves its bath to chase a ball. Discoveries: duckling, kitten and tortoise. */
export const pet: Scene = {
  id: 'pet',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: WIDTH, height: 400 },
  horizon: 490,
  ground: { x: 200, y: 830, width: 640, height: 100 },
  sun: [1090, 120],
  lowSun: [960, 400],
  clouds: [
    [660, 100, 0.85],
    [1230, 210, 0.5],
  ],
  colours: {
    puppy: '#eba04a',
    puppyEar: '#99532e',
    kitten: '#9b9cb8',
    duck: '#ffd93d',
    tortoise: '#58bd92',
    shell: '#b5642f',
    tin: '#6f9fd6',
    bubble: '#c4ecf7',
    blossom: '#fbb4cb',
  },
  draw(stage) {
    stage.depth('far');
    drawNeighbourhood(stage);

    stage.depth('middle');
    drawFence(stage);
    drawLawn(stage);
    drawCherryTree(stage);
    stage.at(1090, 676, { size: 0.98 }, () => drawKennel(stage));
    for (const [x, y, radius] of BUBBLES) drawBubble(stage, x, y, radius);
    stage.subject('kitten', 50, () => stage.at(1100, 450, { size: 1.02 }, () => drawKitten(stage)));

    stage.depth('near');
    stage.fill(
      'M50 770 C40 736 300 730 330 766 C380 790 290 806 220 800 C150 816 30 804 50 770 Z',
      ['bubble', 'shallow'],
      { brush: 0 },
    );
    drawPawPrints(stage);
    stage.at(1190, 716, { size: 0.9 }, () => drawFoodBowl(stage));
    stage.shade(arc(610, 800, 200, 20), undefined, 0.3);
    stage.shade(arc(1080, 908, 116, 12), undefined, 0.3);
    stage.at(826, 790, { turn: -0.5 }, () => drawBall(stage));
    stage.subject('duckling', 25, () => stage.at(182, 766, {}, () => drawDucklingInTub(stage)));
    stage.subject('tortoise', 75, () => stage.at(1086, 898, {}, () => drawTortoise(stage)));
    stage.subject('puppy', 100, () => stage.at(620, 570, { size: 1.1, turn: -0.14 }, () => drawPuppy(stage)));
    drawTulips(stage);
  },
};
