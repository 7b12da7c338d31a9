import { palette } from '@/constants/theme';
import { Badge } from './Badge';
import { useAnnouncement } from './useAnnouncement';

export const ERROR_BADGE_SIZE = 44;

const LABEL = 'Something went wrong. Tell an adult.';

export function ErrorBadge({ size = ERROR_BADGE_SIZE }: { size?: number }) {
  useAnnouncement(LABEL);
  return <Badge testID="save-error" label={LABEL} icon="alert" color={palette.wrong} size={size} />;
}
