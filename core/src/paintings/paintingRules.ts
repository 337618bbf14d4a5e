import { z } from 'zod';
import { fields } from '../changes/fields';
import { rule } from '../changes/rule';
import { LIMITS } from '../model/limits';
import { oldestFirst } from '../model/state';
import { questlineById } from '../questlines/standing';
import { hasLook, paintingOf, repaint } from './repaint';

export const paintingRules = {
  /** A finished upload sets `onlyIfCurrent`, so that it never brings back a look that was replaced meanwhile. */
  'painting.set': rule(
    z.strictObject({
      questlineId: fields.id,
      styleId: fields.styleId,
      sceneId: fields.sceneId.optional(),
      // Phones fetch this path with their token, so it can name nothing but a painting on our own server.
      imageRemotePath: z
        .string()
        .regex(/^\/paintings\/[0-9a-f-]{36}$/)
        .nullish(),
      onlyIfCurrent: z.boolean().optional(),
    }),
    (context, { questlineId, onlyIfCurrent, ...look }) => {
      const { books } = context;
      if (onlyIfCurrent) {
        const questline = books.findUnlessDeleted('questlines', questlineId, 'questlineNotFound');
        if (!questline || !hasLook(paintingOf(books, questline), look)) return;
      }
      repaint(context, questlineById(books, questlineId), look);
    },
  ),

  /** Records a previewed style. It becomes one of the family's styles when a Questline takes it. */
  'paintStyle.add': rule(
    z.strictObject({ styleId: fields.id, name: fields.name, promptText: fields.description }),
    ({ books, at, family }, { styleId, ...wording }) => {
      if (books.find('paintStyles', styleId)) return;
      const unapplied = books.every('paintStyles').filter((style) => style.appliedAt === null);
      for (const { id } of unapplied.sort(oldestFirst).slice(0, -LIMITS.repaintsPerMonth))
        books.remove('paintStyles', id);
      const origin = { isPreset: false, ownerFamilyId: family.id, createdAt: at };
      books.put('paintStyles', { id: styleId, ...wording, ...origin, appliedAt: null });
    },
  ),
};
