import { hash } from 'node:crypto';
import type { IncomingMessage, ServerResponse } from 'node:http';

import { INVITATION_APP_LINK_PREFIX, INVITATION_TOKEN_PATTERN } from '@/domain/cloud/invitations';

const STYLE = `
  body { margin: 0; padding: 12vh 20px 20px; background: #faf6ec; color: #1b2436;
    font: 17px/1.5 ui-rounded, system-ui, sans-serif; text-align: center; }
  main { max-width: 360px; margin: auto; padding: 32px 24px; border: 1px solid #e7e0d2;
    border-radius: 20px; background: #fffdf8; }
  header { color: #2b7330; font-weight: 800; }
  h1 { margin: 12px 0; font-size: 26px; line-height: 1.2; }
  p { margin: 12px 0 0; color: #65625a; }
  a { display: block; margin: 24px 0; padding: 14px; border-radius: 16px; background: #2b7330;
    color: #fff; font-weight: 700; text-decoration: none; }
`;

const SCRIPT = `
  const token = location.hash.slice(1);
  const isComplete = ${INVITATION_TOKEN_PATTERN}.test(token);
  document.getElementById(isComplete ? 'invitation' : 'incomplete').hidden = false;
  if (isComplete) {
    document.querySelector('a').href = '${INVITATION_APP_LINK_PREFIX}' + token;
  }
`;

const PAGE = `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex">
    <title>Your Bleacherbook invitation</title>
    <style>${STYLE}</style>
  </head>
  <body>
    <main>
      <header>Bleacherbook</header>
      <section id="invitation" hidden>
        <h1>You’re invited to a collection of games</h1>
        <p>See who it’s from in the app, then choose whether to join.</p>
        <a>Open in Bleacherbook</a>
        <p>No app yet? Install Bleacherbook on your phone, then open this link again.</p>
      </section>
      <section id="incomplete" hidden>
        <h1>This link is incomplete</h1>
        <p>Ask the person who invited you to send it again.</p>
      </section>
      <noscript><p>Copy this link and paste it into Bleacherbook to join.</p></noscript>
    </main>
    <script>${SCRIPT}</script>
  </body>
</html>`;

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  `script-src 'sha256-${hash('sha256', SCRIPT, 'base64')}'`,
  `style-src 'sha256-${hash('sha256', STYLE, 'base64')}'`,
  "frame-ancestors 'none'",
].join('; ');

/** The page is the same for every invitation: the token is in the fragment and stays in the browser. */
export function serveInvitationPage(_request: IncomingMessage, response: ServerResponse): void {
  response.writeHead(200, {
    'Content-Type': 'text/html; charset=utf-8',
    'Content-Security-Policy': CONTENT_SECURITY_POLICY,
    'Cache-Control': 'public, max-age=3600',
  });
  response.end(PAGE);
}
