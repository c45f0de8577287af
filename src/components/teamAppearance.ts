import { teamColors } from '@/theme';

const WORD_PATTERN = /[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu;

/** Returns the first letters of the first and last words of `name`, or two letters of one word. */
export function getTeamInitials(name: string): string {
  const words = name.normalize().replace(/['’]/g, '').match(WORD_PATTERN) ?? [name];
  const [firstLetter = '', secondLetter = ''] = words[0];
  const [lastWordLetter] = words[words.length - 1];
  return (firstLetter + (words.length > 1 ? lastWordLetter : secondLetter)).toUpperCase();
}

function getColorIndex(name: string): number {
  let hash = 0;
  for (let index = 0; index < name.length; index++) {
    hash = (hash * 31 + name.charCodeAt(index)) % 65521;
  }
  return hash % teamColors.length;
}

export function getTeamColor(name: string): string {
  return teamColors[getColorIndex(name)];
}
