import type { ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { MIN_TOUCH_SIZE, RADII } from '@/theme/layout';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';

import { Row } from './Flex';
import { Caption, MaxFontScaleContext, Text } from './Text';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
  caption?: string;
  accessibilityLabel?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={MAX_FIXED_LAYOUT_FONT_SCALE}>
      <Row role="radiogroup" aria-label={label} align="stretch" style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'textOnFill' : 'textSecondary';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.accessibilityLabel ?? option.label}
              aria-checked={isSelected}
              repeatable
              onPress={() => onChange(option.value)}
              style={[styles.segment, isSelected && styles.selectedSegment]}
            >
              <Text variant="smallStrong" color={color} align="center" numberOfLines={2}>
                {option.label}
              </Text>
              {option.caption ? (
                <Caption color={color} align="center" numberOfLines={1}>
                  {option.caption}
                </Caption>
              ) : null}
            </Touchable>
          );
        })}
      </Row>
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles((palette) => ({
  track: {
    padding: 3,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.surface,
  },
  segment: { flex: 1, minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', padding: 4, borderRadius: 12 },
  selectedSegment: { backgroundColor: palette.accentFill },
}));
