import type { Invite } from '../model/types';

const LINK =
  /(https?:\/\/(?:[\w.-]+|\[[\da-f:]+\])(?::\d+)?)\/join\/([\w-]{8,64})\/?(?:\?[^\s#]*)?(?:#|%23)([\da-f]{32})(?![\da-z])/i;

/** Finds an invite link in pasted text, such as a whole chat message. Chat apps may add a query or escape the `#`. */
export function parseInvite(text: string): Invite | null {
  const [, origin, shareId, secret] = LINK.exec(text) ?? [];
  if (!origin || !shareId || !secret) return null;
  return { origin: origin.toLowerCase(), shareId, secret: secret.toLowerCase() };
}

/** The secret is in the fragment, which browsers never send, so it stays out of access logs. */
export function inviteLink({ origin, shareId, secret }: Invite): string {
  return `${origin}/join/${shareId}#${secret}`;
}
