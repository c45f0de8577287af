import { normalizeName } from '../text';

export function createTermMatcher(term: string): (text: string) => boolean {
  return text => normalizeName(text).includes(term);
}
