import { getTeamInitials } from '@/components/teamAppearance';

it.each([
  ['Harbour Town Gulls', 'HG'],
  ['Arsenal', 'AR'],
  ['St Mary’s', 'SM'],
  ['(östra) Åby', 'ÖÅ'],
  ['두산 베어스', '두베'],
  ['X', 'X'],
  ['🦊', '🦊'],
])('abbreviates %s as %s', (name, expectedInitials) => {
  expect(getTeamInitials(name)).toBe(expectedInitials);
});
