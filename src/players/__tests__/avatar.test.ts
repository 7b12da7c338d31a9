import { aPlayer } from '@testing/records';
import { AVATARS } from '@/types/records';
import { leastUsedAvatar } from '../avatar';

test.each([
  [[], 'zebra'],
  [['zebra', 'elephant'], 'giraffe'],
  [[...AVATARS], 'zebra'],
  [[...AVATARS, ...AVATARS.filter((avatar) => avatar !== 'pig')], 'pig'],
])('after %j a new player starts with the %s', (taken, avatar) => {
  expect(leastUsedAvatar(taken.map((avatar) => aPlayer({ avatar })))).toBe(avatar);
});
