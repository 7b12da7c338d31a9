import { AVATARS, type Avatar } from '@/types/records';

/** Goes round the eight animals. */
export const animalAt = (index: number): Avatar => AVATARS[index % AVATARS.length] ?? 'zebra';

/** Counted from the end, so that the last level belongs to the zebra. */
export const levelAnimal = (level: number): Avatar => animalAt(AVATARS.length - level);
