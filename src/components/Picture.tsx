import { Image } from 'react-native';
import { pictures } from '@/constants/art';

export interface PictureProps {
  name: keyof typeof pictures;
  size: number;
}

export function Picture({ name, size }: PictureProps) {
  return (
    <Image
      aria-hidden
      source={pictures[name]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
