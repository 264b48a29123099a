import type { ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';

import { Row } from './Flex';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface UnderlinedTabsProps<Label> {
  labels: readonly Label[];
  selectedLabel: Label;
  onSelect: (label: Label) => void;
}

export function UnderlinedTabs<Label extends string>({
  labels,
  selectedLabel,
  onSelect,
}: UnderlinedTabsProps<Label>): ReactNode {
  const styles = useStyles();
  return (
    <Row role="tablist" style={styles.tabList}>
      {labels.map((label) => {
        const isSelected = label === selectedLabel;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isSelected}
            repeatable
            onPress={() => onSelect(label)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <Text
              variant={isSelected ? 'strong' : 'body'}
              color={isSelected ? 'accentText' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((palette) => ({
  tabList: { borderBottomWidth: 1, borderColor: palette.border },
  tab: {
    flex: 1,
    minHeight: 46,
    marginBottom: -1,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selectedTab: { borderColor: palette.accentText },
}));
