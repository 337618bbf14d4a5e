import { questlinesOf, type Questline } from '@paintjar/core';
import { useState, type ReactElement } from 'react';
import { useTables } from '../../../hooks/useTables';
import { Button, type Action } from '../../ui';
import { LogCashButton } from '../deposits/LogCashButton';
import { LogCashSheet } from '../deposits/LogCashSheet';
import { QuestlinePicker } from './QuestlinePicker';

interface HomeFooterProps {
  /** Undefined if no Questline is active. */
  featuredId?: string;
  newQuestlineAction: Action;
  /** Called when the sheet opens and when its picker changes. */
  onSelectQuestline: (questlineId: string) => void;
}

/** Home's main button. It owns the Log Cash sheet, so that opening and closing the sheet does not render Home. */
export function HomeFooter({ featuredId, newQuestlineAction, onSelectQuestline }: HomeFooterProps): ReactElement {
  const tables = useTables('questlines');
  const [selected, setSelected] = useState<Questline | null>(null);
  // An open sheet stays on its Questline even if another device completes, archives or deletes it.
  const sheetQuestline = selected && (tables.questlines[selected.id] ?? selected);

  function selectQuestline(questline: Questline): void {
    setSelected(questline);
    onSelectQuestline(questline.id);
  }

  return (
    <>
      {featuredId ? (
        <LogCashButton isSheetOpen={!!selected} onPress={() => selectQuestline(tables.questlines[featuredId])} />
      ) : (
        <Button icon="add" {...newQuestlineAction} />
      )}
      {sheetQuestline && (
        <LogCashSheet
          questline={sheetQuestline}
          header={
            <QuestlinePicker
              questlines={questlinesOf(tables, 'active')}
              value={sheetQuestline.id}
              onChange={selectQuestline}
            />
          }
          onClose={() => setSelected(null)}
        />
      )}
    </>
  );
}
