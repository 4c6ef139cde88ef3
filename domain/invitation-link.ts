// Matches the app's own link, and the e-mailed link when the system opens that one in the app.
const INVITATION_LINK_PATTERN = /\/invitations\/([\w-]+)\/?(?:[?#]|$)/;

/** Returns null for any other link. */
export function parseInvitationToken(url: string): string | null {
  return INVITATION_LINK_PATTERN.exec(url)?.[1] ?? null;
}
