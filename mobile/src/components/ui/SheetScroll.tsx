import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

const ROOM_FOR_LABEL = 40;

/** The keyboard shortens a sheet, so this brings the field that is being typed in back into view. */
export function SheetScroll({ children }: PropsWithChildren): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);

  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_left, top) =>
        scroller.current?.scrollTo({ y: Math.max(0, top - ROOM_FOR_LABEL) }),
      );
    });
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView ref={scroller} keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
      <View ref={content} collapsable={false} className="gap-4 px-5 pb-4 pt-1">
        {children}
      </View>
    </ScrollView>
  );
}
