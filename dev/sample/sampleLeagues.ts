import type { VenueLocation } from '@/domain/catalogRecords';
import type { TeamLevel } from '@/domain/records';

import type { Sport } from './scenes';

export interface SampleTeam {
  name: string;
  venue: { name: string } & Partial<VenueLocation>;
}

export interface SampleLeague {
  name: string;
  sport: Sport;
  level: TeamLevel;
  seasonStartMonth: number;
  /** Months without games, from 1 for January. */
  offSeasonMonths: number[];
  scoreRange: [minimum: number, maximum: number];
  /** The journal's owner follows the first team, which plays in every game. */
  teams: SampleTeam[];
  notes: string[];
}

function defineTeam(
  name: string,
  venueName: string,
  city: string | null = null,
  latitude: number | null = null,
  longitude: number | null = null,
  country = 'GB',
): SampleTeam {
  return { name, venue: { name: venueName, city, latitude, longitude, country: city && country } };
}

// Teams, leagues and venues are invented. The towns are real, so that the map has pins on land.

export const COASTAL_LEAGUE: SampleLeague = {
  name: 'Coastal League',
  sport: 'football',
  level: 'pro',
  seasonStartMonth: 8,
  offSeasonMonths: [6, 7],
  scoreRange: [0, 3],
  teams: [
    defineTeam('Harbour City', 'Lighthouse Park', 'Bristol', 51.44, -2.62),
    defineTeam('Redcliff Rovers', 'Foundry Lane', 'Sheffield', 53.37, -1.47),
    defineTeam('Northgate United', 'The Ropewalk', 'Newcastle upon Tyne', 54.97, -1.62),
    defineTeam('Eastmoor Athletic', 'Viaduct Road', 'London', 51.54, -0.02),
    defineTeam('Kelvin Thistle', 'Shipyard Park', 'Glasgow', 55.86, -4.28),
    defineTeam('Isar München', 'Auenstadion', 'München', 48.12, 11.57, 'DE'),
  ],
  notes: [
    'Rain from start to finish. Nobody left early.',
    'Lost my voice by half-time and my scarf on the train home.',
    'Maya’s first match. She mostly liked the pie.',
    'A volley from thirty yards, right in front of us.',
    'Three trains and a taxi. Worth it for that second half.',
    'The whole end sang for twenty minutes after the whistle.',
  ],
};

export const LOWLANDS_BASEBALL: SampleLeague = {
  name: 'Lowlands Baseball',
  sport: 'baseball',
  level: 'pro',
  seasonStartMonth: 1,
  offSeasonMonths: [10, 11, 12, 1, 2, 3],
  scoreRange: [1, 9],
  teams: [
    defineTeam('Lakeside Herons', 'Boathouse Field', 'Haarlem', 52.4, 4.63, 'NL'),
    defineTeam('Mill City Pilots', 'Granary Park', 'Hamburg', 53.6, 9.95, 'DE'),
    defineTeam('River Bend Foxes', 'Levee Yard', 'Orléans', 47.89, 1.9, 'FR'),
  ],
  notes: [
    'Sam nearly caught a foul ball. Caught the nachos instead.',
    'Kept a full scorecard for the first time.',
    'Fireworks after the last out, then the long walk back.',
  ],
};

export const NORTHERN_ICE_LEAGUE: SampleLeague = {
  name: 'Northern Ice League',
  sport: 'hockey',
  level: 'pro',
  seasonStartMonth: 9,
  offSeasonMonths: [5, 6, 7, 8],
  scoreRange: [1, 5],
  teams: [
    defineTeam('Severn Wolves', 'Dockside Ice Arena', 'Cardiff', 51.45, -3.18),
    defineTeam('Lagan Lynx', 'Linen Hall Rink', 'Belfast', 54.6, -5.92),
    defineTeam('Sherwood Blades', 'Lace Market Rink', 'Nottingham', 52.95, -1.14),
  ],
  notes: [
    'Right behind the glass. Flinched every single time.',
    'Teddy bear toss night. Ours made it to the blue line.',
  ],
};

export const CAMPUS_CONFERENCE: SampleLeague = {
  name: 'Campus Conference',
  sport: 'basketball',
  level: 'college',
  seasonStartMonth: 11,
  offSeasonMonths: [4, 5, 6, 7, 8, 9, 10],
  scoreRange: [61, 88],
  teams: [
    defineTeam('Alder Owls', 'Alder Fieldhouse', 'Manchester', 53.47, -2.23),
    defineTeam('Fenwick Comets', 'Observatory Hall', 'Cambridge', 52.21, 0.1),
  ],
  notes: ['Back on campus with the old flatmates.', 'The band was louder than the buzzer.'],
};

const SUNDAY_LEAGUE: SampleLeague = {
  name: 'Sunday League',
  sport: 'football',
  level: 'local',
  seasonStartMonth: 9,
  offSeasonMonths: [5, 6, 7, 8],
  scoreRange: [0, 6],
  teams: [
    defineTeam('Orchard Lane', 'Orchard Lane Rec'),
    defineTeam('Old Mill Wanderers', 'Mill Meadow'),
  ],
  notes: [
    'Crowd of eleven, plus a dog who joined in.',
    'Ran the line for the second half. Never again.',
  ],
};

export const SAMPLE_LEAGUES = [
  COASTAL_LEAGUE,
  LOWLANDS_BASEBALL,
  NORTHERN_ICE_LEAGUE,
  CAMPUS_CONFERENCE,
  SUNDAY_LEAGUE,
];
