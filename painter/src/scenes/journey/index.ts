import { WIDTH } from '../../geometry';
import type { Scene } from '../../stage';
import { bird } from '../props';
import { drawFlamingo, drawHippo, drawHotAirBalloon } from './discoveries';
import { drawBridge, drawDesert, drawRipple, drawRiver, drawRiverBank } from './riverValley';
import { drawEngine, drawLuggageWagon, drawSteam } from './train';

/** A zebra drives a steam train to the pyramids. A hippo has rescued the hat and the suitcase that fell off. */
export const journey: Scene = {
  id: 'journey',
  setting: 'outdoors',
  sky: { x: 0, y: 0, width: WIDTH, height: 430 },
  horizon: 510,
  ground: { x: 420, y: 880, width: 300, height: 55 },
  sun: [270, 136],
  lowSun: [296, 250],
  clouds: [[910, 84, 0.45]],
  colours: {
    far: '#e9a9a4',
    pyramid: '#f0b04e',
    stone: '#dd9c6a',
    basket: '#d9a057',
    engine: '#1c9c78',
    iron: '#4a4468',
    muzzle: '#a79fba',
    flamingo: '#fb6f9c',
    hippo: '#9782c9',
  },
  draw(stage): void {
    stage.depth('far');
    drawDesert(stage);
    bird(stage, 956, 250, 0.6, -0.1);

    stage.depth('middle');
    drawRiver(stage);
    drawBridge(stage);
    drawSteam(stage);
    stage.subject('balloon', 25, () => stage.at(1120, 142, { turn: 0.03 }, () => drawHotAirBalloon(stage)));
    stage.subject('train', 100, () => {
      stage.at(246, 624, { size: 0.94 }, () => drawLuggageWagon(stage));
      stage.at(700, 624, { size: 1.04 }, () => drawEngine(stage));
    });

    stage.depth('near');
    drawRiverBank(stage);
    drawRipple(stage, 176, 916, 44);
    stage.subject('flamingo', 50, () => stage.at(180, 920, { size: 0.88 }, () => drawFlamingo(stage)));
    stage.subject('hippo', 75, () => stage.at(966, 888, { size: 1.04 }, () => drawHippo(stage)));
    drawRipple(stage, 1034, 886, 156);
  },
};
