import { getMatchOverview, type MatchOverview } from '@/logic/match/overview';
import { createMatch } from '@/logic/match/replay';
import type { Match } from '@/logic/match/types';
import type { KeyValueStore } from '@/services/types';

import { getRecordIds, getRecordKey, MATCH_INDEX_KEY } from './keys';
import { readStoredMatch, writeEventLog, writeMatchValue } from './matchRecords';
import { MatchIndexSchema } from './schemas/match';
import { readValue, writeValue, type UnreadableRecord } from './storedValue';

/** Maps a match id to its overview, or to null for a match that the next launch must read in full. */
type MatchIndex = Map<string, MatchOverview | null>;

export interface StoredCatalog {
  overviews: MatchOverview[];
  /** The readable matches that are not in `overviews`: unfinished ones, and those whose last save was cut short. */
  matches: Match[];
  unreadableMatches: UnreadableRecord[];
  isIndexOutdated: boolean;
  isIndexNewerFormat: boolean;
}

function createIndexEntry(match: Match): MatchOverview | null {
  return match.progress.ending ? getMatchOverview(match) : null;
}

/**
 * Orders writes so that the process can be killed after any of them: the stored index has an overview only
 * while that overview matches the stored event log. Calls that write must not overlap.
 */
export class MatchRepository {
  private index: MatchIndex = new Map();
  private isIndexNewerFormat = false;

  constructor(private readonly store: KeyValueStore) {}

  /** Reads the index and reconciles it with the stored keys. Writes nothing. */
  async readCatalog(): Promise<StoredCatalog> {
    const [keys, storedIndex] = await Promise.all([this.store.getAllKeys(), this.readIndex()]);
    const matchIds = new Set(getRecordIds('match', keys));
    const eventLogIds = new Set(getRecordIds('events', keys));
    // An event log with neither a match nor an index entry is left over from an interrupted delete or restore.
    const indexedLogIds = [...storedIndex.keys()].filter((id) => eventLogIds.has(id));

    const index: MatchIndex = new Map();
    const matches: Match[] = [];
    const unreadableMatches: UnreadableRecord[] = [];
    for (const id of new Set([...matchIds, ...indexedLogIds])) {
      index.set(id, matchIds.has(id) && eventLogIds.has(id) ? (storedIndex.get(id) ?? null) : null);
      if (index.get(id)) continue;

      const result = await readStoredMatch(this.store, id);
      if (!result.ok) {
        unreadableMatches.push({ id, error: result.error });
        continue;
      }
      const { match, isCacheCurrent } = result.value;
      const isIndexedWithoutOverview = storedIndex.get(id) === null;
      if (!match.progress.ending || isIndexedWithoutOverview || !isCacheCurrent) matches.push(match);
      else index.set(id, getMatchOverview(match));
    }

    this.index = index;
    return {
      overviews: [...index.values()].filter((overview) => overview !== null),
      matches,
      unreadableMatches,
      isIndexOutdated:
        index.size !== storedIndex.size || [...index].some(([id, entry]) => storedIndex.get(id) !== entry),
      isIndexNewerFormat: this.isIndexNewerFormat,
    };
  }

  hasMatch(matchId: string): boolean {
    return this.index.has(matchId);
  }

  async saveMatch(match: Match): Promise<void> {
    const { id } = match.config;
    const isNew = !this.index.has(id);
    if (isNew) await writeMatchValue(this.store, createMatch(match.config));
    if (this.index.get(id)) await this.writeIndex(new Map(this.index).set(id, null));
    await writeEventLog(this.store, match);
    await writeMatchValue(this.store, match);
    if (isNew || match.progress.ending) {
      // Set before the write: a rejected write can still store the overview, which the next save must remove.
      this.index.set(id, createIndexEntry(match));
      await this.writeIndex();
    }
  }

  /** Adds complete matches with one index write. Each becomes visible only after its event log is stored. */
  async importMatches(matches: Match[]): Promise<void> {
    for (const match of matches) {
      await writeEventLog(this.store, match);
      await writeMatchValue(this.store, match);
      this.index.set(match.config.id, createIndexEntry(match));
    }
    await this.writeIndex();
  }

  async deleteMatch(matchId: string): Promise<void> {
    this.index.delete(matchId);
    try {
      await this.writeIndex();
    } finally {
      // A full store rejects the index write. The removals free the space that its retry needs.
      await this.store.remove(getRecordKey('match', matchId));
      await this.store.remove(getRecordKey('events', matchId));
    }
  }

  async writeIndex(index: MatchIndex = this.index): Promise<void> {
    if (!this.isIndexNewerFormat) {
      await writeValue(this.store, MATCH_INDEX_KEY, {
        overviews: [...index.values()].filter((overview) => overview !== null),
        idsWithoutOverview: [...index.keys()].filter((id) => !index.get(id)),
      });
    }
    this.index = index;
  }

  private async readIndex(): Promise<MatchIndex> {
    const result = await readValue(this.store, MATCH_INDEX_KEY, MatchIndexSchema);
    this.isIndexNewerFormat = !result.ok && result.error === 'NEWER_FORMAT';
    const index: MatchIndex = new Map();
    if (!result.ok) return index;
    for (const overview of result.value.overviews) index.set(overview.id, overview);
    for (const id of result.value.idsWithoutOverview) index.set(id, null);
    return index;
  }
}
