import { childrenOf, jarsOf } from '@paintjar/core';
import { memo, type ReactElement } from 'react';
import { useMoney } from '../../../hooks/useMoney';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Avatar, Chip, Field } from '../../ui';
import { ChipScroller } from './ChipScroller';

interface SourcePickerProps {
  /** The child whose Save jar pays, or null for family cash. */
  value: string | null;
  onChange: (childId: string | null) => void;
}

export const SourcePicker = memo(function SourcePicker({ value, onChange }: SourcePickerProps): ReactElement | null {
  const { t } = useTranslation();
  const { format } = useMoney();
  const tables = useTables('children', 'jars');
  const children = childrenOf(tables);
  if (children.length === 0 && value === null) return null;

  const label = t('questlines.sheet.source');
  const child = children.find(({ id }) => id === value);
  const hint =
    child &&
    t('questlines.sheet.jarBalance', { name: child.name, amount: format(jarsOf(tables, child.id).save.balanceMinor) });
  return (
    <Field label={label} hint={hint}>
      <ChipScroller label={label}>
        <Chip label={t('questlines.givers.family')} selected={value === null} onPress={() => onChange(null)} />
        {children.map(({ id, name, colour }) => (
          <Chip
            key={id}
            label={name}
            aria-label={t('questlines.deposits.fromJar', { name })}
            leading={<Avatar name={name} colour={colour} size={24} />}
            selected={id === value}
            onPress={() => onChange(id)}
            className="pl-2 pr-3"
          />
        ))}
      </ChipScroller>
    </Field>
  );
});
