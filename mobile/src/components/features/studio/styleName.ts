import { isPresetStyle, type FamilyState } from '@paintjar/core';
import { presetName } from '../painting/paintingWords';

export function getStyleName({ paintStyles }: Pick<FamilyState, 'paintStyles'>, styleId: string): string {
  return isPresetStyle(styleId) ? presetName(styleId) : paintStyles[styleId].name;
}
