import { lerp } from '../geometry/maths';
import { appearance, convertOklchToRgb, mix, multiplyColours, shift, type Rgb } from './rgb';

interface MoodDefinition {
  gradeColour: (colour: Rgb) => Rgb;
  /** Strength of the grade on subjects, motifs and light sources, from 0 to 1. Other scenery gets 1. */
  subjectStrength: number;
}

const SEPIA_HUE = 70;

function softenColour(colour: Rgb): Rgb {
  const { lightness, chroma, hue } = appearance(colour);
  return convertOklchToRgb(Math.max(lightness, lerp(lightness, 0.95, 0.45)), Math.min(chroma * 0.85, 0.085), hue);
}

function applyFilter(colour: Rgb, filter: Rgb, haze: Rgb): Rgb {
  return mix(multiplyColours(colour, filter), haze, 0.38);
}

function convertToSepia(colour: Rgb, chroma: number): Rgb {
  return convertOklchToRgb(appearance(colour).lightness, chroma, SEPIA_HUE);
}

export const MOODS = {
  natural: { gradeColour: (colour) => colour, subjectStrength: 0 },
  bright: { gradeColour: (colour) => shift(colour, -0.02, 1.7), subjectStrength: 0.5 },
  pastel: { gradeColour: softenColour, subjectStrength: 0.3 },
  moody: { gradeColour: (colour) => multiplyColours(colour, [0.56, 0.54, 0.74]), subjectStrength: 0.15 },
  warm: { gradeColour: (colour) => applyFilter(colour, [1, 0.88, 0.68], [1, 0.66, 0.36]), subjectStrength: 0.2 },
  cool: { gradeColour: (colour) => applyFilter(colour, [0.74, 0.92, 1], [0.55, 0.75, 1]), subjectStrength: 0.2 },
  vintage: { gradeColour: (colour) => mix(colour, convertToSepia(colour, 0.055), 0.82), subjectStrength: 0.8 },
  monochrome: { gradeColour: (colour) => shift(colour, 0, 0), subjectStrength: 1 },
} satisfies Record<string, MoodDefinition>;

export type Mood = keyof typeof MOODS;
