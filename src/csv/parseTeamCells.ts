import type { TeamNames } from '@/domain/gameText';
import { normalizeName, normalizeWhitespace } from '@/domain/text';

import { getExcerpt } from './cellText';
import type { Rejection } from './CsvGame';

export type Side = 'home' | 'away';

export interface RowTeams extends TeamNames {
  /** The side whose results the sheet records, or null if that is unknown. */
  ownSide: Side | null;
  /** The side that the row names first. */
  firstSide: Side;
  /** A score that stands between the two names. */
  inlineScore?: string;
}

/** In order of precedence, since "at" and a dash also occur inside names. */
const MATCHUP_SEPARATORS: { pattern: RegExp; firstSide: Side }[] = [
  { pattern: / (?:vs?\.?|versus|gegen|contre|contra) /i, firstSide: 'home' },
  { pattern: / ?@ ?/, firstSide: 'away' },
  { pattern: / [-–—:x] /, firstSide: 'home' },
  { pattern: / at /, firstSide: 'away' },
];
/** Excludes the numbers in "Eck 04" and "1860 Eck". */
const SCORE = String.raw`(?:0|[1-9]\d{0,2})`;
/** "Gulls 2-1 Owls", but not "Eck 96 - 1 FC Aue". */
const INLINE_SCORE_PATTERN = new RegExp(
  String.raw` (?!\d\d - 1 F[CS])(${SCORE} ?[-–—:x] ?${SCORE}) `,
);
/** Matches two names, one a line, that still hold a score or its suffix. */
const RESIDUAL_SCORE_PATTERN = new RegExp(
  String.raw`\d ?[-–—:] ?\d| \(?${SCORE}\)?\n(?:(?!1 F[CS])${SCORE} |.* \(?${SCORE}\)?$)| \(?(?:aet|\d?ot|pens)\)?$`,
  'i',
);

/** At a neutral venue, the sheet's own team counts as the home team. */
const HOME_MARKER_PATTERN = /^(?:h|home|vs?\.?|heim|dom(?:icile)?|casa|local|n|neutral)$/;
const AWAY_MARKER_PATTERN = /^(?:a|away|@|at|road|auswarts|ext(?:erieur)?|fuera|visitante)$/;
/**
 * Captures the markers and the name in "@ Owls", "vs. #4 Owls" and "Owls (A)". It is case-sensitive,
 * since "At" and "V." also abbreviate the first word of a name.
 */
const OPPONENT_PATTERN =
  /^(@|(?:at|v|[Vv][Ss])\.? )? ?(?:#\d+ |\(\d+\) )?(.*?)(?: ?\(([HANhan]|[Hh]ome|[Aa]way)\))?$/;

/** Reads a cell such as "H", "Away" or "@". */
export function parseSideMarker(cell: string): Side | null {
  const text = normalizeName(cell);
  if (AWAY_MARKER_PATTERN.test(text)) {
    return 'away';
  }
  // A capital V is as likely to mean "visitor" as "versus".
  return HOME_MARKER_PATTERN.test(text) && cell !== 'V' ? 'home' : null;
}

/** Returns the one side whose name is `name`, or else contains it as whole words. */
export function findSide(name: string, { homeName, awayName }: TeamNames): Side | null {
  const key = normalizeName(name);
  const teamKeys = [homeName, awayName].map(normalizeName);
  const [isHome, isAway] = teamKeys.map(teamKey =>
    teamKeys.includes(key) ? teamKey === key : ` ${teamKey} `.includes(` ${key} `),
  );
  if (isHome === isAway) {
    return null;
  }
  return isHome ? 'home' : 'away';
}

/** `names` are in the row's order. */
export function createRowTeams(names: string[], firstSide: Side, ownTeamName: string): RowTeams {
  const orderedNames = firstSide === 'home' ? names : names.toReversed();
  const [homeName, awayName] = orderedNames.map(normalizeWhitespace);
  const ownSide = ownTeamName === '' ? null : findSide(ownTeamName, { homeName, awayName });
  return { homeName, awayName, firstSide, ownSide };
}

/** Reads "Gulls v Owls", "Owls @ Gulls" or "Gulls 2-1 Owls". */
export function parseMatchupCell(cell: string, ownTeamName: string): RowTeams | Rejection {
  const fullText = normalizeWhitespace(cell);
  const text = fullText.replace(INLINE_SCORE_PATTERN, ' v ');
  const separator = MATCHUP_SEPARATORS.find(({ pattern }) => pattern.test(text));
  const names = separator ? text.split(separator.pattern) : [];
  if (!separator || names.length !== 2 || names.some(name => /@|: /.test(name))) {
    return {
      cause:
        cell === ''
          ? 'The teams are missing.'
          : `“${getExcerpt(cell)}” doesn’t name two teams, as “Home v Away” or “Away @ Home” does.`,
    };
  }
  if (RESIDUAL_SCORE_PATTERN.test(names.join('\n'))) {
    return {
      cause: `“${getExcerpt(cell)}” may have a score among its names. Give each team and the score their own columns.`,
    };
  }
  return {
    ...createRowTeams(names, separator.firstSide, ownTeamName),
    inlineScore: INLINE_SCORE_PATTERN.exec(fullText)?.[1],
  };
}

/** Reads a row of one team's log. `unmarkedSide` applies if neither cell has a marker. */
export function parseOpponentCells(
  opponentCell: string,
  sideCell: string,
  ownTeamName: string,
  unmarkedSide: Side | null,
): RowTeams | Rejection {
  const [, prefix, opponentName = '', suffix] =
    OPPONENT_PATTERN.exec(normalizeWhitespace(opponentCell)) ?? [];
  const marker = sideCell || prefix || suffix;
  const ownSide = marker ? parseSideMarker(marker) : unmarkedSide;
  if (ownSide === null) {
    return {
      cause: marker
        ? `“${getExcerpt(marker)}” doesn’t say home or away. Use “H” or “A”.`
        : 'The row doesn’t say home or away. Put “H” or “A” in a column headed “H/A”.',
    };
  }
  return createRowTeams([ownTeamName, opponentName], ownSide, ownTeamName);
}
