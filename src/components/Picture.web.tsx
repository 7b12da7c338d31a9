import { Asset } from 'expo-asset';
import { pictures } from '@/constants/art';
import type { PictureProps } from './Picture';

/** Image would render three elements three times over, which a herd of ten makes felt. */
export function Picture({ name, size }: PictureProps) {
  return (
    <img
      alt=""
      src={Asset.fromModule(pictures[name]).uri}
      // Positioned like every View, so that it stacks in the same order.
      style={{
        width: size,
        height: size,
        position: 'relative',
        flexShrink: 0,
        pointerEvents: 'none',
      }}
    />
  );
}
