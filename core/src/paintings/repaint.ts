import type { Instant } from '../calendar/days';
import type { Books } from '../changes/books';
import { refuse } from '../changes/refusal';
import type { RuleContext } from '../changes/rule';
import type { Painting, Questline } from '../model/rows';
import { isPresetStyle } from './catalogue';

type Look = Partial<Pick<Painting, 'styleId' | 'sceneId' | 'imageRemotePath'>>;

export function chooseStyle(books: Books, styleId: string, at: Instant): void {
  if (isPresetStyle(styleId)) return;
  const style = books.find('paintStyles', styleId) ?? refuse('styleNotFound');
  books.update('paintStyles', style, { appliedAt: style.appliedAt ?? at });
}

export function paintingOf(books: Books, { paintingId }: Questline): Painting {
  return books.find('paintings', paintingId) ?? refuse('questlineNotFound');
}

export function hasLook(painting: Painting, { styleId = painting.styleId, sceneId = painting.sceneId }: Look): boolean {
  return styleId === painting.styleId && sceneId === painting.sceneId;
}

/** A new scene or style drops the stored image, which shows the old one. */
export function repaint({ books, at }: RuleContext, questline: Questline, look: Look): Questline {
  const painting = paintingOf(books, questline);
  if (hasLook(painting, look)) {
    books.update('paintings', painting, { imageRemotePath: look.imageRemotePath ?? undefined });
    return questline;
  }
  if (look.styleId) chooseStyle(books, look.styleId, at);
  books.update('paintings', painting, { ...look, imageRemotePath: look.imageRemotePath ?? null, generatedAt: at });
  return books.update('questlines', questline, { styleId: look.styleId });
}
