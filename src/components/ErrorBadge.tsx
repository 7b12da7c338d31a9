import { palette } from '@/constants/theme';
import { Badge } from './Badge';

export function ErrorBadge({ size = 44 }: { size?: number }) {
  return (
    <Badge
      testID="save-error"
      label="Something went wrong. Tell an adult."
      icon="alert"
      color={palette.wrong}
      size={size}
    />
  );
}
