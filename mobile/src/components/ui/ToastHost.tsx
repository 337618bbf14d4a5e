import { OverlayContainer } from '@gluestack-ui/core/overlay/aria';
import { useEffect, type ReactElement } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { services } from '../../services/appServices';
import { Deferred } from '../layout/Deferred';
import { Notice } from './Notice';
import { dismissToast, useToast, type ToastOptions } from './toastStore';

const SHORT_MS = 3500;
const LONG_MS = 8000;
const ABOVE_SHEETS = { zIndex: 10000 };

function Toast({ shown }: { shown: ToastOptions }): ReactElement {
  const { message, tone = 'success', action } = shown;
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(-16);
  const drop = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, { duration: 200 })), [offset]);

  function act(): unknown {
    // A second tap can land before the toast has left the screen.
    if (useToast.getState() !== shown) return;
    dismissToast();
    return action?.onPress();
  }

  // It hangs below the header, which keeps Back and the menu in reach. Without an action, touches go through it.
  return (
    <View
      pointerEvents={action ? 'box-none' : 'none'}
      className="w-full max-w-[480px] self-center px-4 pt-14"
      style={{ marginTop: insets.top }}
    >
      <Animated.View style={drop}>
        <Pressable
          testID="toast"
          accessible={false}
          tabIndex={-1}
          onPress={dismissToast}
          className="rounded-button bg-card"
        >
          <Notice
            message={message}
            tone={tone}
            isAnnounced={false}
            action={action && { label: action.label, onPress: act }}
          />
        </Pressable>
      </Animated.View>
    </View>
  );
}

export function ToastHost(): ReactElement | null {
  const shown = useToast();

  useEffect(() => {
    if (!shown) return;
    services().device.screenReader.announceMessage(shown.message);
    const timer = setTimeout(dismissToast, shown.action || shown.tone === 'danger' ? LONG_MS : SHORT_MS);
    return () => clearTimeout(timer);
  }, [shown]);

  if (!shown) return null;
  return (
    <Deferred>
      <OverlayContainer style={ABOVE_SHEETS}>
        <Toast shown={shown} />
      </OverlayContainer>
    </Deferred>
  );
}
