import { WIDTH } from '../../geometry';
import type { Scene } from '../../stage';
import { bird } from '../props';
import { drawGroundShadow } from '../props/figures';
import { drawTreehouse } from './cabin';
import { drawGiraffe, drawSloth, drawSquirrel, drawSwingRopes } from './discoveries';
import { drawClearing, drawDistantHills, drawOak, drawUndergrowth } from './scenery';

/** The mouse welcomes visitors to a new treehouse. Discoveries: sloth, squirrel and giraffe. */
export const treehouse: Scene = {
  id: 'treehouse',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: WIDTH, height: 560 },
  horizon: 650,
  ground: { x: 300, y: 850, width: 880, height: 80 },
  sun: [1130, 130],
  lowSun: [950, 560],
  clouds: [
    [110, 420, 0.55],
    [1200, 470, 0.5],
    [920, 480, 0.45],
  ],
  colours: {
    timber: '#e3b06e',
    sloth: '#c49a68',
    giraffe: '#ffc94a',
    patch: '#c0662c',
    squirrel: '#d9662e',
  },
  draw(stage) {
    stage.depth('far');
    drawDistantHills(stage);

    stage.depth('middle');
    drawClearing(stage);
    drawOak(stage);
    bird(stage, 1096, 268, 0.7, -0.2, 'gold');

    stage.depth('near');
    drawGroundShadow(stage, 196, 868, 104);
    drawGroundShadow(stage, 1090, 836, 64);
    stage.subject('sloth', 25, () => stage.at(212, 184, { turn: 0.05 }, () => drawSloth(stage)));
    stage.at(1060, 744, { turn: 0.1 }, () => {
      drawSwingRopes(stage);
      stage.subject('squirrel', 50, () => drawSquirrel(stage));
    });
    stage.subject('giraffe', 75, () => stage.at(200, 866, { size: 0.94 }, () => drawGiraffe(stage)));
    stage.subject('treehouse', 100, () => stage.at(652, 516, {}, () => drawTreehouse(stage)));
    drawUndergrowth(stage);
  },
};
