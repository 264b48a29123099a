import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';

import type { SheetParams } from '@/hooks/routes';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { createRaidAction, type RaidDraft } from '@/logic/match/raidDraft';
import { normalizeRaid } from '@/logic/match/raidRules';
import { isRaidStep, type RaidStep } from '@/logic/statistics/raidFigures';
import { describeAction } from '@/logic/text/eventText';
import { formatEventReference } from '@/logic/text/ruleErrorText';
import { useMatch } from '@/store/MatchContext';

import { RaidForm } from '../raid/RaidForm';
import { CloseScreen } from '../shell/CloseScreen';

import { ChangeReview } from './ChangeReview';

function RaidEditor({ step }: { step: RaidStep }): ReactNode {
  const { config } = useMatch();
  const { event, before } = step;
  const [raiderId, setRaiderId] = useState(event.raiderId);
  const [draft, setDraft] = useState<RaidDraft>(event);
  const [isReviewing, setIsReviewing] = useState(false);

  if (isReviewing) {
    const raid = normalizeRaid(createRaidAction(event.team, raiderId, draft));
    return (
      <ChangeReview
        title="Save this change?"
        description={`${formatEventReference(config, step)} becomes “${describeAction(config, before, raid)}”.`}
        command={{ type: 'EDIT_RAID', eventId: event.id, raid }}
        confirmLabel="Save change"
        onCancel={() => setIsReviewing(false)}
      />
    );
  }
  return (
    <RaidForm
      title="Edit raid"

      state={before}
      raiderId={raiderId}
      draft={draft}
      onRaiderChange={setRaiderId}
      onDraftChange={setDraft}
      confirmLabel="Review"
      onConfirm={() => setIsReviewing(true)}
    />
  );
}

export function EditEventSheet(): ReactNode {
  const { config, steps } = useMatch();
  const { eventId } = useLocalSearchParams<SheetParams>();
  const { closeScreen } = useCloseScreen();
  const step = steps.find(({ event }) => event.id === eventId);
  if (!step) return <CloseScreen />;
  if (isRaidStep(step)) return <RaidEditor step={step} />;
  return (
    <ChangeReview
      title="Remove this entry?"
      description={`${formatEventReference(config, step)} leaves the log. Undo cannot bring it back.`}
      command={{ type: 'REMOVE_EVENT', eventId: step.event.id }}
      confirmLabel="Remove entry"
      onCancel={closeScreen}
    />
  );
}
