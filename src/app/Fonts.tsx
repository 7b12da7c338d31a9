import { useFonts } from 'expo-font';
import { useEffect, type ReactNode } from 'react';
import fredoka from '@assets/fonts/Fredoka_600SemiBold.ttf';
import nunito from '@assets/fonts/Nunito_700Bold.ttf';
import { ICON_FONT, IconFontContext } from '@/components/Icon';
import { typeface } from '@/constants/theme';
import { Diagnostics } from '@/services/diagnostics';
import { WAITS_FOR_FONTS } from './loading';

const TEXT_FONTS = { [typeface.display]: fredoka, [typeface.body]: nunito };

function useFontStatus(fonts: Parameters<typeof useFonts>[0]) {
  const [loaded, error] = useFonts(fonts);
  useEffect(() => {
    if (error) Diagnostics.report('asset', { reason: 'font' });
  }, [error]);
  return loaded ? 'loaded' : error ? 'failed' : 'loading';
}

/** Loads the fonts. If one fails, the app goes on in the system's own. */
export function Fonts({ children }: { children: ReactNode }) {
  const icons = useFontStatus(ICON_FONT);
  const text = useFontStatus(TEXT_FONTS);
  if (WAITS_FOR_FONTS && text === 'loading') return null;
  return <IconFontContext value={icons}>{children}</IconFontContext>;
}
