import type { Weather } from '../recipe';
import { mix, multiplyColours, shift, type Rgb } from './rgb';

const FOG_COLOUR: Rgb = [0.9, 0.91, 0.96];

/** The grade that each weather applies at full strength to the sky. */
export const WEATHER_GRADES: Partial<Record<Weather, (colour: Rgb) => Rgb>> = {
  rain: (colour) => multiplyColours(shift(colour, 0, 0.45), [0.72, 0.78, 0.9]),
  storm: (colour) => multiplyColours(shift(colour, 0, 0.4), [0.42, 0.44, 0.62]),
  snow: (colour) => multiplyColours(shift(colour, 0, 0.8), [0.86, 0.88, 0.99]),
  fog: (colour) => mix(colour, FOG_COLOUR, 0.78),
};
