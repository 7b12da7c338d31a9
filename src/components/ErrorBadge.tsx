import { createContext } from 'react';
import { palette } from '@/constants/theme';
import { Badge } from './Badge';

/** Whether screens should show that something is wrong with the save. */
export const SaveAlertContext = createContext(false);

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
