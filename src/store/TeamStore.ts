import isEqual from 'lodash/isEqual';

import type { SavedTeam } from '@/logic/teams/savedTeam';
import type { KeyValueStore } from '@/services/types';
import { getRecordKey } from '@/storage/keys';
import { Observable } from '@/storage/Observable';
import { readTeams, writeTeam, type StoredTeams } from '@/storage/teamRecords';
import type { WriteQueue } from '@/storage/WriteQueue';

import type { LoadStatus } from './loadStatus';

export interface TeamCatalog extends StoredTeams {
  status: LoadStatus;
}

export class TeamStore extends Observable<TeamCatalog> {
  constructor(
    private readonly keyValueStore: KeyValueStore,
    private readonly writeQueue: WriteQueue,
  ) {
    super({ status: 'LOADING', teams: [], unreadableTeams: [] });
  }

  async loadTeams(): Promise<void> {
    try {
      this.updateSnapshot({ ...(await readTeams(this.keyValueStore)), status: 'READY' });
    } catch {
      this.updateSnapshot({ status: 'ERROR' });
    }
  }

  /** Adds or replaces each team by id. An unchanged team is not written. */
  saveTeams(teams: SavedTeam[]): void {
    const teamsById = new Map(this.snapshot.teams.map((team) => [team.id, team]));
    for (const team of teams.filter((candidate) => !isEqual(candidate, teamsById.get(candidate.id)))) {
      teamsById.set(team.id, team);
      this.writeQueue.enqueueJob(getRecordKey('team', team.id), () => writeTeam(this.keyValueStore, team));
    }
    this.updateSnapshot({ teams: [...teamsById.values()] });
  }

  deleteTeam(teamId: string): void {
    const key = getRecordKey('team', teamId);
    this.updateSnapshot({
      teams: this.snapshot.teams.filter(({ id }) => id !== teamId),
      unreadableTeams: this.snapshot.unreadableTeams.filter(({ id }) => id !== teamId),
    });
    this.writeQueue.enqueueRemoval(key, () => this.keyValueStore.remove(key));
  }
}
