import type { GameFormValues } from '@/domain/gameForm';
import { normalizeName, normalizeWhitespace } from '@/domain/text';

import { normalizeDigits } from './cellText';
import { findSide, type RowTeams, type Side } from './parseTeamCells';

export type ScoreOrder = 'homeFirst' | 'awayFirst' | 'ownFirst';

/** Scores as the Game Editor holds them, which `gameFormSchema` has yet to check. */
export interface ScoreValues extends Pick<
  GameFormValues,
  'homeScore' | 'awayScore' | 'homeShootoutScore' | 'awayShootoutScore'
> {
  /** The text that is not a score, to be appended to the notes. */
  remark: string;
  /** Whether only the file's score order says which side won. */
  dependsOnOrder?: boolean;
}

const SCORE_PAIR = String.raw`(\d+) ?[-:‐‑‒–—−x] ?(\d+)`;
const PENALTIES = String.raw`(?:p|pens?|penalties|pks?|pso|so|shoot-?out|i\. ?e|t\.?a\.?b)\.?`;

/** Captures the text before the first pair of numbers, the two numbers and the text after them. */
const SCORE_PATTERN = new RegExp(String.raw`^(|.*?[ ,:(])${SCORE_PAIR}(.*)$`);
/** `'2-1` and `="2-1"` stop a spreadsheet from turning a score into a date. */
const TEXT_MARKER_PATTERN = /^'(.*)$|^="(.*)"$/;
/** A spreadsheet takes "28:25" for a duration and saves it as "28:25:00". */
const DURATION_PATTERN = /^(\d+:\d\d):00$/;
const MAX_SCORE_CELL_LENGTH = 200;
/** "(4) 1–1 (3)", as results sites write a shoot-out. */
const ENCLOSING_SHOOTOUT_PATTERN = new RegExp(String.raw`^\((\d+)\) ?${SCORE_PAIR} ?\((\d+)\)$`);
const SHOOTOUT_PATTERN = new RegExp(
  String.raw`${SCORE_PAIR} ?(?:on )?${PENALTIES}(?![a-z])|\b${PENALTIES}:? ?${SCORE_PAIR}`,
  'i',
);
const PENALTIES_PATTERN = new RegExp(String.raw`\b${PENALTIES}(?![a-z])`, 'i');
/** Extra time, overtime, extra innings or the scores of periods, none of which changes the result. */
const QUALIFIER_PATTERN = new RegExp(
  String.raw`\b(?:a\.?e\.?t|et|(?:after )?extra time|\d?ot|overtime|so|ft|final|n\. ?v|a\.?p|f/\d+|(?:in )?\d+ inn(?:ings)?)\b|\((?:\d+|(?:ht:? )?${SCORE_PAIR}(?: ht|(?:, ?${SCORE_PAIR})*))\)`,
  'gi',
);
const PUNCTUATION_PATTERN = /^[ ()[\].,;*]*$/;
const WIN_OR_LOSS = '(w|win|wins|won)|(l|loss|lose|lost)';
const RESULT_PATTERN = new RegExp(`^(?:(.*) )?(?:${WIN_OR_LOSS}|d|draw|drew|t|tie|tied)[ ,:(]*$`);
const UNNAMED_RESULT_PATTERN = new RegExp(
  String.raw`^(?:${SCORE_PAIR} \(?)?(?:${WIN_OR_LOSS})[ ,:()]*(?:\d|$)`,
  'i',
);
/** Captures the letter and the score of "W2-1", or the score and the letter of "2-1 (W)". */
const RESULT_LETTER_PATTERN = /^([wldt])(\d.*)$|^(\d+ ?\D ?\d+) \(?([wldt])\)?$/i;
const NUMBER_PATTERN = /^[-+−]?\d+(?:[.,]\d+)?$/;
/** "1 (4)": one side's score and shoot-out score. */
const SIDE_SHOOTOUT_PATTERN = /^(\d+)\s?\((\d+)\)$/;

function createValues(scores: string[], shootoutScores: string[], remark: string): ScoreValues {
  const [homeScore = '', awayScore = ''] = scores;
  const [homeShootoutScore = '', awayShootoutScore = ''] = shootoutScores;
  return { homeScore, awayScore, homeShootoutScore, awayShootoutScore, remark };
}

/** Returns "3" for "3.0", which is how a column of numbers with blanks is often saved. */
export function removeZeroFraction(cell: string): string {
  return cell.replace(/^(\d+)[.,]00?$/, '$1');
}

/** Returns whether `cell` has a win or loss that names no team, as "W 2-1" does. */
export function hasUnnamedResult(cell: string): boolean {
  return UNNAMED_RESULT_PATTERN.test(cell);
}

function findResultSide(name: string, teams: RowTeams): Side | null {
  if (name === '') {
    return teams.ownSide;
  }
  return findSide(name, teams) ?? (name === 'home' || name === 'away' ? name : null);
}

