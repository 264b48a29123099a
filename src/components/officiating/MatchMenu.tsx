import type { LucideIcon } from 'lucide-react-native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import CircleX from 'lucide-react-native/icons/circle-x';
import Flag from 'lucide-react-native/icons/flag';
import List from 'lucide-react-native/icons/list';
import Pencil from 'lucide-react-native/icons/pencil';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Redo from 'lucide-react-native/icons/redo-2';
import Timer from 'lucide-react-native/icons/timer';
import Users from 'lucide-react-native/icons/users';
import type { PropsWithChildren, ReactNode } from 'react';

import type { MatchSheetName } from '@/hooks/routes';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import type { MatchCommand } from '@/logic/match/commands';
import { TEAMS } from '@/logic/match/team';
import { formatTeamName } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';

import { AdaptiveStack } from '../ui/AdaptiveStack';
import { ListCard } from '../ui/Card';
import { Column } from '../ui/Flex';
import { ListRow, type ListRowProps } from '../ui/ListRow';
import { SheetScreen } from '../ui/SheetScreen';

function CommandRow({
  command,
  ...props
}: {
  label: string;
  icon: LucideIcon;
  command: MatchCommand;
}): ReactNode {
  const { submitCommand, getRefusalReason } = useMatchCommands();
  return (
    <ListRow disabledReason={getRefusalReason(command)} onPress={() => submitCommand(command)} {...props} />
  );
}

function SheetRow({ sheetName, ...props }: ListRowProps & { sheetName: MatchSheetName }): ReactNode {
  const { replaceSheet } = useSheets();
  const { isLandscape } = useLayoutSize();
  return <ListRow showChevron={!isLandscape} onPress={() => replaceSheet(sheetName)} {...props} />;
}

function MenuGroup({ children }: PropsWithChildren): ReactNode {
  const { isLandscape } = useLayoutSize();
  return (
    <Column fill={isLandscape}>
      <ListCard>{children}</ListCard>
    </Column>
  );
}

/** The actions that the portrait scoreboard has buttons for and the landscape one does not. */
function LandscapeGroup(): ReactNode {
  const { config } = useMatch();
  return (
    <MenuGroup>
      {TEAMS.map((team) => (
        <CommandRow
          key={team}
          label={`Timeout for ${formatTeamName(config, team)}`}
          icon={Timer}
          command={{ type: 'TIMEOUT', team }}
        />
      ))}
      <SheetRow label="Squads" icon={Users} sheetName="squads" />
      <SheetRow label="End period" icon={Flag} sheetName="period-end" />
    </MenuGroup>
  );
}

export function MatchMenu(): ReactNode {
  const { isLandscape } = useLayoutSize();
  return (
    <SheetScreen title="Match menu" wide={isLandscape}>
      <AdaptiveStack gap={12}>
        {isLandscape && <LandscapeGroup />}
        <MenuGroup>
          <SheetRow label="Technical point" icon={CirclePlus} sheetName="technical-point" />
          <SheetRow label="Show a card" icon={RectangleVertical} sheetName="card" />
          <CommandRow label="Official timeout" icon={CirclePause} command={{ type: 'OFFICIAL_TIMEOUT' }} />
          <CommandRow label="Swap sides" icon={ArrowLeftRight} command={{ type: 'SWAP_SIDES' }} />
        </MenuGroup>
        <MenuGroup>
          <SheetRow label="Raid log" caption="Edit an entry" icon={List} sheetName="log" />
          <SheetRow label="Corrections" caption="Score, court, clock" icon={Pencil} sheetName="corrections" />
          <CommandRow label="Redo" icon={Redo} command={{ type: 'REDO' }} />
          <SheetRow label="Abandon match" icon={CircleX} destructive sheetName="abandon" />
        </MenuGroup>
      </AdaptiveStack>
    </SheetScreen>
  );
}
