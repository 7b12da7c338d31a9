import { AccessibilityInfo } from 'react-native';

/** Has a screen reader say this. A live region will not do: iOS has none, and Android may flatten it. */
export const announce = (message: string): void =>
  AccessibilityInfo.announceForAccessibility(message);
