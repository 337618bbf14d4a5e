import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { confirmDiscard } from '../components/ui';

let dirtyScreenCount = 0;

/** For an action that unmounts the whole navigator, which `usePreventRemove` cannot intercept. */
export function hasDirtyScreen(): boolean {
  return dirtyScreenCount > 0;
}

/** Asks before a screen with unsaved input is left. Call the result once it is saved, before navigating. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  useEffect(() => {
    if (!isDirty) return;
    dirtyScreenCount += 1;
    return () => {
      dirtyScreenCount -= 1;
    };
  }, [isDirty]);
  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((discards) => discards && navigation.dispatch(data.action));
  });
  return () => {
    isSaved.current = true;
  };
}
