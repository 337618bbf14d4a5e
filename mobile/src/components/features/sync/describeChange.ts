import { formatAmount, type Change, type ChangeData, type FamilyState } from '@paintjar/core';
import { LESSONS } from '../../../content/lessons';
import { deviceLocale, i18n, weekdayName } from '../../../i18n';
import { getJarName } from '../jars/formatting';
import { getTimeZoneCity } from '../settings/timeZoneOptions';

export interface NameSources {
  tables: Pick<FamilyState, 'children' | 'jars' | 'questlines' | 'chores'>;
  /** Refused changes that would have created rows which `tables` therefore lacks. */
  refusedChanges: Change[];
}

function findCreationData(
  id: string,
  { refusedChanges }: NameSources,
): { name?: string; title?: string; childId?: string | null } {
  const change = refusedChanges.find((refusedChange) => refusedChange.id === id);
  const isCreation =
    change?.kind === 'child.add' || change?.kind === 'questline.create' || change?.kind === 'chore.create';
  return isCreation ? change.data : {};
}

function getChildName(id: string, sources: NameSources): string {
  return sources.tables.children[id]?.name ?? findCreationData(id, sources).name ?? i18n.t('sync.gone.child');
}

function getQuestlineName(id: string, sources: NameSources): string {
  const title = sources.tables.questlines[id]?.title ?? findCreationData(id, sources).title;
  return title ? i18n.t('sync.quoted', { text: title }) : i18n.t('sync.gone.goal');
}

function getChoreName(id: string, sources: NameSources): string {
  const { title, childId } = sources.tables.chores[id] ?? findCreationData(id, sources);
  return title
    ? i18n.t('sync.childsChore', { title, child: getChildName(childId, sources) })
    : i18n.t('sync.gone.chore');
}

function listFamilyEdits({ name, currency, timeZone, pinHash }: ChangeData<'family.edit'>): string {
  const edits = [
    name && i18n.t('sync.familyDetails.name', { value: name }),
    currency && i18n.t('sync.familyDetails.currency', { value: currency }),
    timeZone && i18n.t('sync.familyDetails.timeZone', { value: getTimeZoneCity(timeZone) }),
    pinHash && i18n.t('sync.familyDetails.pinHash'),
  ];
  return edits.filter(Boolean).join(', ');
}

/** Returns one sentence for the parent. Amounts are formatted in `change.currency`, in which they were entered. */
export function describeChange(change: Change, sources: NameSources): string {
  const { t } = i18n;
  const { kind, data } = change;
  const formatMinor = (minor: number): string => formatAmount(minor, change.currency, deviceLocale());
  const child = 'childId' in data && data.childId ? getChildName(data.childId, sources) : undefined;
  const goal = 'questlineId' in data && data.questlineId ? getQuestlineName(data.questlineId, sources) : undefined;
  const chore = 'choreId' in data ? getChoreName(data.choreId, sources) : undefined;

  switch (kind) {
    case 'family.create':
    case 'child.add':
    case 'paintStyle.add':
      return t(`sync.changes.${kind}`, { name: data.name });
    case 'family.edit':
      return t('sync.changes.family.edit', { details: listFamilyEdits(data) });
    case 'jar.add':
    case 'jar.spend':
    case 'jar.give':
      return t(`sync.changes.${kind}`, { child, jar: getJarName(data.jar), amount: formatMinor(data.amountMinor) });
    case 'jar.move': {
      const jars = { jar: getJarName(data.from), otherJar: getJarName(data.to) };
      return t('sync.changes.jar.move', { child, ...jars, amount: formatMinor(data.amountMinor) });
    }
    case 'jar.count':
      return t('sync.changes.jar.count', { child, jar: getJarName(data.jar), amount: formatMinor(data.countedMinor) });
    case 'payday.mark':
    case 'payday.undo': {
      const amount = 'owedMinor' in data ? formatMinor(data.owedMinor) : undefined;
      if (!('jarId' in data)) return t(`sync.changes.${kind}_goal`, { goal, amount });
      const jar = sources.tables.jars[data.jarId];
      if (!jar) return t(`sync.changes.${kind}_gone`, { amount });
      return t(`sync.changes.${kind}`, {
        child: getChildName(jar.childId, sources),
        jar: getJarName(jar.kind),
        amount,
      });
    }
    case 'questline.create':
      return t('sync.changes.questline.create', { title: data.title, amount: formatMinor(data.targetMinor) });
    case 'questline.edit':
      if (!data.targetMinor) return t('sync.changes.questline.edit', { goal });
      return t('sync.changes.questline.edit_amount', { goal, amount: formatMinor(data.targetMinor) });
    case 'deposit.log':
      return t(`sync.changes.deposit.${child ? 'log_child' : 'log'}`, {
        child,
        goal,
        amount: formatMinor(data.amountMinor),
      });
    case 'deposit.delete':
      return goal ? t('sync.changes.deposit.delete_goal', { goal }) : t('sync.changes.deposit.delete');
    case 'chore.create':
      return t('sync.changes.chore.create', { child, title: data.title, amount: formatMinor(data.rewardMinor) });
    case 'chore.edit':
      if (!data.rewardMinor) return t('sync.changes.chore.edit', { chore });
      return t('sync.changes.chore.edit_amount', { chore, amount: formatMinor(data.rewardMinor) });
    case 'chore.mark':
      return t('sync.changes.chore.mark', { chore, amount: formatMinor(data.rewardMinor) });
    case 'allowance.set':
      return t('sync.changes.allowance.set', {
        child,
        amount: formatMinor(data.amountMinor),
        weekday: weekdayName(data.weekday),
      });
    case 'interest.set':
      return t('sync.changes.interest.set', { child, rate: (data.weeklyRateBp / 100).toLocaleString(deviceLocale()) });
    case 'split.set':
      return t('sync.changes.split.set', { child, spend: data.spendPercent, share: data.sharePercent });
    case 'lesson.complete': {
      const lesson = LESSONS.find(({ id }) => id === data.lessonId);
      return t('sync.changes.lesson.complete', { name: lesson ? t(`lessonTexts.${lesson.id}.title`) : data.lessonId });
    }
    default:
      return t(`sync.changes.${kind}`, { child, goal, chore });
  }
}
