import { clamp } from 'es-toolkit';
import { useEffect, useRef, useState, type JSX, type MouseEvent, type PointerEvent } from 'react';
import { useColorScheme } from 'react-native';
import { useStore } from 'zustand';
import { OverlayView } from '../../../src/components/overlay/OverlayView';
import type {
  OverlayPlacement,
  OverlayPosition,
  OverlayWindow,
} from '../../../src/platform/overlay';
import { ThemeProvider } from '../../../src/theme/ThemeProvider';
import { SCREEN_SIZE } from '../../stand-ins/automation/phone-state';
import type { PreviewProps } from '../preview-props';
import './simulated-overlays.css';

const SCREEN_WIDTH_DP = 360;
const PIXELS_PER_DP = SCREEN_SIZE.width / SCREEN_WIDTH_DP;
const DRAG_SLOP_PIXELS = 4;

function StoredImage({ bytes }: { bytes: Uint8Array }): JSX.Element {
  const [url, setUrl] = useState<string>();
  useEffect(() => {
    const objectUrl = URL.createObjectURL(new Blob([new Uint8Array(bytes)]));
    setUrl(objectUrl);
    return () => URL.revokeObjectURL(objectUrl);
  }, [bytes]);
  return <img src={url} alt="" />;
}

interface FloatingFrameProps {
  placement: Extract<OverlayPlacement, { type: 'floating' }>;
  children: JSX.Element;
}

function FloatingFrame({ placement, children }: FloatingFrameProps): JSX.Element {
  const press = useRef<{ x: number; y: number } | null>(null);
  const [draggedPosition, setDraggedPosition] = useState<OverlayPosition | null>(null);
  const { x, y } = draggedPosition ?? placement.position;

  function handlePointerMove({
    currentTarget,
    clientX,
    clientY,
    pointerId,
    buttons,
  }: PointerEvent): void {
    const start = press.current;
    if (
      start &&
      buttons === 1 &&
      Math.hypot(clientX - start.x, clientY - start.y) > DRAG_SLOP_PIXELS
    ) {
      const frame = currentTarget.getBoundingClientRect();
      const area = currentTarget.parentElement!.getBoundingClientRect();
      currentTarget.setPointerCapture(pointerId);
      setDraggedPosition({
        x: clamp(
          placement.position.x + (clientX - start.x) / Math.max(area.width - frame.width, 1),
          0,
          1,
        ),
        y: clamp(
          placement.position.y + (clientY - start.y) / Math.max(area.height - frame.height, 1),
          0,
          1,
        ),
      });
    }
  }

  function handlePointerUp(): void {
    if (draggedPosition) {
      placement.onMove(draggedPosition);
    }
    press.current = null;
    setDraggedPosition(null);
  }

  return (
    <div className="overlay-safe-area">
      <div
        className="overlay-floating"
        style={{ left: `${x * 100}%`, top: `${y * 100}%`, translate: `${-x * 100}% ${-y * 100}%` }}
        onPointerDown={({ clientX, clientY }) => (press.current = { x: clientX, y: clientY })}
        onPointerMove={handlePointerMove}
        onPointerUp={handlePointerUp}
      >
        {children}
      </div>
    </div>
  );
}

function WindowFrame({
  placement,
  children,
}: {
  placement: OverlayPlacement;
  children: JSX.Element;
}): JSX.Element {
  if (placement.type === 'floating') {
    return <FloatingFrame placement={placement}>{children}</FloatingFrame>;
  }
  if (placement.type === 'region') {
    const { left, top, right, bottom } = placement.bounds;
    const [x, y, width, height] = [left, top, right - left, bottom - top].map(
      (pixels) => pixels / PIXELS_PER_DP,
    );
    return (
      <div className="overlay-region" style={{ left: x, top: y, width, height }}>
        {children}
      </div>
    );
  }
  const handleClick = ({ target, currentTarget, clientX, clientY }: MouseEvent): void => {
    if (placement.type === 'screen' && target === currentTarget) {
      const { left, top, width } = currentTarget.getBoundingClientRect();
      const scale = SCREEN_SIZE.width / width;
      placement.onTapPoint({
        x: Math.round((clientX - left) * scale),
        y: Math.round((clientY - top) * scale),
      });
    }
  };
  return (
    <div className={`overlay-${placement.type}`} onClick={handleClick}>
      {children}
    </div>
  );
}

/** The overlay windows above the simulated phone's screen, laid out in dp and scaled to fit it. */
export function SimulatedOverlays({ platform }: Pick<PreviewProps, 'platform'>): JSX.Element {
  const { windows, images, exclusion } = useStore(platform.simulatedOverlays.state);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const layer = useRef<HTMLDivElement>(null);
  const [scale, setScale] = useState(1);
  useEffect(() => {
    const observer = new ResizeObserver(([entry]) =>
      setScale(entry!.contentRect.width / SCREEN_WIDTH_DP),
    );
    observer.observe(layer.current!.parentElement!);
    return () => observer.disconnect();
  }, []);

  const renderWindow = ({ id, root, placement }: OverlayWindow): JSX.Element => (
    <WindowFrame key={id} placement={placement}>
      <OverlayView
        root={root}
        isInteractive
        hasShadow={placement.type !== 'region'}
        renderMedia={(node) =>
          node.type === 'image' ? <StoredImage bytes={images[node.path]!} /> : undefined
        }
      />
    </WindowFrame>
  );

  return (
    <div
      ref={layer}
      className="overlay-layer"
      style={{
        scale,
        width: SCREEN_WIDTH_DP,
        height: SCREEN_SIZE.height / PIXELS_PER_DP,
        opacity: exclusion.isWholeScreen ? 0 : 1,
      }}
      // The phone below must not see these touches.
      onPointerDown={(event) => event.stopPropagation()}
    >
      <ThemeProvider preference={windows[0]?.theme ?? systemScheme}>
        {windows.map(renderWindow)}
      </ThemeProvider>
    </div>
  );
}
