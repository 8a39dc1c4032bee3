/** Matches the end of `coachedworkout://join/CODE` and of the studio site's `/join/CODE` page. */
const INVITE_PATH_PATTERN = /\/join\/([a-z0-9]{8})\/?(?:[?#]|$)/i;

/** Returns the link that opens Join Coach in the app. Both native projects register its scheme. */
export function buildAppInviteLink(inviteCode: string): string {
  return `coachedworkout://join/${inviteCode}`;
}

export function findInviteCode(link: string): string | null {
  return INVITE_PATH_PATTERN.exec(link)?.[1]?.toUpperCase() ?? null;
}
