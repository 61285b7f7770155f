.overlay-layer {
  position: absolute;
  top: 0;
  left: 0;
  display: flex;
  transform-origin: 0 0;
  pointer-events: none;
}

/* The theme's root view would cover the phone with the app's background. */
.overlay-layer > div {
  background: none !important;
}

.overlay-safe-area {
  position: absolute;
  inset: 36px 8px 24px;
}

.overlay-floating {
  position: absolute;
  display: flex;
  flex-direction: column;
  width: max-content;
  max-width: 100%;
  max-height: 100%;
  pointer-events: auto;
}

.overlay-region {
  position: absolute;
  display: flex;
  opacity: 0.8;
}

.overlay-dialog,
.overlay-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 36px 8px 24px;
  pointer-events: auto;
}

.overlay-dialog {
  justify-content: center;
  background: #00000080;
}

.overlay-screen {
  cursor: crosshair;
}
