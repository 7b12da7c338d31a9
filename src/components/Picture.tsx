import { Image } from 'react-native';
import { pictures } from '@/constants/art';

interface Props {
  name: keyof typeof pictures;
  size: number;
  testID?: string;
}

export function Picture({ name, size, testID }: Props) {
  return (
    <Image
      aria-hidden
      testID={testID}
      source={pictures[name]}
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
