import { useDeferredValue, type PropsWithChildren, type ReactNode } from 'react';

/**
 * Mounts `children` in a background render, so that they do not delay the next frame. They must not include a
 * FlashList, which mutates its state while rendering and so cannot be interrupted.
 */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  const isFirstRender = useDeferredValue(false, true);
  return isFirstRender ? null : children;
}
