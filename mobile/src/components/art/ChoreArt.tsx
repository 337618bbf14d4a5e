import { memo, type ComponentType, type ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import {
  AnyChore,
  BrushTeeth,
  DoHomework,
  DoLaundry,
  FeedPet,
  HelpCook,
  LayTable,
  MakeBed,
  ReadBook,
  SweepFloor,
  TidyToys,
  WashDishes,
} from './chores/indoors';
import { TakeBinOut, WalkDog, WashCar, WaterPlants } from './chores/outdoors';
import { Canvas } from './drawing';
import { paint } from './paint';

export const CHORE_ICONS = [
  'bed',
  'toys',
  'teeth',
  'dishes',
  'table',
  'laundry',
  'pet',
  'dogWalk',
  'plants',
  'bin',
  'sweep',
  'homework',
  'reading',
  'cooking',
  'car',
  'star',
] as const;

export type ChoreIcon = (typeof CHORE_ICONS)[number];

const TILES: Record<ChoreIcon, { Picture: ComponentType; ground: string }> = {
  bed: { Picture: MakeBed, ground: paint.lilacWash },
  toys: { Picture: TidyToys, ground: paint.butterWash },
  teeth: { Picture: BrushTeeth, ground: paint.sky },
  dishes: { Picture: WashDishes, ground: paint.skyWash },
  table: { Picture: LayTable, ground: paint.peachWash },
  laundry: { Picture: DoLaundry, ground: paint.roseWash },
  pet: { Picture: FeedPet, ground: paint.mintWash },
  dogWalk: { Picture: WalkDog, ground: paint.skyWash },
  plants: { Picture: WaterPlants, ground: paint.butterWash },
  bin: { Picture: TakeBinOut, ground: paint.peachWash },
  sweep: { Picture: SweepFloor, ground: paint.lilacWash },
  homework: { Picture: DoHomework, ground: paint.roseWash },
  reading: { Picture: ReadBook, ground: paint.mintWash },
  cooking: { Picture: HelpCook, ground: paint.sand },
  car: { Picture: WashCar, ground: paint.skyWash },
  star: { Picture: AnyChore, ground: paint.lilacWash },
};

/** A chore with no icon, or with one that this version does not know, gets the star. */
export const ChoreArt = memo(function ChoreArt({ icon, size }: { icon: string | null; size: number }): ReactElement {
  const { Picture, ground } = TILES[CHORE_ICONS.find((known) => known === icon) ?? 'star'];
  return (
    <Canvas size={size}>
      <Rect width={100} height={100} rx={24} fill={ground} />
      <Picture />
    </Canvas>
  );
});
