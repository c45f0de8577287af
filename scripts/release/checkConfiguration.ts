import { parseEnv } from '@expo/env';
import { readFileSync } from 'node:fs';

/** Requires all of the variables in `.env.example`, or none of them. */
export function checkConfiguration(environment: Record<string, string | undefined>): string[] {
  const variableNames = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));
  const unsetNames = variableNames.filter(name => !environment[name]);
  if (unsetNames.length === variableNames.length) {
    return [];
  }
  return unsetNames.map(name => `${name} is not set; set every variable of .env.example, or none`);
}
