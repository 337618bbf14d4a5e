import { PAINTING_HEIGHT, PAINTING_WIDTH } from '@paintjar/core';

export const WIDTH = PAINTING_WIDTH;
export const HEIGHT = PAINTING_HEIGHT;
export const TAU = Math.PI * 2;

export function clamp(value: number, low = 0, high = 1): number {
  return value < low ? low : value > high ? high : value;
}

export function lerp(from: number, to: number, share: number): number {
  return from + (to - from) * share;
}

/** Eases from 0 at `from` to 1 at `to`. */
export function smoothstep(from: number, to: number, value: number): number {
  const share = clamp((value - from) / (to - from));
  return share * share * (3 - 2 * share);
}

export function distanceToBorder(x: number, y: number): number {
  return Math.min(x, y, WIDTH - x, HEIGHT - y);
}
