import compact from 'lodash/compact';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@/logic/match/team';
import type { Player } from '@/logic/match/types';
import { getChipText } from '@/logic/text/names';
import { describePlayer } from '@/logic/text/playerStatus';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';

import { Row } from '../ui/Flex';
import { Caption, MaxFontScaleContext, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

import { PlayerChip } from './PlayerChip';

export interface TableColumn<Entry> {
  label: string;
  width: number;
  getValue: (entry: Entry) => number;
}

interface TableProps<Entry> {
  team: Team;
  /** The last column is drawn in the team's colour. */
  columns: TableColumn<Entry>[];
}

/** The cells move to a second line when the name needs the width. */
function NameAndCells({ name, children }: PropsWithChildren<{ name: ReactNode }>): ReactNode {
  return (
    <Row fill justify="flex-end" style={styles.wrappingRow}>
      <View style={styles.name}>{name}</View>
      <MaxFontScaleContext value={MAX_FIXED_LAYOUT_FONT_SCALE}>
        <Row>{children}</Row>
      </MaxFontScaleContext>
    </Row>
  );
}

export function PlayerTableHeader<Entry>({
  title,
  team,
  columns,
}: TableProps<Entry> & { title: string }): ReactNode {
  const name = (
    <Text role="heading" variant="strong" color={`team${team}Text`}>
      {title}
    </Text>
  );
  return (
    <View style={styles.row}>
      <NameAndCells name={name}>
        {columns.map(({ label, width }) => (
          <Caption key={label} aria-hidden align="right" allowFontScaling={false} style={{ width }}>
            {label}
          </Caption>
        ))}
      </NameAndCells>
    </View>
  );
}

interface PlayerTableRowProps<Entry> extends TableProps<Entry> {
  player: Pick<Player, 'label' | 'jersey'>;
  entry: Entry;
  note?: string;
  onPress?: () => void;
}

export function PlayerTableRow<Entry>({
  player,
  team,
  entry,
  columns,
  note,
  onPress,
}: PlayerTableRowProps<Entry>): ReactNode {
  const figures = columns.map(({ label, getValue }) => `${label} ${getValue(entry)}`);
  const rowProps = {
    'aria-label': compact([describePlayer(player), ...figures, note]).join(', '),
    style: styles.row,
  };
  const name = (
    <>
      <Text variant="small">{player.label}</Text>
      {note ? <Caption color={`team${team}Text`}>{note}</Caption> : null}
    </>
  );
  const content = (
    <>
      <PlayerChip text={getChipText(player)} team={team} size={32} />
      <NameAndCells name={name}>
        {columns.map((column) => (
          <Text
            key={column.label}
            variant="smallNumber"
            color={column === columns.at(-1) ? `team${team}Text` : 'textPrimary'}
            align="right"
            style={{ width: column.width }}
          >
            {column.getValue(entry)}
          </Text>
        ))}
      </NameAndCells>
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...rowProps}>
      {content}
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 45, paddingVertical: 6 },
  wrappingRow: { flexWrap: 'wrap', rowGap: 2 },
  name: { flexGrow: 1, maxWidth: '100%' },
});
