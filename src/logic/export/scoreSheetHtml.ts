import compact from 'lodash/compact';
import escape from 'lodash/escape';

import type { ActionEvent } from '../match/events';
import { getMatchOverview } from '../match/overview';
import { getPlayer, getSquad } from '../match/side';
import { TEAMS, type Team } from '../match/team';
import type { Match, MatchConfig } from '../match/types';
import { getPeriodScores } from '../statistics/periodScores';
import { calculatePlayerStatistics } from '../statistics/playerStatistics';
import { getPlayerPoints } from '../statistics/raidFigures';
import { formatTimeOfDay } from '../text/dates';
import { formatJersey } from '../text/format';
import {
  describeResult,
  describeTimings,
  describeMatchDetails,
  formatFixture,
  formatPlayerName,
  formatTeamName,
  getPeriodLabel,
} from '../text/matchText';
import { formatEventClock } from '../text/ruleErrorText';

import { calculateRunningScore } from './runningScore';
import { getGridColumnCount, renderRunningScoreGrid, renderSymbolLegend } from './runningScoreHtml';
import { SCORE_SHEET_STYLES } from './scoreSheetStyles';

type Cell = string | number;

function renderTeamName(config: MatchConfig, team: Team): string {
  return escape(formatTeamName(config, team));
}

function renderTable(header: Cell[], rows: Cell[][], nameColumnIndex: number): string {
  const renderRow = (cells: Cell[], tag: 'th' | 'td'): string => {
    const renderCell = (cell: Cell, index: number): string =>
      `<${tag}${index === nameColumnIndex ? ' class="name"' : ''}>${escape(String(cell))}</${tag}>`;
    return `<tr>${cells.map(renderCell).join('')}</tr>`;
  };
  return `<table>${renderRow(header, 'th')}${rows.map((row) => renderRow(row, 'td')).join('')}</table>`;
}

function renderDetails({ config, state }: Match): string {
  const details = compact([
    `First raid: ${formatTeamName(config, state.openingTeam ?? config.firstRaider)}`,
    describeTimings(config),
    config.superTackleEnabled && 'Super tackle',
    config.doOrDieEnabled && 'Do-or-die raid',
  ]);
  return `<p class="details muted">${escape(details.join(' · '))}</p>`;
}

function renderPeriodTable(match: Match): string {
  const { config, state } = match;
  const periodScores = getPeriodScores(match);
  const periodLabels = periodScores.map((period) => getPeriodLabel(config, period.state));
  const rows = TEAMS.map((team) => [
    formatTeamName(config, team),
    ...periodScores.map(({ points }) => points[team]),
    state.sides[team].score,
    state.sides[team].lonaCount,
    ...(state.tieBreak ? [state.tieBreak.score[team]] : []),
  ]);
  return renderTable(
    ['Team', ...periodLabels, 'Total', 'Lonas', ...(state.tieBreak ? ['Tie-break'] : [])],
    rows,
    0,
  );
}

/** Returns the heading under which a team's notes list `event`, and its text; null for an unlisted event. */
function createNote(config: MatchConfig, event: ActionEvent): { heading: string; text: string } | null {
  const formatPlayer = (playerId: string): string => {
    const { jersey } = getPlayer(config, playerId);
    return formatJersey(jersey) ?? formatPlayerName(config, playerId);
  };
  switch (event.type) {
    case 'TIMEOUT':
      return { heading: 'Timeouts', text: '' };
    case 'SUBSTITUTION':
      return {
        heading: 'Substitutions',
        text: `${formatPlayer(event.incomingId)} for ${formatPlayer(event.outgoingId)}`,
      };
    case 'CARD':
      return { heading: 'Cards', text: `${formatPlayer(event.playerId)} ${event.color.toLowerCase()}` };
    default:
      return null;
  }
}

function renderNotes({ config, steps, state }: Match, team: Team): string {
  const entriesByHeading: Record<string, string[]> = { Timeouts: [], Substitutions: [], Cards: [] };
  for (const step of steps.filter(({ event }) => 'team' in event && event.team === team)) {
    const note = createNote(config, step.event);
    if (!note) continue;
    const parts = [getPeriodLabel(config, step.before), formatEventClock(config, step), note.text];
    entriesByHeading[note.heading]?.push(compact(parts).join(' '));
  }
  if (state.tieBreak) {
    const { raids, tossWinners } = state.tieBreak;
    entriesByHeading['Tie-break'] = compact([
      ...raids.map(
        (raid) => raid.team === team && `${formatPlayerName(config, raid.raiderId)} ${raid.points[team]}`,
      ),
      tossWinners[0] === team && 'won the golden raid toss',
      tossWinners[1] === team && 'won the final toss',
    ]);
  }
  return Object.entries(entriesByHeading)
    .map(
      ([heading, entries]) =>
        `<p class="notes"><b>${heading}:</b> ${escape(entries.join('; ') || 'none')}</p>`,
    )
    .join('');
}

function renderSquad(match: Match, team: Team): string {
  const statistics = calculatePlayerStatistics(match);
  const rows = getSquad(match.config, team).map((player) => {
    const figures = statistics.find((entry) => entry.player === player)?.figures;
    const totals = figures ? [figures.raidCount, getPlayerPoints(figures)] : ['', ''];
    return [player.jersey ?? '', player.label, player.starter ? 'Starter' : 'Reserve', ...totals];
  });
  const table = renderTable(['No.', 'Player', 'Role', 'Raids', 'Points'], rows, 1);
  return `<section><h2>${renderTeamName(match.config, team)}</h2>${table}${renderNotes(match, team)}</section>`;
}

function renderRunningScores(match: Match): string {
  const runningScore = calculateRunningScore(match);
  const columnCount = getGridColumnCount(TEAMS.map((team) => runningScore[team].length));
  const grids = TEAMS.map(
    (team) =>
      `<h2>${renderTeamName(match.config, team)} <span class="muted">running score</span></h2>` +
      renderRunningScoreGrid(runningScore[team], columnCount),
  );
  return grids.join('') + renderSymbolLegend();
}

export function createScoreSheetHtml(match: Match): string {
  const { config } = match;
  const overview = getMatchOverview(match);
  const [nameA, nameB] = TEAMS.map((team) => renderTeamName(config, team));
  const signatories = ['Referee', 'Umpire', 'Umpire', 'Scorer', `Captain, ${nameA}`, `Captain, ${nameB}`];
  return `<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${escape(formatFixture(config))}</title><style>${SCORE_SHEET_STYLES}</style></head>
<body>
<header><h1>Kabaddi score sheet</h1><span>${formatTimeOfDay(config.createdAt)} · ${describeMatchDetails(match)}</span></header>
${renderDetails(match)}
<div class="result"><b>${nameA}</b><strong>${overview.score.A}–${overview.score.B}</strong><b>${nameB}</b></div>
<p class="headline">${escape(describeResult(overview))}</p>
${renderPeriodTable(match)}
<div class="columns">${TEAMS.map((team) => renderSquad(match, team)).join('')}</div>
${renderRunningScores(match)}
<footer>${signatories.map((signatory) => `<div>${signatory}</div>`).join('')}</footer>
</body>
</html>`;
}
