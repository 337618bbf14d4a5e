import type { Questline } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { useTranslation } from '../../../i18n';
import { Chip, Notice } from '../../ui';
import { ChipScroller } from '../deposits/ChipScroller';

interface QuestlinePickerProps {
  questlines: readonly Questline[];
  value: string;
  onChange: (questline: Questline) => void;
}

/** Offers `questlines` if any differs from `value`, and says so if the Questline of `value` was deleted. */
export function QuestlinePicker({ questlines, value, onChange }: QuestlinePickerProps): ReactElement {
  const { t } = useTranslation();
  const isDeleted = !(value in useTables('questlines').questlines);
  const hasAlternative = questlines.some(({ id }) => id !== value);
  // The initial selection comes first, so that it is visible without scrolling.
  const [firstId] = useState(value);
  const ordered = [...questlines.filter(({ id }) => id === firstId), ...questlines.filter(({ id }) => id !== firstId)];
  return (
    <>
      {isDeleted && <Notice isAnnounced tone="danger" message={t('errors.questlineNotFound')} />}
      {hasAlternative && (
        <ChipScroller label={t('questlines.sheet.questline')}>
          {ordered.map((questline) => (
            <Chip
              key={questline.id}
              label={questline.title}
              selected={questline.id === value}
              onPress={() => onChange(questline)}
              className="max-w-52"
            />
          ))}
        </ChipScroller>
      )}
    </>
  );
}
