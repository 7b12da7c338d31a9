import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import { ICON_FONT, IconFontFailedContext } from '@/components/Icon';
import { Diagnostics } from '@/services/diagnostics';
import { TEXT_FONTS } from './textFonts';

function useFontStatus(fonts: Parameters<typeof useFonts>[0]) {
  const [loaded, error] = useFonts(fonts);
  useEffect(() => {
    if (error) Diagnostics.report('asset', { reason: 'font' });
  }, [error]);
  return loaded ? 'loaded' : error ? 'failed' : 'loading';
}

/**
 * Waits for the fonts, as text that a phone lays out before then keeps the wrong one. If one fails,
 * the app goes on in the system's own.
 */
export function Fonts({ children }: { children: ReactNode }) {
  const icons = useFontStatus(ICON_FONT);
  const text = useFontStatus(TEXT_FONTS);
  if (icons === 'loading' || text === 'loading') return null;
  return <IconFontFailedContext value={icons === 'failed'}>{children}</IconFontFailedContext>;
}
