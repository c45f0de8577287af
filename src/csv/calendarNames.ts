/** English, German, French, Spanish, Italian, Portuguese and Dutch, in lower case without accents. */
const MONTH_NAMES = [
  'january januar janner janvier enero gennaio janeiro januari',
  'february februar fevrier febrero febbraio fevereiro februari',
  'march marz mrz mars marzo marco maart mrt',
  'april avril abril aprile',
  'may mai mayo maggio maio mei',
  'june juni juin junio giugno junho',
  'july juli juillet julio luglio julho',
  'august aout agosto augustus',
  'september septembre septiembre settembre setembro',
  'october oktober octobre octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december dezember decembre diciembre dicembre dezembro',
];

const WEEKDAY_NAMES = `monday tuesday wednesday weds thursday friday saturday sunday
  montag dienstag mittwoch donnerstag freitag samstag sonntag
  lundi mardi mercredi jeudi vendredi samedi dimanche
  lunes martes miercoles jueves viernes sabado domingo
  lunedi martedi mercoledi giovedi venerdi sabato domenica
  segunda terca quarta quinta sexta feira
  maandag dinsdag woensdag donderdag vrijdag zaterdag zondag`;

function listPrefixes(names: string, minLength: number): string[] {
  return names
    .split(/\s+/)
    .flatMap(name => Array.from(name, (_, index) => name.slice(0, index + 1)))
    .filter(prefix => prefix.length >= minLength);
}

/** The month, 1 to 12, of each name and abbreviation. "jui" is both juin and juillet. */
export const MONTHS_BY_NAME: ReadonlyMap<string, number> = new Map(
  MONTH_NAMES.flatMap((names, index) =>
    listPrefixes(names, 3)
      .filter(prefix => prefix !== 'jui')
      .map(prefix => [prefix, index + 1] as const),
  ),
);

/** Each weekday name and abbreviation that is not also a month's. */
export const WEEKDAY_WORDS = listPrefixes(WEEKDAY_NAMES, 2).filter(
  prefix => !MONTHS_BY_NAME.has(prefix),
);
