import type { Random } from '../geometry';
import type { MediumId } from '../recipe';
import type { Composition } from '../stage/compose';
import { chalk } from './chalk';
import { crayon } from './crayon';
import { glass } from './glass';
import { oil } from './oil';
import { papercut } from './papercut';
import { pencil } from './pencil';
import type { Sheet } from './raster/sheet';
import { watercolour } from './watercolour';

type Medium = (composition: Composition, random: Random) => Sheet;

export const MEDIA: Record<MediumId, Medium> = { watercolour, oil, crayon, papercut, glass, chalk, pencil };
