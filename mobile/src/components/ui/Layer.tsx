import { Overlay } from '@gluestack-ui/core/overlay/creator';
import { FocusScope } from '@gluestack-ui/utils/aria';
import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  memo,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Keyboard, Pressable, View } from 'react-native';
import { create, createStore, useStore, type StoreApi } from 'zustand';

/** The ids of the sheets and dialogs on show, lowest first. */
export const useLayers = create<string[]>(() => []);

type Feed = StoreApi<{ content: ReactNode; dismiss?: () => void }>;

function FedContent({ feed }: { feed: Feed }): ReactNode {
  return useStore(feed, (state) => state.content);
}

// The overlay passes new children on one render late, which throws a text field's caret to the end.
// So its child never changes, and reads the content from a store that is written before the screen paints.
const Portal = memo(function Portal({ feed, active }: { feed: Feed; active: boolean }): ReactElement {
  return (
    <Overlay isOpen isKeyboardDismissable={active} onRequestClose={() => feed.getState().dismiss?.()}>
      <FedContent feed={feed} />
    </Overlay>
  );
});

/** Unlike `useIsFocused`, this also works outside a navigator. */
function useScreenInFront(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [navigation?.addListener('focus', notify), navigation?.addListener('blur', notify)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Draws its children over the app, on a scrim. Back, Escape and the scrim dismiss the top layer only. While another
 * screen covers its own, the layer is hidden and keeps its state.
 */
export function Layer({ onDismiss, children }: PropsWithChildren<{ onDismiss: () => void }>): ReactElement {
  const id = useId();
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const active = useScreenInFront();
  const onTop = useLayers((layers) => layers.at(-1) === id);
  const [feed] = useState<Feed>(() => createStore(() => ({ content: null })));

  useLayoutEffect(() => {
    if (!active) return;
    useLayers.setState((layers) => [...layers, id], true);
    return () => useLayers.setState((layers) => layers.filter((layer) => layer !== id), true);
  }, [id, active]);

  useEffect(() => Keyboard.dismiss(), [active]);

  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          {/* React Native would flatten this view, and VoiceOver's escape gesture needs it as a native ancestor. */}
          <View
            collapsable={false}
            aria-hidden={!onTop}
            onAccessibilityEscape={onDismiss}
            className={cn('flex-1', !active && 'hidden')}
          >
            <Pressable
              aria-hidden
              tabIndex={-1}
              testID="scrim"
              onPress={onDismiss}
              className="absolute inset-0 bg-scrim"
            />
            <FocusScope contain={onTop} autoFocus restoreFocus>
              {children}
            </FocusScope>
          </View>
        </NavigationRouteContext>
      </NavigationContext>
    );
    feed.setState({ content, dismiss: onTop ? onDismiss : undefined });
  });

  return <Portal feed={feed} active={active} />;
}
