import { cn } from '@gluestack-ui/utils/nativewind-utils';
import { memo, useEffect, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { useTranslation } from '../../i18n';
import { useIsWide } from '../layout/useIsWide';
import { IconButton } from './Button';
import { confirmDiscard } from './confirm';
import { DialogTitle } from './DialogTitle';
import { Layer } from './Layer';
import { SheetScroll } from './SheetScroll';

const RISE = 80;
const DRAG_TO_CLOSE = 90;
const SETTLE = { duration: 180, easing: Easing.out(Easing.cubic) };

export interface SheetProps extends PropsWithChildren {
  /** Leave it out where the sheet is mounted only while it is open. */
  open?: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below the content and above the keyboard. */
  footer?: ReactNode;
  /** Asks before closing, so that what was typed is not lost. */
  dirty?: boolean;
  /** False gives a tall sheet for content that scrolls by itself, such as a FlashList. */
  scroll?: boolean;
}

/** The children are drawn at the app's root: a context of the screen's own must be provided inside the sheet. */
export function Sheet({ open = true, ...props }: SheetProps): ReactElement | null {
  async function close(): Promise<void> {
    if (!props.dirty || (await confirmDiscard())) props.onClose();
  }
  if (!open) return null;
  return (
    <Layer onDismiss={() => void close()}>
      <Panel {...props} onClose={() => void close()} />
    </Layer>
  );
}

interface SheetHeaderProps extends Pick<SheetProps, 'title' | 'onClose'> {
  /** The panel's vertical translation, which dragging the header changes. */
  offset: SharedValue<number>;
}

// Memoised, so that typing in a sheet does not reconfigure the native gesture handler.
const SheetHeader = memo(function SheetHeader({ title, offset, onClose }: SheetHeaderProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .enabled(!isWide)
    .activeOffsetY(10)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, SETTLE));
      if (translationY > DRAG_TO_CLOSE) onClose();
    });

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false} className="pl-5 pr-2 pt-2">
        {!isWide && <View className="mr-3 h-[5px] w-9 self-center rounded-full bg-soft/30" />}
        <View className="flex-row items-center gap-2">
          <DialogTitle className="flex-1">{title}</DialogTitle>
          <IconButton icon="close" tone="soft" label={t('common.close')} onPress={onClose} />
        </View>
      </View>
    </GestureDetector>
  );
});

function Panel({ title, onClose, footer, scroll = true, children }: SheetProps): ReactElement {
  const handleClose = useLatestCallback(onClose);
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const offset = useSharedValue(RISE);
  const slide = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, SETTLE)), [offset]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={wide ? 0 : -insets.bottom}
      pointerEvents="box-none"
      style={{ flex: 1, paddingTop: insets.top }}
    >
      <View
        pointerEvents="box-none"
        className={cn('flex-1 items-center', wide ? 'justify-center py-8' : 'justify-end pt-4')}
      >
        <Animated.View style={[{ width: '100%', maxWidth: 520, flexShrink: 1, flexGrow: scroll ? 0 : 1 }, slide]}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className={cn('shrink grow border-line bg-sheet', wide ? 'rounded-hero border' : 'rounded-t-hero border-t')}
            style={{ paddingBottom: wide ? 4 : insets.bottom }}
          >
            <SheetHeader title={title} offset={offset} onClose={handleClose} />
            {scroll ? (
              <SheetScroll>{children}</SheetScroll>
            ) : (
              <View className="flex-1 gap-4 px-5 pt-1">{children}</View>
            )}
            {!!footer && <View className="gap-2 px-5 pb-4 pt-1">{footer}</View>}
          </View>
        </Animated.View>
      </View>
    </KeyboardAvoidingView>
  );
}
