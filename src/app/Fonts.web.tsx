import { loadAsync } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { ICON_FONT, IconFontFailedContext } from '@/components/Icon';
import { Diagnostics } from '@/services/diagnostics';
import { TEXT_FONTS } from './textFonts';

/** Does not wait for the fonts, as a browser redraws text when its font arrives. */
export function Fonts({ children }: { children: ReactNode }) {
  // An effect would ask for them only after the picker has rendered, and not while it does.
  const [loading] = useState(() => ({ icons: loadAsync(ICON_FONT), text: loadAsync(TEXT_FONTS) }));
  const [iconsFailed, setIconsFailed] = useState(false);

  useEffect(() => {
    const { icons, text } = loading;
    icons.catch(() => setIconsFailed(true));
    Promise.all([icons, text]).catch(() => Diagnostics.report('asset', { reason: 'font' }));
  }, [loading]);

  return <IconFontFailedContext value={iconsFailed}>{children}</IconFontFailedContext>;
}
