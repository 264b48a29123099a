import compact from 'lodash/compact';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Team } from '@/logic/match/team';
import type { Player } from '@/logic/match/types';
import { describePlayer } from '@/logic/text/playerStatus';
import { MAX_FIXED_LAYOUT_FONT_SCALE } from '@/theme/typography';

import { PlayerChip } from './PlayerChip';
import { Column } from '../ui/Flex';
import { Caption, MaxFontScaleContext, Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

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

export function PlayerTableHeader<Entry>({
  title,
  team,
  columns,
}: TableProps<Entry> & { title: string }): ReactNode {
  return (
    <View style={styles.row}>
      <Text
        role="heading"
        variant="strong"
        color={`team${team}Text`}
        maxFontSizeMultiplier={MAX_FIXED_LAYOUT_FONT_SCALE}
        fill
      >
        {title}
      </Text>
      {columns.map(({ label, width }) => (
        <Caption key={label} aria-hidden align="right" allowFontScaling={false} style={{ width }}>
          {label}
        </Caption>
      ))}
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
  const cells = (
    <MaxFontScaleContext value={MAX_FIXED_LAYOUT_FONT_SCALE}>
      <PlayerChip player={player} team={team} size={32} />
      <Column fill style={styles.name}>
        <Text variant="small" numberOfLines={3}>
          {player.label}
        </Text>
        {note ? <Caption color={`team${team}Text`}>{note}</Caption> : null}
      </Column>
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
    </MaxFontScaleContext>
  );
  return onPress ? (
    <Touchable onPress={onPress} {...rowProps}>
      {cells}
    </Touchable>
  ) : (
    <View accessible {...rowProps}>
      {cells}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 45, paddingVertical: 4 },
  name: { paddingLeft: 8 },
});
