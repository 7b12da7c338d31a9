import { use, useLayoutEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import type { PressEvents, SurfaceProps } from './surface';
import { TapZoneContext } from './TapZone';
import { TouchSurface } from './TouchSurface';

export interface TappableProps extends Pick<
  SurfaceProps,
  'label' | 'checked' | 'testID' | 'style'
> {
  role?: SurfaceProps['role'];
  disabled?: boolean;
  onPress?: () => void;
  /** What a screen reader's activation does, if not the same as a tap. */
  onActivate?: () => void;
  children: (state: { pressed: boolean }) => ReactNode;
}

/**
 * The base of every control. A tap counts on release, and only if the control was taking taps for
 * the whole of the press.
 */
export function Tappable({
  role = 'button',
  disabled = false,
  onPress,
  onActivate = onPress,
  children,
  ...surface
}: TappableProps) {
  const { open, isCurrent } = use(TapZoneContext);
  const ignoring = disabled || !open;
  const [pressed, setPressed] = useState(false);
  if (pressed && ignoring) setPressed(false);

  // A press can begin and end between two renders, so the events cannot rely on `pressed`.
  const held = useRef(false);
  const latest = useRef({ ignoring, isCurrent, onPress, onActivate });
  useLayoutEffect(() => {
    latest.current = { ignoring, isCurrent, onPress, onActivate };
    if (ignoring) held.current = false;
  });

  const events = useMemo((): PressEvents => {
    const listening = () => !latest.current.ignoring && latest.current.isCurrent();
    const hold = (value: boolean) => setPressed((held.current = value));
    return {
      down: () => hold(listening()),
      cancel: () => hold(false),
      up() {
        const counts = held.current && listening();
        hold(false);
        if (counts) latest.current.onPress?.();
      },
      activate() {
        if (listening()) latest.current.onActivate?.();
      },
    };
  }, []);

  // Kept as it is when only the zone opens or shuts, which reaches every control at once.
  const body = useMemo(() => children({ pressed }), [children, pressed]);

  return (
    <TouchSurface events={events} role={role} disabled={ignoring} focusable={open} {...surface}>
      {body}
    </TouchSurface>
  );
}
