import { arc } from '../../geometry';
import type { Scene } from '../../stage';
import { bird, land, tree } from '../props';
import { appleTree, farHills, lane, verge } from './countryside';
import { fox, kite, village } from './discoveries';
import { bicycle } from './rider';

/** A rabbit rides a new bike over the hill, with a kite, a village and a fox to find. */
export const bike: Scene = {
  id: 'bike',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: 1000, height: 400 },
  horizon: 520,
  ground: { x: 140, y: 830, width: 860, height: 100 },
  sun: [810, 150],
  lowSun: [830, 400],
  clouds: [
    [470, 104, 0.8],
    [930, 322, 0.7],
    [330, 356, 0.55],
  ],
  draw(stage) {
    stage.depth('far');
    farHills(stage);

    stage.depth('middle');
    land(
      stage,
      'M-20 520 C100 480 260 496 400 560 C540 620 700 650 900 650 C1040 650 1180 620 1300 630',
      ['field+0.8', 'field', 'field+0.6'],
      { to: 860, brush: 0.25 },
    );
    stage.line('M176 592 C150 626 300 622 290 656 C280 690 90 680 60 790', [12, 20, 32, 60], 'sand', { brush: 0 });
    tree(stage, 34, 560, 0.8, 'deep', true);
    tree(stage, 320, 566, 0.75, 'leaf');
    tree(stage, 286, 604, 0.6, 'deep', true);
    stage.subject('village', 50, () => village(stage));
    tree(stage, 60, 690, 0.9, 'leaf');
    tree(stage, 968, 690, 0.85, 'leaf');

    stage.depth('near');
    appleTree(stage);
    lane(stage);
    stage.at(620, 822, { turn: -0.11 }, () => stage.shade(arc(-14, 0, 290, 17), undefined, 0.42));
    stage.line('M226 128 C250 300 310 470 371 560', 2.4, 'ink+1.5');
    stage.subject('kite', 25, () => kite(stage));
    bird(stage, 646, 226, 0.62, -0.15, 'gold');
    stage.subject('bicycle', 100, () => stage.at(636, 820, { size: 0.98, turn: -0.1 }, () => bicycle(stage)));
    stage.shade(arc(1100, 852, 96, 12), undefined, 0.4);
    stage.subject('fox', 75, () => stage.at(1086, 850, { size: 0.98 }, () => fox(stage)));
    verge(stage);
  },
};
