import orderBy from 'lodash/orderBy';

import { executeCommand, type MatchCommand } from '@/logic/match/commands';
import { getMatchOverview, type MatchOverview } from '@/logic/match/overview';
import type { MatchResult } from '@/logic/match/replay';
import type { Match } from '@/logic/match/types';
import { calculatePlayerStatistics, type PlayerStatistics } from '@/logic/statistics/playerStatistics';
import type { Services } from '@/services/types';
import { getRecordKey, MATCH_INDEX_KEY } from '@/storage/keys';
import { readPlayerStatistics, readStoredMatch } from '@/storage/matchRecords';
import { MatchRepository } from '@/storage/MatchRepository';
import { Observable } from '@/storage/Observable';
import type { ReadResult, UnreadableRecord } from '@/storage/storedValue';
import type { WriteQueue } from '@/storage/WriteQueue';

import type { LoadStatus } from './loadStatus';

export interface MatchCatalog {
  status: LoadStatus;
  /** Finished and abandoned matches, newest first. */
  overviews: MatchOverview[];
  /** Every unfinished or unsaved match, and the ended match that was used last. */
  loadedMatches: Match[];
  unreadableMatches: UnreadableRecord[];
  isIndexNewerFormat: boolean;
}

export type StoreServices = Pick<Services, 'keyValueStore' | 'createId' | 'getEpochMs'>;

function sortOverviews(overviews: MatchOverview[]): MatchOverview[] {
  return orderBy(overviews, ({ createdAt }) => createdAt, 'desc');
}

export function getMatchIds({ overviews, loadedMatches, unreadableMatches }: MatchCatalog): Set<string> {
  const entries = [...overviews, ...loadedMatches.map(({ config }) => config), ...unreadableMatches];
  return new Set(entries.map(({ id }) => id));
}

/** Every change updates memory first and then queues its write. */
export class MatchStore extends Observable<MatchCatalog> {
  private readonly repository: MatchRepository;

  constructor(
    private readonly services: StoreServices,
    private readonly writeQueue: WriteQueue,
  ) {
    super({
      status: 'LOADING',
      overviews: [],
      loadedMatches: [],
      unreadableMatches: [],
      isIndexNewerFormat: false,
    });
    this.repository = new MatchRepository(services.keyValueStore);
  }

  async loadCatalog(): Promise<void> {
    try {
      const { matches, overviews, isIndexOutdated, ...catalog } = await this.repository.readCatalog();
      this.updateSnapshot({
        ...catalog,
        status: 'READY',
        overviews: sortOverviews(overviews),
        loadedMatches: matches,
      });
      if (isIndexOutdated) this.writeQueue.enqueueJob(MATCH_INDEX_KEY, () => this.repository.writeIndex());
      for (const match of matches.filter(({ progress }) => progress.ending)) this.saveMatch(match);
    } catch {
      this.updateSnapshot({ status: 'ERROR' });
    }
  }

  findLoadedMatch(matchId: string): Match | undefined {
    return this.snapshot.loadedMatches.find(({ config }) => config.id === matchId);
  }

  /** Prefers the version in memory, which can be newer than the stored one. */
  async readMatch(matchId: string): Promise<ReadResult<Match>> {
    const loadedMatch = this.findLoadedMatch(matchId);
    if (loadedMatch) return { ok: true, value: loadedMatch };
    const result = await readStoredMatch(this.services.keyValueStore, matchId);
    return result.ok ? { ok: true, value: result.value.match } : result;
  }

  /** Reads a match into `loadedMatches`. */
  async loadMatch(matchId: string): Promise<ReadResult<Match>> {
    const result = await this.readMatch(matchId);
    const isStillRequired = !this.findLoadedMatch(matchId) && getMatchIds(this.snapshot).has(matchId);
    if (result.ok && isStillRequired) {
      this.updateSnapshot({ loadedMatches: this.mergeLoadedMatches([result.value]) });
    }
    return result;
  }

  async readPlayerStatistics(matchId: string): Promise<ReadResult<PlayerStatistics[]>> {
    const loadedMatch = this.findLoadedMatch(matchId);
    if (loadedMatch) return { ok: true, value: calculatePlayerStatistics(loadedMatch) };
    return readPlayerStatistics(this.services.keyValueStore, matchId);
  }

  dispatchCommand(matchId: string, command: MatchCommand): MatchResult {
    const match = this.findLoadedMatch(matchId);
    if (!match) throw new Error(`matchId "${matchId}" is not in loadedMatches; call loadMatch first`);
    const context = { epochMs: this.services.getEpochMs(), eventId: this.services.createId() };
    const result = executeCommand(match, command, context);
    if (result.ok) this.saveMatch(result.value);
    return result;
  }

  saveMatch(match: Match): void {
    const { id } = match.config;
    const affectsOverviews = match.progress.ending ?? this.findLoadedMatch(id)?.progress.ending;
    this.updateSnapshot({
      loadedMatches: this.mergeLoadedMatches([match]),
      overviews: affectsOverviews ? this.mergeOverviews([match]) : this.snapshot.overviews,
    });
    this.writeQueue.enqueueJob(getRecordKey('match', id), () => this.repository.saveMatch(match));
  }

  deleteMatch(matchId: string): void {
    const { overviews, loadedMatches, unreadableMatches } = this.snapshot;
    this.updateSnapshot({
      overviews: overviews.filter(({ id }) => id !== matchId),
      loadedMatches: loadedMatches.filter(({ config }) => config.id !== matchId),
      unreadableMatches: unreadableMatches.filter(({ id }) => id !== matchId),
    });
    this.writeQueue.enqueueRemoval(getRecordKey('match', matchId), () =>
      this.repository.deleteMatch(matchId),
    );
  }

  /** Writes before it updates memory. Rejects when the store fails, and lists the matches stored until then. */
  async importMatches(matches: Match[]): Promise<void> {
    for (const { config } of matches) this.writeQueue.discardJob(getRecordKey('match', config.id));
    try {
      await this.writeQueue.runExclusively(() => this.repository.importMatches(matches));
    } finally {
      const storedMatches = matches.filter(({ config }) => this.repository.hasMatch(config.id));
      this.updateSnapshot({
        loadedMatches: this.mergeLoadedMatches(storedMatches.filter(({ progress }) => !progress.ending)),
        overviews: this.mergeOverviews(storedMatches),
      });
    }
  }

  private mergeOverviews(matches: Match[]): MatchOverview[] {
    const matchIds = new Set(matches.map(({ config }) => config.id));
    return sortOverviews([
      ...matches.filter(({ progress }) => progress.ending).map(getMatchOverview),
      ...this.snapshot.overviews.filter(({ id }) => !matchIds.has(id)),
    ]);
  }

  /** Also evicts the ended matches that are saved. */
  private mergeLoadedMatches(matches: Match[]): Match[] {
    const retainedMatches = this.snapshot.loadedMatches
      .filter(({ config }) => !matches.some((match) => match.config.id === config.id))
      .filter(
        ({ config, progress }) =>
          !progress.ending || this.writeQueue.hasPendingJob(getRecordKey('match', config.id)),
      );
    return [...retainedMatches, ...matches];
  }
}
