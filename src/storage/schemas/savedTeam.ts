import * as v from 'valibot';

import { convertToPlayerDraft, validateSquad } from '@/logic/setup/squadDraft';
import type { SavedPlayer, SavedTeam } from '@/logic/teams/savedTeam';

import { CountSchema, hasUniqueIds, IdSchema } from './common';

function isSquadEmptyOrValid(players: SavedPlayer[]): boolean {
  return players.length === 0 || (hasUniqueIds(players) && !validateSquad(players.map(convertToPlayerDraft)));
}

export const SavedTeamSchema: v.GenericSchema<SavedTeam> = v.object({
  id: IdSchema,
  name: v.pipe(v.string(), v.nonEmpty()),
  players: v.pipe(
    v.array(
      v.object({ id: IdSchema, name: v.string(), jersey: v.nullable(CountSchema), starter: v.boolean() }),
    ),
    v.check(isSquadEmptyOrValid),
  ),
});
