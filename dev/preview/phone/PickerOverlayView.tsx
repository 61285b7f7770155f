import { useRef, useState, type JSX, type PointerEvent } from 'react';
import { useStore } from 'zustand';
import type { PickerCommand } from '../../../src/platform/automation';
import { SCREEN_SIZE } from '../../stand-ins/automation/phone-state';
import type { SimulatedPickerOverlay } from '../../stand-ins/automation/picker-overlay-stand-in';

/** The picker's floating bar and selection on the simulated phone. */
export function PickerOverlayView({
  overlay,
}: {
  overlay: SimulatedPickerOverlay;
}): JSX.Element | null {
  const { content, sendInput } = useStore(overlay);
  const [bottom, setBottom] = useState(175);
  const dragOrigin = useRef(0);
  if (!content) {
    return null;
  }
  const { title, message, cancelLabel, buttons, colors, layer } = content;
  const { outline, marker } = layer ?? {};
  const sendCommand = (command: PickerCommand): void => sendInput({ type: 'command', command });

  function beginDrag(event: PointerEvent<HTMLElement>): void {
    event.stopPropagation();
    if (!(event.target instanceof HTMLButtonElement)) {
      dragOrigin.current = bottom + event.clientY;
      event.currentTarget.setPointerCapture(event.pointerId);
    }
  }

  function continueDrag({ currentTarget, pointerId, clientY }: PointerEvent<HTMLElement>): void {
    if (currentTarget.hasPointerCapture(pointerId)) {
      const maxBottom = currentTarget.parentElement!.clientHeight - currentTarget.clientHeight;
      setBottom(Math.min(Math.max(dragOrigin.current - clientY, 0), maxBottom));
    }
  }

  return (
    <>
      <svg
        viewBox={`0 0 ${SCREEN_SIZE.width} ${SCREEN_SIZE.height}`}
        fill="none"
        stroke={colors.primary}
        strokeWidth={9}
      >
        {outline && (
          <path
            d={`M-20 -20h9999v9999H-20zM${outline.left} ${outline.top}H${outline.right}V${outline.bottom}H${outline.left}z`}
            fill="#0000004d"
            fillRule="evenodd"
          />
        )}
        {marker && <circle cx={marker.x} cy={marker.y} r={38} />}
      </svg>
      <div
        role="group"
        aria-label="Picker bar"
        className="picker-bar"
        style={{ bottom, background: colors.card, color: colors.text, borderColor: colors.primary }}
        onPointerDown={beginDrag}
        onPointerMove={continueDrag}
      >
        <div>
          <p>
            <strong>{title}</strong>
            <span style={{ color: colors.muted }}>{message}</span>
          </p>
          <button aria-label={cancelLabel} onClick={() => sendCommand('cancel')}>
            ✕
          </button>
        </div>
        <div>
          {buttons.map(({ command, label, isPrimary }) => (
            <button
              key={command}
              style={{
                flex: 1,
                background: isPrimary ? colors.primary : colors.field,
                color: isPrimary ? colors['on-primary'] : colors.text,
              }}
              onClick={() => sendCommand(command)}
            >
              {label}
            </button>
          ))}
        </div>
      </div>
    </>
  );
}
