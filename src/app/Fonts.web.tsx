import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { ICON_FONT, IconFontFailedContext } from '@/components/Icon';
import { Diagnostics } from '@/services/diagnostics';
import { TEXT_FONTS } from './textFonts';

// Asked for as the script starts, so that they have arrived by the end of the first render.
const iconFont = loadAsync(ICON_FONT);
const textFonts = loadAsync(TEXT_FONTS);

Promise.all([iconFont, textFonts]).catch(() => Diagnostics.report('asset', { reason: 'font' }));

/** Does not wait for the fonts, as a browser redraws text when its font arrives. */
export function Fonts({ children }: { children: ReactNode }) {
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    iconFont.catch(() => setFailed(true));
  }, []);
  return <IconFontFailedContext value={failed}>{children}</IconFontFailedContext>;
}
