import type { Intent } from '../changes/kinds';
import { childrenOf, jarsOf } from '../family/selectors';
import { JAR_KINDS, type Child, type Jar, type Owing, type Questline } from '../model/rows';
import { oldestFirst, type FamilyState } from '../model/state';

export interface Payday {
  totalMinor: number;
  children: { child: Child; jars: Jar[]; owedMinor: number }[];
  questlines: Questline[];
}

function totalOwed(rows: readonly Pick<Owing, 'owedMinor'>[]): number {
  return rows.reduce((sum, { owedMinor }) => sum + owedMinor, 0);
}

/** The cash that the parent still has to hand over. */
export function paydayOf(state: Pick<FamilyState, 'children' | 'jars' | 'questlines'>): Payday {
  const children = childrenOf(state).flatMap((child) => {
    const all = jarsOf(state, child.id);
    const jars = JAR_KINDS.map((kind) => all[kind]).filter((jar) => jar.owedMinor > 0);
    return jars.length > 0 ? [{ child, jars, owedMinor: totalOwed(jars) }] : [];
  });
  const questlines = Object.values(state.questlines)
    .filter((questline) => questline.owedMinor > 0)
    .sort(oldestFirst);
  return { totalMinor: totalOwed([...children, ...questlines]), children, questlines };
}

export function handOver(row: Jar | Questline): Intent {
  const upToMinor = row.promisedMinor;
  return {
    kind: 'payday.mark',
    data: 'kind' in row ? { jarId: row.id, upToMinor } : { questlineId: row.id, upToMinor },
  };
}

/** Reverses `handOver(row)`. `row` holds the totals from before that change. */
export function undoHandOver(row: Jar | Questline): Intent {
  const payday = { upToMinor: row.promisedMinor, owedMinor: row.owedMinor };
  return {
    kind: 'payday.undo',
    data:
      'kind' in row
        ? { ...payday, jarId: row.id, totalMinor: row.balanceMinor }
        : { ...payday, questlineId: row.id, totalMinor: row.savedMinor },
  };
}
