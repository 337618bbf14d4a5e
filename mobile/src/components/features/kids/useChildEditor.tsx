import { childrenOf, JAR_KINDS, jarsOf, type Child } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { useFamilyStore } from '../../../stores/familyStore';
import { submitOrWarn } from '../../../stores/submitOrWarn';
import { confirm, toast } from '../../ui';
import { ChildSheet, type ChildProfile } from './ChildSheet';

interface ChildEditor {
  add: () => void;
  edit: (child: Child) => void;
  /** Draw it once, anywhere in the screen. */
  sheet: ReactElement;
}

/** Only what the parent changed is sent, so that another device's edit of the rest stands. */
function changedFields(before: ChildProfile, after: ChildProfile): Partial<ChildProfile> {
  return Object.fromEntries(
    Object.entries(after).filter(([field, value]) => before[field as keyof ChildProfile] !== value),
  );
}

/** Adds, edits and removes the family's children in a sheet. */
export function useChildEditor({ onRemoved }: { onRemoved?: () => void } = {}): ChildEditor {
  const { t } = useTranslation();
  const money = useMoney();
  const tables = useTables('children');
  const [open, setOpen] = useState<{ child?: Child }>();
  const child = open?.child;
  const close = (): void => setOpen(undefined);

  async function save(profile: ChildProfile): Promise<void> {
    const { ok } = await submitOrWarn(
      child
        ? { kind: 'child.edit', data: { childId: child.id, ...changedFields(child, profile) } }
        : { kind: 'child.add', data: profile },
    );
    if (!ok) return;
    close();
    if (!child) toast({ message: t('kids.profile.added', { name: profile.name }) });
  }

  async function remove({ id, name }: Child): Promise<void> {
    const jars = jarsOf(useFamilyStore.getState().state, id);
    const [save, spend, share] = JAR_KINDS.map((kind) => money.format(jars[kind].balanceMinor));
    const isConfirmed = await confirm({
      title: t('kids.remove.title', { name }),
      message: t('kids.remove.message', { name, save, spend, share }),
      confirmLabel: t('common.remove'),
      tone: 'danger',
    });
    if (!isConfirmed || !(await submitOrWarn({ kind: 'child.remove', data: { childId: id } })).ok) return;
    close();
    toast({ message: t('kids.remove.done', { name }) });
    onRemoved?.();
  }

  return {
    add: () => setOpen({}),
    edit: (picked) => setOpen({ child: picked }),
    sheet: (
      <ChildSheet
        visible={child ? child.id in tables.children : !!open}
        child={child}
        takenColours={childrenOf(tables).map(({ colour }) => colour)}
        onSave={save}
        onClose={close}
        onRemove={child && (() => remove(child))}
      />
    ),
  };
}
