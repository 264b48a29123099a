import X from 'lucide-react-native/icons/x';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { MAX_CONTENT_WIDTH, RADII, SCREEN_PADDING } from '@/theme/layout';

import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Overlay } from './Overlay';
import { Title } from './Title';

const ENTRY_OFFSET = 24;
const OFFSET_RESET_TIMING = { duration: 140 };
const DISMISS_DRAG_DISTANCE = 80;
const WIDE_MAX_WIDTH = 860;

export interface SheetProps extends PropsWithChildren {
  title: string;
  onClose: () => void;
  trailing?: ReactNode;
  /** Set when the sheet has a button that closes it, to omit the header's Close button. */
  hasCancelButton?: boolean;
  /** Stays visible while the body scrolls. */
  footer?: ReactNode;
  /** Gives the full height to a child that scrolls itself. */
  hasList?: boolean;
  wide?: boolean;
  titleLineCount?: number;
}

export function Sheet({
  title,
  onClose,
  trailing,
  hasCancelButton = false,
  footer,
  hasList = false,
  wide = false,
  titleLineCount = 2,
  children,
}: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const offset = useSharedValue(ENTRY_OFFSET);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  useEffect(() => offset.set(withTiming(0, OFFSET_RESET_TIMING)), [offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(12)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      offset.set(withTiming(0, OFFSET_RESET_TIMING));
      if (translationY > DISMISS_DRAG_DISTANCE) onClose();
    });

  const sizeStyle = { maxWidth: wide ? WIDE_MAX_WIDTH : MAX_CONTENT_WIDTH, paddingBottom: insets.bottom };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.container}>
        <Animated.View style={[styles.panel, sizeStyle, hasList && styles.fullHeight, offsetStyle]}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <Row gap={8} style={styles.header}>
                <Title fill numberOfLines={titleLineCount}>
                  {title}
                </Title>
                {trailing}
                {!hasCancelButton && (
                  <IconButton icon={X} label="Close" onPress={onClose} style={styles.closeButton} />
                )}
              </Row>
            </View>
          </GestureDetector>
          {hasList ? (
            <Column fill>{children}</Column>
          ) : (
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[styles.body, { paddingBottom: footer ? 4 : 12 }]}
            >
              {children}
            </ScrollView>
          )}
          {footer && (
            <Column gap={8} style={styles.footer}>
              {footer}
            </Column>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createThemedStyles((palette) => ({
  container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    alignSelf: 'center',
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  fullHeight: { flexGrow: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: 8,
    borderRadius: 2,
    backgroundColor: palette.border,
  },
  header: { minHeight: 52, paddingHorizontal: SCREEN_PADDING },
  closeButton: { marginRight: -10 },
  body: { gap: 12, paddingHorizontal: SCREEN_PADDING },
  footer: { paddingHorizontal: SCREEN_PADDING, paddingTop: 8, paddingBottom: 12 },
}));