/** Returns the side that has the first of `scores`, given a result such as "Gulls L", or null. */
function findFirstSide(result: string, scores: string[], teams: RowTeams): Side | null {
  const match = RESULT_PATTERN.exec(normalizeName(result));
  if (!match) {
    return null;
  }
  const [, name = '', winWord, lossWord] = match;
  const difference = Number(scores[0]) - Number(scores[1]);
  if (!winWord && !lossWord) {
    return difference === 0 ? 'home' : null;
  }
  const side = findResultSide(name, teams);
  if (side === null || difference === 0) {
    return null;
  }
  const isHomeWin = side === (winWord ? 'home' : 'away');
  const isWinnerFirst = difference > 0;
  return isHomeWin === isWinnerFirst ? 'home' : 'away';
}

/** `winnerCell` holds a result, or only the winner's name. */
function findFirstSideByWinner(winnerCell: string, scores: string[], teams: RowTeams): Side | null {
  return winnerCell === ''
    ? null
    : (findFirstSide(winnerCell, scores, teams) ??
        findFirstSide(`${winnerCell} won`, scores, teams));
}

function getFirstSideByOrder(scoreOrder: ScoreOrder, { ownSide }: RowTeams): Side {
  const isAwayFirst = scoreOrder === 'ownFirst' ? ownSide === 'away' : scoreOrder === 'awayFirst';
  return isAwayFirst ? 'away' : 'home';
}

/** Reads the text after a score. Returns null if it may mean that the score is not the result. */
function parseSuffix(
  suffix: string,
  isDraw: boolean,
): { shootoutScores: string[]; remark: string } | null {
  const shootout = SHOOTOUT_PATTERN.exec(suffix);
  const otherText = suffix.replace(SHOOTOUT_PATTERN, '');
  if (PUNCTUATION_PATTERN.test(otherText.replace(QUALIFIER_PATTERN, ''))) {
    return {
      shootoutScores: shootout?.slice(1).filter(Boolean) ?? [],
      remark: PUNCTUATION_PATTERN.test(otherText) ? '' : suffix,
    };
  }
  return isDraw && PENALTIES_PATTERN.test(suffix) ? { shootoutScores: [], remark: suffix } : null;
}

/** Reads a cell that holds both scores. A result in it or in `winnerCell` overrides `scoreOrder`. */
export function parseCombinedScore(
  cell: string,
  teams: RowTeams,
  scoreOrder: ScoreOrder,
  winnerCell = '',
): ScoreValues {
  const unscoredValues = createValues([], [], cell);
  const text = normalizeWhitespace(normalizeDigits(cell))
    .replace(TEXT_MARKER_PATTERN, '$1$2')
    .replace(DURATION_PATTERN, '$1')
    .replace(RESULT_LETTER_PATTERN, '$1$4 $2$3')
    .replace(ENCLOSING_SHOOTOUT_PATTERN, '$2-$3 ($1-$4 pens)');
  const match = text.length <= MAX_SCORE_CELL_LENGTH && SCORE_PATTERN.exec(text);
  if (!match) {
    return unscoredValues;
  }
  const [, result, firstScore, secondScore, suffixText] = match;
  const scores = [firstScore, secondScore];
  const isDraw = Number(firstScore) === Number(secondScore);
  const suffix = parseSuffix(suffixText.trim(), isDraw);
  if (!suffix) {
    return unscoredValues;
  }
  const { shootoutScores, remark } = suffix;
  const decidingScores = isDraw && shootoutScores.length > 0 ? shootoutScores : scores;
  const statedFirstSide =
    result === ''
      ? findFirstSideByWinner(winnerCell, decidingScores, teams)
      : findFirstSide(result, decidingScores, teams);
  if (result !== '' && statedFirstSide === null) {
    return unscoredValues;
  }
  const values =
    (statedFirstSide ?? getFirstSideByOrder(scoreOrder, teams)) === 'home'
      ? createValues(scores, shootoutScores, remark)
      : createValues(scores.toReversed(), shootoutScores.toReversed(), remark);
  const hasWinner = Number(decidingScores[0]) !== Number(decidingScores[1]);
  return { ...values, dependsOnOrder: hasWinner && statedFirstSide === null };
}

/** Reads one cell per side. Either can be blank; text in one leaves the game unscored. */
export function parseSideScores(homeCell: string, awayCell: string): ScoreValues {
  const cells = [homeCell, awayCell].map(normalizeDigits);
  const [home, away] = cells.map(cell => SIDE_SHOOTOUT_PATTERN.exec(cell));
  if (home && away) {
    return createValues([home[1], away[1]], [home[2], away[2]], '');
  }
  return cells.every(cell => cell === '' || NUMBER_PATTERN.test(cell))
    ? createValues(cells.map(removeZeroFraction), [], '')
    : createValues([], [], [...new Set(cells)].filter(Boolean).join(' – '));
}

/** Reads the columns "For" and "Against". The game is unscored if `ownSide` is null. */
export function parseOwnScores(
  ownCell: string,
  opponentCell: string,
  ownSide: Side | null,
): ScoreValues {
  if (ownSide === null) {
    return createValues([], [], [ownCell, opponentCell].filter(Boolean).join(' – '));
  }
  return ownSide === 'home'
    ? parseSideScores(ownCell, opponentCell)
    : parseSideScores(opponentCell, ownCell);
}
