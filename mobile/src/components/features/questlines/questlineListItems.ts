import { questlinesOf, type FamilyState, type Questline, type QuestlineStatus } from '@paintjar/core';

export const COLUMN_COUNT = 2;

export type QuestlineListItem = { key: string; span: number } & (
  | { type: 'header'; status: QuestlineStatus }
  | { type: 'emptyGallery' }
  | { type: QuestlineStatus; questline: Questline }
);

function createHeaderItem(status: QuestlineStatus): QuestlineListItem {
  return { type: 'header', key: status, span: COLUMN_COUNT, status };
}

function createQuestlineItem(questline: Questline, span: number): QuestlineListItem {
  return { type: questline.status, key: questline.id, span, questline };
}

function createRowSection(status: QuestlineStatus, questlines: Questline[]): QuestlineListItem[] {
  if (questlines.length === 0) return [];
  return [createHeaderItem(status), ...questlines.map((questline) => createQuestlineItem(questline, COLUMN_COUNT))];
}

function createGallerySection(questlines: Questline[]): QuestlineListItem[] {
  const header = createHeaderItem('completed');
  if (questlines.length === 0) return [header, { type: 'emptyGallery', key: 'emptyGallery', span: COLUMN_COUNT }];

  const [newest, ...older] = [...questlines].sort((a, b) => Date.parse(b.completedAt!) - Date.parse(a.completedAt!));
  // With an odd count the newest painting spans both columns, so the grid has no gap.
  const newestSpan = questlines.length % COLUMN_COUNT === 0 ? 1 : COLUMN_COUNT;
  return [
    header,
    createQuestlineItem(newest, newestSpan),
    ...older.map((questline) => createQuestlineItem(questline, 1)),
  ];
}

/** Flattens the three sections of the Questlines screen into grid items. Empty if there is no Questline. */
export function createQuestlineListItems(tables: Pick<FamilyState, 'questlines'>): QuestlineListItem[] {
  if (Object.keys(tables.questlines).length === 0) return [];
  return [
    ...createRowSection('active', questlinesOf(tables, 'active')),
    ...createGallerySection(questlinesOf(tables, 'completed')),
    ...createRowSection('archived', questlinesOf(tables, 'archived')),
  ];
}
