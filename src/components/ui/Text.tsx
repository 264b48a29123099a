import { createContext, use, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/store/ThemeContext';
import type { ColorToken } from '@/theme/palette';
import {
  MAX_FIXED_LAYOUT_FONT_SCALE,
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/theme/typography';

const LARGE_FONT_SIZE = 24;

/** The largest system text scale that the text below this provider follows. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
  align?: 'left' | 'center' | 'right';
  /** Sets `flex: 1`. */
  fill?: boolean;
  /** Sets `flexShrink: 1`. */
  shrink?: boolean;
}

export function Text({
  variant = 'body',
  color = 'textPrimary',
  align = 'left',
  fill = false,
  shrink = false,
  style,
  ...props
}: TextProps): ReactNode {
  const { palette } = useTheme();
  const textStyle = TEXT_STYLES[variant];
  const variantMaxScale =
    textStyle.fontSize >= LARGE_FONT_SIZE ? MAX_FIXED_LAYOUT_FONT_SCALE : MAX_FONT_SCALE;
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(use(MaxFontScaleContext), variantMaxScale)}
      style={[
        textStyle,
        { color: palette[color], textAlign: align, includeFontPadding: false },
        fill && { flex: 1 },
        shrink && { flexShrink: 1 },
        style,
      ]}
      {...props}
    />
  );
}

export function Caption(props: TextProps): ReactNode {
  return <Text variant="caption" color="textSecondary" {...props} />;
}

/** Multi-line body text. `lineHeight` is over 1.5 em, to leave room for Indic and Arabic fallback fonts. */
export function Paragraph(props: TextProps): ReactNode {
  return <Text color="textSecondary" style={{ lineHeight: 23, paddingBottom: 4 }} {...props} />;
}

export function SectionLabel(props: TextProps): ReactNode {
  return <Text role="heading" variant="sectionLabel" color="textSecondary" {...props} />;
}

export function FieldError({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Caption role="alert" color="danger">
      {message}
    </Caption>
  );
}
