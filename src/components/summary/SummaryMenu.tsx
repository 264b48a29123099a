import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useMatchCommands } from '@/hooks/useMatchCommands';
import { getMatchOverview } from '@/logic/match/overview';
import { useMatch } from '@/store/MatchContext';
import { useStores } from '@/store/StoresContext';

import { DeleteMatchSheet } from '../match/DeleteMatchSheet';
import { ListCard } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import { Sheet } from '../ui/Sheet';

export function SummaryMenu(): ReactNode {
  const match = useMatch();
  const { matchStore } = useStores();
  const { dispatchCommand } = useMatchCommands();
  const { closeScreen } = useCloseScreen();
  const [step, setStep] = useState<'CLOSED' | 'MENU' | 'CONFIRM_DELETE'>('CLOSED');

  function closeMenu(): void {
    setStep('CLOSED');
  }

  function deleteMatch(): void {
    closeScreen();
    matchStore.deleteMatch(match.config.id);
  }

  return (
    <>
      <IconButton
        icon={Ellipsis}
        label="Match menu"
        onPress={() => setStep('MENU')}
        style={{ marginHorizontal: -12 }}
      />
      {step !== 'CLOSED' && (
        <Dialog onClose={closeMenu}>
          {step === 'MENU' ? (
            <Sheet title="Match menu" onClose={closeMenu}>
              <ListCard>
                <ListRow
                  label="Reopen match"
                  caption="Carry on scoring, or fix a mistake"
                  icon={RotateCcw}
                  onPress={() => dispatchCommand({ type: 'REOPEN' })}
                />
                <ListRow
                  label="Delete match"
                  icon={Trash}
                  destructive
                  onPress={() => setStep('CONFIRM_DELETE')}
                />
              </ListCard>
            </Sheet>
          ) : (
            <DeleteMatchSheet
              overview={getMatchOverview(match)}
              onConfirm={deleteMatch}
              onCancel={closeMenu}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
