import { randomUUID } from 'node:crypto';

import type { MatchCommand } from '@/logic/match/commands';
import type { RaidAction } from '@/logic/match/events';
import { createMatch } from '@/logic/match/replay';
import { mapTeams } from '@/logic/match/team';
import type { Match, MatchConfig } from '@/logic/match/types';
import { DEFAULT_MATCH_OPTIONS } from '@/logic/setup/matchOptions';
import { resolveMatchSetup, validateMatchSetup, type MatchSetup } from '@/logic/setup/matchSetup';

import type { RecordedInput, RecordedMatch, RecordedRaid } from './recordedMatch';

export function createMatchFromRecording(recording: RecordedMatch): Match {
  const setup: MatchSetup = {
    teamNames: recording.teams,
    editedSquads: mapTeams((team) =>
      recording.squads[team].map(({ label, jersey, starter }) => ({
        id: label,
        name: label,
        jersey: String(jersey ?? ''),
        starter,
      })),
    ),
    firstRaider: recording.firstRaidingTeam,
    options: { ...DEFAULT_MATCH_OPTIONS, format: 'MEN_INTL', superTackleEnabled: true, doOrDieEnabled: true },
  };
  const errors = validateMatchSetup(setup);
  if (errors.summary) throw new Error(`setup is invalid: ${JSON.stringify(errors)}`);
  return createMatch(resolveMatchSetup(setup, [], { epochMs: 0, createId: randomUUID }).config);
}

function findPlayerId(config: MatchConfig, label: string): string {
  const player = config.players.find((candidate) => candidate.label === label);
  if (!player) throw new Error(`player label "${label}" is in neither squad`);
  return player.id;
}

function createRaidCommand(config: MatchConfig, raid: RecordedRaid): RaidAction {
  const defendersOut = raid.defendersOut.map((label) => findPlayerId(config, label));
  const expectedCount = raid.touchedCount + raid.selfOutCount;
  if (defendersOut.length !== expectedCount) {
    throw new Error(`defendersOut has length ${defendersOut.length}; expected ${expectedCount}`);
  }
  return {
    type: 'RAID',
    team: raid.team,
    raiderId: findPlayerId(config, raid.raider),
    outcome: raid.raiderOut ? 'FAIL' : 'SUCCESS',
    defendersOut,
    selfOutIds: defendersOut.slice(raid.touchedCount),
    bonus: raid.bonus,
    tacklerId: raid.tackler ? findPlayerId(config, raid.tackler) : null,
    raiderSelfOut: raid.raiderSelfOut,
  };
}

/** Returns the commands that the screens dispatch for one recorded input. */
export function createCommands(config: MatchConfig, input: RecordedInput): MatchCommand[] {
  switch (input.type) {
    case 'RAID':
      return [createRaidCommand(config, input)];
    case 'SUBSTITUTION': {
      const outgoingId = findPlayerId(config, input.outgoing);
      return [
        {
          type: 'SUBSTITUTION',
          team: input.team,
          outgoingId,
          incomingId: findPlayerId(config, input.incoming),
        },
      ];
    }
    case 'TIMEOUT':
      if (input.team === null) return [{ type: 'OFFICIAL_TIMEOUT' }];
      return [{ type: 'TIMEOUT', team: input.team }, { type: 'END_TIMEOUT' }];
    case 'TECHNICAL_POINT':
      return Array.from({ length: input.points }, () => ({ type: 'TECHNICAL_POINT', team: input.team }));
    case 'CARD': {
      const playerId = findPlayerId(config, input.player);
      return [{ type: 'CARD', team: input.team, playerId, color: input.color, technicalPoint: false }];
    }
    case 'PERIOD_END':
      if (input.period === 'H2') return [{ type: 'FINISH' }];
      return [
        { type: 'PERIOD_END', nextPeriod: 'BREAK' },
        { type: 'PERIOD_END', nextPeriod: 'H2' },
      ];
  }
}
