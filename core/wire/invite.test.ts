import { inviteLink, parseInvite } from './invite';

const invite = { origin: 'https://lists.example:8443', shareId: 'Ab-d_fGh1jKl', secret: '0123456789abcdef'.repeat(2) };
const link = inviteLink(invite);

test.each([link, `Join me: ${link}.`, `(${link})!`, `<${link}>\r\n`, link.replace('#', '?from=chat#')])(
  'finds %j',
  (text) => expect(parseInvite(text)).toEqual(invite),
);

test.each(['', link.slice(0, -1), `${link}0`, link.split('#')[0], link.replace('https', 'ftp')])('refuses %j', (text) =>
  expect(parseInvite(text)).toBeNull(),
);
