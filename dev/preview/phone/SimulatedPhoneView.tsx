import { useRef, type JSX, type PointerEvent } from 'react';
import { useStore } from 'zustand';
import { createPress, createSwipe } from '../../../src/automation/strokes';
import type { Point } from '../../../src/platform/automation';
import { SCREEN_SIZE, type RecordedGesture } from '../../stand-ins/automation/phone-state';
import { renderPhoneSvg } from '../../stand-ins/automation/render-phone-svg';
import type { PreviewProps } from '../preview-props';
import { SimulatedOverlays } from './SimulatedOverlays';
import { PickerOverlayView } from './PickerOverlayView';
import './simulated-phone.css';

const TOUCH_SLOP_PIXELS = 30;
const SHOWN_GESTURE_COUNT = 6;
const NAVIGATION_BUTTONS = [
  ['back', 'Back'],
  ['home', 'Home'],
  ['recents', 'Recents'],
] as const;

function getPhonePoint({ currentTarget, clientX, clientY }: PointerEvent): Point {
  const { left, top, width } = currentTarget.getBoundingClientRect();
  const scale = SCREEN_SIZE.width / width;
  return { x: Math.round((clientX - left) * scale), y: Math.round((clientY - top) * scale) };
}

function GestureMark({ points }: RecordedGesture): JSX.Element {
  const end = points[points.length - 1]!;
  return (
    <g className="phone-gesture">
      <polyline points={points.map(({ x, y }) => `${x},${y}`).join(' ')} />
      <circle cx={end.x} cy={end.y} r={64} />
    </g>
  );
}

/** The phone that macros operate. A person can tap and swipe it too. */
export function SimulatedPhoneView({ platform }: PreviewProps): JSX.Element {
  const { simulatedPhone: phone, simulatedStopButton, simulatedPickerOverlay } = platform;
  const state = useStore(phone.state);
  const pressPoint = useRef<Point | null>(null);
  const { gestures, stopButton, isOn } = state;
  const firstShownIndex = Math.max(gestures.length - SHOWN_GESTURE_COUNT, 0);

  function handlePointerUp(event: PointerEvent): void {
    const start = pressPoint.current;
    const end = getPhonePoint(event);
    pressPoint.current = null;
    if (!start || !isOn) {
      return;
    }
    const isTap = Math.hypot(end.x - start.x, end.y - start.y) < TOUCH_SLOP_PIXELS;
    const { content, sendInput } = simulatedPickerOverlay.getState();
    if (content?.layer) {
      sendInput({ type: 'touch', start, end: isTap ? start : end });
    } else {
      phone.performGesture([isTap ? createPress(start) : createSwipe([start, end], 300)]);
    }
  }

  return (
    <section className="phone" aria-label="Simulated phone">
      <div
        className="phone-screen"
        data-testid="phone-screen"
        onPointerDown={(event) => (pressPoint.current = getPhonePoint(event))}
        onPointerUp={handlePointerUp}
      >
        {/* Hidden from the accessibility tree, so that role queries find only the app's own controls. */}
        <div aria-hidden dangerouslySetInnerHTML={{ __html: renderPhoneSvg(state) }} />
        <svg viewBox={`0 0 ${SCREEN_SIZE.width} ${SCREEN_SIZE.height}`}>
          {gestures.slice(firstShownIndex).map((gesture, index) => (
            <GestureMark key={firstShownIndex + index} {...gesture} />
          ))}
          {stopButton && (
            <g
              className="phone-stop"
              opacity={state.isStopButtonTransparent ? 0 : 1}
              transform={`translate(${stopButton.left} ${stopButton.top})`}
              onPointerDown={(event) => event.stopPropagation()}
              onClick={simulatedStopButton.press}
            >
              <circle cx={63} cy={63} r={56} />
              <rect x={45} y={45} width={36} height={36} rx={6} />
            </g>
          )}
        </svg>
        <SimulatedOverlays platform={platform} />
        <PickerOverlayView overlay={simulatedPickerOverlay} />
      </div>
      <div className="phone-buttons">
        {NAVIGATION_BUTTONS.map(([action, label]) => (
          <button
            key={action}
            aria-label={`Phone: ${label}`}
            onClick={() => phone.performGlobalAction(action)}
          >
            {label}
          </button>
        ))}
        <button
          onClick={() =>
            isOn ? phone.performGlobalAction('lockScreen') : phone.state.setState({ isOn: true })
          }
        >
          Power
        </button>
      </div>
    </section>
  );
}
