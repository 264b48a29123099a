import type { ReactNode } from 'react';

import { createThemedStyles } from '@/hooks/createThemedStyles';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDisplayOrder } from '@/hooks/useDisplayOrder';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { RaidAction } from '@/logic/match/events';
import { createRaidAction } from '@/logic/match/raidDraft';
import { createRaidPreview } from '@/logic/text/raidPreview';
import { useMatch } from '@/store/MatchContext';
import { RADII } from '@/theme/layout';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';

import { AdaptiveStack } from '../ui/AdaptiveStack';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { SheetScreen } from '../ui/SheetScreen';
import { MaxFontScaleContext, Text } from '../ui/Text';

import { RaidFields, type RaidFieldsProps } from './RaidFields';

interface RaidFormProps extends RaidFieldsProps {
  title: string;
  trailing?: ReactNode;
  confirmLabel: string;
  onConfirm: (raid: RaidAction) => void;
}

/** The Event Entry sheet, for a new raid and for an edit of an earlier one. */
export function RaidForm({
  title,
  trailing,
  confirmLabel,
  onConfirm,
  ...fieldProps
}: RaidFormProps): ReactNode {
  const styles = useStyles();
  const { config } = useMatch();
  const { closeScreen } = useCloseScreen();
  const { isLandscape, isShort } = useLayoutSize();
  const [leftTeam] = useDisplayOrder();
  const { state, raiderId, draft } = fieldProps;
  const raid = raiderId === null ? null : createRaidAction(state.raidingTeam, raiderId, draft);
  const preview = raid && createRaidPreview(config, state, raid, leftTeam);
  useAnnouncement(preview?.title);

  const footer = (
    <AdaptiveStack gap={isShort ? 8 : 12}>
      <Column accessible justify="center" fill={isLandscape} style={styles.preview}>
        <Text variant="smallStrong" numberOfLines={2}>
          {preview?.title ?? 'Pick the raider'}
        </Text>
        <Text variant="small" color="textSecondary" numberOfLines={2}>
          {preview?.detail ?? 'Then tap each defender touched.'}
        </Text>
      </Column>
      <Row gap={8} align="stretch" fill={isLandscape}>
        <Button
          label="Cancel"
          variant="secondary"
          size="small"
          onPress={closeScreen}
          style={styles.cancelButton}
        />
        <Button
          label={confirmLabel}
          detail={preview?.pointsLabel}
          variant={`team${preview?.scoringTeam ?? state.raidingTeam}`}
          size={isShort ? 'regular' : 'large'}
          flex={1}
          disabled={!raid}
          onPress={() => raid && onConfirm(raid)}
        />
      </Row>
    </AdaptiveStack>
  );

  return (
    <MaxFontScaleContext value={MAX_FIXED_LAYOUT_FONT_SCALE}>
      <SheetScreen
        title={title}
        titleLineCount={1}
        trailing={trailing}
        hasCancelButton
        wide={isLandscape}
        footer={footer}
      >
        <RaidFields {...fieldProps} />
      </SheetScreen>
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles((palette) => ({
  // Tall enough for three lines, so that a longer preview does not move the controls above it.
  preview: {
    minHeight: 58,
    paddingHorizontal: 14,
    borderRadius: RADII.input,
    backgroundColor: palette.surfaceRaised,
  },
  cancelButton: { minWidth: 92, borderRadius: RADII.card },
}));
