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
import type { ReactNode } from 'react';

import type { MatchSheetName } from '@/hooks/routes';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { useSheets } from '@/hooks/useSheets';
import type { MatchCommand } from '@/logic/match/commands';
import { TEAMS } from '@/logic/match/team';
import { formatTeamName } from '@/logic/text/matchText';
import { useMatch } from '@/store/MatchContext';

import { ListCard } from '../ui/Card';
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
  return <ListRow showChevron onPress={() => replaceSheet(sheetName)} {...props} />;
}

/** The actions that the portrait scoreboard has buttons for and the landscape one does not. */
function LandscapeRows(): ReactNode {
  const { config } = useMatch();
  return (
    <ListCard>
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
      <CommandRow label="Redo" icon={Redo} command={{ type: 'REDO' }} />
    </ListCard>
  );
}

export function MatchMenu(): ReactNode {
  const { isLandscape } = useLayoutSize();
  return (
    <SheetScreen title="Match menu">
      {isLandscape && <LandscapeRows />}
      <ListCard>
        <SheetRow label="Technical point" icon={CirclePlus} sheetName="technical-point" />
        <SheetRow label="Show a card" icon={RectangleVertical} sheetName="card" />
        <CommandRow label="Official timeout" icon={CirclePause} command={{ type: 'OFFICIAL_TIMEOUT' }} />
      </ListCard>
      <ListCard>
        <SheetRow label="Raid log" caption="Edit or remove an earlier entry" icon={List} sheetName="log" />
        <SheetRow
          label="Corrections"
          caption="Score, court, raiding team and clock"
          icon={Pencil}
          sheetName="corrections"
        />
      </ListCard>
      <ListCard>
        <CommandRow label="Swap sides" icon={ArrowLeftRight} command={{ type: 'SWAP_SIDES' }} />
        <SheetRow label="Abandon match" icon={CircleX} destructive sheetName="abandon" />
      </ListCard>
    </SheetScreen>
  );
}
