import { WIDTH, arc } from '../../geometry';
import type { Scene } from '../../stage';
import { bird, land } from '../props';
import { beach, bunting, duneGrass, headland, sandcastle, shells, surf, swell } from './shore';
import { crab, lighthouse, sailboat, whale } from './subjects';

/** A lighthouse on a headland, with a sailboat, a whale and a crab to find. */
export const seaside: Scene = {
  id: 'seaside',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: WIDTH, height: 420 },
  horizon: 470,
  ground: { x: 120, y: 820, width: 1000, height: 110 },
  sun: [200, 160],
  lowSun: [330, 390],
  clouds: [
    [560, 160, 1.05],
    [1150, 250, 0.95],
    [330, 320, 0.62],
    [760, 350, 0.5],
    [40, 350, 0.5],
  ],
  draw(stage) {
    stage.depth('far');
    land(stage, 'M-20 440 C40 400 90 404 140 436 C190 420 250 440 330 474', ['far', 'far+1'], { to: 490 });
    stage.fill('M-20 470 L1300 470 1300 600 -20 600 Z', ['seaDeep', 'sea'], { brush: 0, land: true });
    bird(stage, 690, 262, 0.85, -0.1);
    bird(stage, 1110, 108, 0.7, 0.1);
    bird(stage, 400, 84, 0.55, -0.2);

    stage.depth('middle');
    swell(stage, 506, 56, ['sea', 'sea-0.6'], 620);
    stage.subject('sailboat', 25, () => stage.at(580, 540, { size: 0.95, turn: -0.06 }, () => sailboat(stage)));
    swell(stage, 544, 72, ['sea+0.8', 'sea'], 720);
    stage.subject('whale', 50, () => stage.at(296, 640, { size: 1.08, turn: -0.04 }, () => whale(stage)));
    swell(stage, 640, 96, ['sea+1.8', 'shallow'], 800);
    headland(stage);
    bunting(stage);
    stage.subject('lighthouse', 100, () => stage.at(905, 556, { size: 1.03 }, () => lighthouse(stage)));
    surf(stage);
    swell(stage, 714, 120, ['shallow', 'shallow+1.8'], 860);

    stage.depth('near');
    beach(stage);
    stage.at(290, 892, { size: 0.98 }, () => sandcastle(stage));
    stage.shade(arc(790, 896, 124, 15), undefined, 0.3);
    stage.subject('crab', 75, () => stage.at(770, 846, { size: 1.08, turn: -0.05 }, () => crab(stage)));
    shells(stage);
    duneGrass(stage);
  },
};
