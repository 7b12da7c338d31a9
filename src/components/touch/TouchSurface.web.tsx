import { memo, useLayoutEffect, useRef } from 'react';
import type { ComponentType, HTMLAttributes, KeyboardEvent, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { SurfaceProps } from './surface';

export { Fragment as TouchRoot } from 'react';

export function TouchSurface({ disabled, focusable, ...listener }: SurfaceProps) {
  const element = useRef<HTMLElement>(null);

  // As props, these would redraw every key on every answer, and a disabled element would drop the
  // keyboard's focus.
  useLayoutEffect(() => {
    element.current?.setAttribute('tabindex', focusable ? '0' : '-1');
    if (disabled) element.current?.setAttribute('aria-disabled', 'true');
    else element.current?.removeAttribute('aria-disabled');
  }, [disabled, focusable]);

  return <Listener ref={element} {...listener} />;
}

/** In a browser, View passes DOM events and refs through. */
const DomView = View as unknown as ComponentType<
  Omit<HTMLAttributes<HTMLElement>, 'style'> & Pick<ViewProps, 'style' | 'testID'>
>;

type ListenerProps = Omit<SurfaceProps, 'disabled' | 'focusable'> & { ref: Ref<HTMLElement> };

/**
 * Pointer events follow each finger by itself. A click will not do: browsers withhold it when a
 * finger slides a little, or while another rests on the screen.
 */
const Listener = memo(function Listener({ events, label, checked, style, ...view }: ListenerProps) {
  const onKey = (then: () => void) => (event: KeyboardEvent) => {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) then();
  };

  return (
    <DomView
      aria-label={label}
      aria-checked={checked}
      style={[styles.surface, style]}
      onPointerDown={({ button, target, pointerId }) => {
        if (button !== 0) return;
        // A captured finger would not report that it has left the control.
        if (target instanceof Element && target.hasPointerCapture(pointerId)) {
          target.releasePointerCapture(pointerId);
        }
        events.down();
      }}
      onPointerUp={events.up}
      onPointerLeave={events.cancel}
      onPointerCancel={events.cancel}
      // Otherwise the browser acts the tap out again with a mouse, on whatever is there by then.
      onTouchEnd={(event) => event.cancelable && event.preventDefault()}
      onKeyDown={onKey(events.down)}
      onKeyUp={onKey(events.up)}
      onBlur={events.cancel}
      // A click that counts no presses came from assistive software, not from a pointer.
      onClick={({ detail }) => detail === 0 && events.activate()}
      onContextMenu={(event) => event.preventDefault()}
      {...view}
    />
  );
});

const styles = StyleSheet.create({ surface: { cursor: 'pointer' } });
