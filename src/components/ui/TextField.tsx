import { use, useState, type ReactNode, type Ref } from 'react';
import { TextInput, type StyleProp, type TextInputProps, type ViewStyle } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useTheme } from '@/store/ThemeContext';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { MAX_FIXED_LAYOUT_FONT_SCALE, TEXT_STYLES } from '@/theme/typography';

import { Row } from './Flex';
import { MaxFontScaleContext } from './Text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  invalid?: boolean;
  /** A compact, centred field with the number keypad. */
  numeric?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  invalid = false,
  numeric = false,
  leading,
  trailing,
  style,
  onFocus,
  onBlur,
  ...props
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { palette, colorScheme } = useTheme();
  const maxFontScale = use(MaxFontScaleContext);
  const [isFocused, setIsFocused] = useState(false);
  return (
    <Row
      gap={12}
      style={[
        styles.frame,
        numeric && styles.numericFrame,
        isFocused && styles.focused,
        invalid && styles.invalid,
        style,
      ]}
    >
      {leading}
      <TextInput
        aria-label={label}
        autoCorrect={false}
        autoComplete="off"
        inputMode={numeric ? 'numeric' : 'text'}
        selectTextOnFocus={numeric}
        disableFullscreenUI
        keyboardAppearance={colorScheme}
        maxFontSizeMultiplier={numeric ? MAX_FIXED_LAYOUT_FONT_SCALE : maxFontScale}
        placeholderTextColor={palette.textSecondary}
        cursorColor={palette.accentText}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, numeric && styles.numericInput, props.multiline && styles.multilineInput]}
        {...props}
      />
      {trailing}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  frame: {
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  numericFrame: { width: 56, paddingHorizontal: 0 },
  focused: { borderColor: palette.accentText },
  invalid: { borderColor: palette.danger },
  input: {
    ...TEXT_STYLES.body,
    flex: 1,
    minWidth: 0,
    minHeight: 50,
    padding: 0,
    includeFontPadding: false,
    color: palette.textPrimary,
    // The frame's border shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  numericInput: { ...TEXT_STYLES.number, minHeight: MIN_TOUCH_SIZE, textAlign: 'center' },
  multilineInput: { height: 168, paddingVertical: 12, textAlignVertical: 'top' },
}));
