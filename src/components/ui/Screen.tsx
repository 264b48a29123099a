import { useIsFocused } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { CONTENT_COLUMN, RADII } from '@/theme/layout';

import { Backdrop } from './Backdrop';
import { Button, type ButtonProps } from './Button';
import { Column, Row } from './Flex';
import { IconButton } from './IconButton';
import { Title } from './Title';
import { Toast } from './Toast';
import { UnsavedNotice } from './UnsavedNotice';

interface ScreenFrameProps extends PropsWithChildren {
  /** A tab has no back button, and the tab bar covers its bottom inset. */
  isTab?: boolean;
}

/** The background and safe area of a route. Hidden from screen readers while a sheet covers it. */
export function ScreenFrame({ isTab = false, children }: ScreenFrameProps): ReactNode {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  return (
    <View aria-hidden={!isFocused} collapsable={false} style={styles.fill}>
      <Backdrop />
      <Column
        fill
        style={{ paddingTop: top, paddingBottom: isTab ? 0 : bottom, paddingLeft: left, paddingRight: right }}
      >
        {children}
      </Column>
      <Toast />
    </View>
  );
}

export function BackButton(): ReactNode {
  const { closeScreen } = useCloseScreen();
  return <IconButton icon={ChevronLeft} label="Back" onPress={closeScreen} style={styles.backButton} />;
}

export function HeaderButton(props: ButtonProps): ReactNode {
  return <Button variant="secondary" size="small" style={styles.headerButton} {...props} />;
}

interface ScreenProps extends ScreenFrameProps {
  title: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
}

export function Screen({
  title,
  isTab = false,
  leading,
  trailing,
  footer,
  children,
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <ScreenFrame isTab={isTab}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <UnsavedNotice />
        <Row gap={12} style={[styles.header, insets.top === 0 && styles.headerWithoutInset]}>
          {isTab ? leading : <BackButton />}
          <Title fill>{title}</Title>
          {trailing}
        </Row>
        <Column fill>{children}</Column>
        {footer && (
          <Column gap={8} style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { ...CONTENT_COLUMN, minHeight: 60, paddingVertical: 4 },
  headerWithoutInset: { marginTop: 8 },
  headerButton: { paddingHorizontal: 16, borderRadius: RADII.pill },
  backButton: { marginHorizontal: -12 },
  footer: { ...CONTENT_COLUMN, paddingTop: 8, paddingBottom: 12 },
});
