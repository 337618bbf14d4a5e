import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirmDiscard } from '../components/ui';

/** Asks before a screen with unsaved input is left. Call the result once it is saved, before navigating. */
export function useDiscardGuard(isDirty: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);
  usePreventRemove(isDirty, ({ data }) => {
    if (isSaved.current) navigation.dispatch(data.action);
    else void confirmDiscard().then((discards) => discards && navigation.dispatch(data.action));
  });
  return () => {
    isSaved.current = true;
  };
}
