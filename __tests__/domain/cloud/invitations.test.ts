import { createInvitationLink, parseInvitationToken } from '@/domain/cloud/invitations';

const TOKEN = '0123456789abcdef0123456789abcdef';
const LINK = createInvitationLink('https://functions.example', TOKEN);

it.each([
  LINK,
  `bleacherbook://invite/${TOKEN}`,
  `Join "Away days #1" on Bleacherbook:\n${LINK}. See you there!`,
  `<${LINK}>`,
  `https://functions.example/invite/?source=chat#${TOKEN}`,
  ` ${TOKEN.toUpperCase()}\n`,
])('finds the token in %j', text => {
  expect(parseInvitationToken(text)).toBe(TOKEN);
});

it.each([
  '',
  LINK.slice(0, -1),
  `${LINK}0`,
  'bleacherbook://invite/',
  `https://other.example/${TOKEN}`,
])('finds no token in %j', text => {
  expect(parseInvitationToken(text)).toBeNull();
});
