import { useLayoutEffect, useRef } from 'react';
import type { ComponentType, HTMLAttributes, KeyboardEvent, Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import type { SurfaceProps } from './surface';

export { Fragment as TouchRoot } from 'react';

/** In a browser, View passes DOM events and refs through. */
const DomView = View as unknown as ComponentType<
  Omit<HTMLAttributes<HTMLElement>, 'style'> &
    Pick<ViewProps, 'style' | 'testID'> & { ref: Ref<HTMLElement> }
>;

/**
 * Pointer events follow each finger by itself. A click will not do: browsers withhold it when a
 * finger slides a little, or while another rests on the screen.
 */
export function TouchSurface({
  events,
  label,
  checked,
  disabled,
  focusable,
  style,
  ...view
}: SurfaceProps) {
  const element = useRef<HTMLElement>(null);

  // As a prop this would also disable the element, which drops the keyboard's focus on every answer.
  useLayoutEffect(() => {
    if (disabled) element.current?.setAttribute('aria-disabled', 'true');
    else element.current?.removeAttribute('aria-disabled');
  }, [disabled]);

  const onKey = (then: () => void) => (event: KeyboardEvent) => {
    if (event.key !== 'Enter' && event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat) then();
  };

  return (
    <DomView
      ref={element}
      tabIndex={focusable ? 0 : -1}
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
      onKeyDown={onKey(events.down)}
      onKeyUp={onKey(events.up)}
      onBlur={events.cancel}
      // A click that counts no presses came from assistive software, not from a pointer.
      onClick={({ detail }) => detail === 0 && events.activate()}
      onContextMenu={(event) => event.preventDefault()}
      {...view}
    />
  );
}

const styles = StyleSheet.create({ surface: { cursor: 'pointer' } });
