import { AVATARS, type Avatar, type Player } from '@/types/records';

/** The animal that the fewest players have, and on a tie the first in the list. */
export function leastUsedAvatar(players: readonly Player[]): Avatar {
  const uses = (avatar: Avatar) => players.filter((player) => player.avatar === avatar).length;
  let least: Avatar = AVATARS[0];
  for (const avatar of AVATARS) {
    if (uses(avatar) < uses(least)) least = avatar;
  }
  return least;
}
