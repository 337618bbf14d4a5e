import { childrenOf } from '@paintjar/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTables } from '../../../hooks/useTables';
import { Avatar, Chip, Field } from '../../ui';

interface OneChild {
  multiple?: false;
  value: string | null;
  onChange: (childId: string | null) => void;
  /** Adds a first chip that picks no child, such as "Family". */
  noneLabel?: string;
}

interface SeveralChildren {
  multiple: true;
  value: readonly string[];
  onChange: (childIds: string[]) => void;
}

type ChildChipsProps = { label: string; hint?: string; error?: string } & (OneChild | SeveralChildren);

export function ChildChips({ label, hint, error, ...choice }: ChildChipsProps): ReactElement {
  const children = childrenOf(useTables('children'));
  const isPicked = (id: string): boolean => (choice.multiple ? choice.value.includes(id) : choice.value === id);

  function pick(id: string): void {
    if (!choice.multiple) return choice.onChange(id);
    choice.onChange(isPicked(id) ? choice.value.filter((other) => other !== id) : [...choice.value, id]);
  }

  return (
    <Field {...{ label, hint, error }}>
      <View role={choice.multiple ? 'group' : 'radiogroup'} aria-label={label} className="flex-row flex-wrap gap-2">
        {!choice.multiple && !!choice.noneLabel && (
          <Chip icon="home" label={choice.noneLabel} selected={!choice.value} onPress={() => choice.onChange(null)} />
        )}
        {children.map(({ id, name, colour }) => (
          <Chip
            key={id}
            role={choice.multiple ? 'checkbox' : 'radio'}
            label={name}
            selected={isPicked(id)}
            leading={<Avatar name={name} colour={colour} size={30} />}
            onPress={() => pick(id)}
            className="pl-1.5"
          />
        ))}
      </View>
    </Field>
  );
}
