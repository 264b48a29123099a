import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type PropsWithChildren, type ReactNode } from 'react';
import { Keyboard, ScrollView, StyleSheet, TextInput, View } from 'react-native';

import { CONTENT_COLUMN, type Spacing } from '@/theme/layout';

/** The distance from the top edge at which a focused field is shown. */
const FOCUSED_FIELD_OFFSET = 56;

/** The scrolling body of a screen. When the keyboard opens, it scrolls the focused field into view. */
export function ScrollContent({ gap = 16, children }: PropsWithChildren<{ gap?: Spacing }>): ReactNode {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => {
      if (!content.current) return;
      TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_, y) => {
        scrollView.current?.scrollTo({ y: Math.max(0, y - FOCUSED_FIELD_OFFSET) });
      });
    });
    return () => subscription.remove();
  }, [isFocused]);

  return (
    <ScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} collapsable={false} style={[styles.content, { gap }]}>
        {children}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...CONTENT_COLUMN, paddingTop: 4, paddingBottom: 24 } });
