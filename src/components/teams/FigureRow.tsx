import type { ReactNode } from 'react';

import { Column, Row } from '../ui/Flex';
import { Caption, Text } from '../ui/Text';

const MAX_LARGE_FIGURE_LENGTH = 3;

interface FigureRowProps {
  /** Values by label, in display order. */
  figures: Record<string, number>;
  highlightedLabel: string;
}

export function FigureRow({ figures, highlightedLabel }: FigureRowProps): ReactNode {
  const hasLongValue = Object.values(figures).some((value) => String(value).length > MAX_LARGE_FIGURE_LENGTH);
  return (
    <Row>
      {Object.entries(figures).map(([label, value]) => (
        <Column key={label} accessible aria-label={`${label} ${value}`} align="center" fill>
          <Text
            variant={hasLongValue ? 'mediumNumber' : 'largeNumber'}
            color={label === highlightedLabel ? 'accentText' : 'textPrimary'}
          >
            {value}
          </Text>
          <Caption>{label}</Caption>
        </Column>
      ))}
    </Row>
  );
}
