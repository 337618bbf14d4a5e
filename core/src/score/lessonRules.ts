import { z } from 'zod';
import { fields } from '../changes/fields';
import { rule } from '../changes/rule';
import { deriveId } from '../model/ids';
import { award } from './points';

export const lessonRules = {
  'lesson.complete': rule(z.strictObject({ lessonId: fields.key }), (context, { lessonId }) => {
    const { books, family, at } = context;
    const id = deriveId(family.id, `lesson/${lessonId}`);
    if (books.find('lessonProgress', id)) return;
    books.put('lessonProgress', { id, lessonId, familyId: family.id, completedAt: at });
    award(context, deriveId(id, 'points'), 'lesson');
  }),
};
