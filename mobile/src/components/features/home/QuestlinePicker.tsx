import type { Questline } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../i18n';
import { Chip } from '../../ui';
import { ChipScroller } from '../deposits/ChipScroller';

interface QuestlinePickerProps {
  questlines: readonly Questline[];
  value: string;
  onChange: (questlineId: string) => void;
}

export function QuestlinePicker({ questlines, value, onChange }: QuestlinePickerProps): ReactElement {
  const { t } = useTranslation();
  // The initial selection comes first, so that it is visible without scrolling.
  const [firstId] = useState(value);
  const ordered = [...questlines.filter(({ id }) => id === firstId), ...questlines.filter(({ id }) => id !== firstId)];
  return (
    <ChipScroller label={t('questlines.sheet.questline')}>
      {ordered.map(({ id, title }) => (
        <Chip key={id} label={title} selected={id === value} onPress={() => onChange(id)} className="max-w-52" />
      ))}
    </ChipScroller>
  );
}
