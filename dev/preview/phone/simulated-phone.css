.phone {
  flex: none;
  width: min(340px, (100vh - 110px) * 0.45 + 16px);
}

.phone-screen {
  position: relative;
  overflow: hidden;
  aspect-ratio: 1080 / 2400;
  box-sizing: content-box;
  margin: 8px;
  border-radius: 30px;
  box-shadow: 0 0 0 8px light-dark(#111114, #3a3a3c);
  cursor: pointer;
  user-select: none;
  touch-action: none;
}

.phone-screen > svg,
.phone-screen > [aria-hidden] > svg {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
}

.phone-gesture {
  fill: none;
  stroke: #ff3d71;
  stroke-width: 14;
  stroke-linecap: round;
  pointer-events: none;
  animation: phone-gesture-fade 1.4s ease-in forwards;
}

.phone-gesture circle {
  fill: #ff3d7155;
}

@keyframes phone-gesture-fade {
  to {
    opacity: 0;
  }
}

.phone-stop {
  fill: #ffffff;
}

.phone-stop circle {
  fill: #c4231a;
  stroke: #ffffff;
  stroke-width: 6;
}

.phone-buttons {
  display: flex;
  gap: 6px;
  margin-top: 22px;
}

.phone-buttons button {
  flex: 1;
  padding: 9px 0;
  border-radius: 10px;
  background: light-dark(#ffffff, #1c1c1e);
}

.picker-bar {
  position: absolute;
  inset-inline: 10px;
  display: grid;
  gap: 8px;
  padding: 10px;
  border: 1px solid;
  border-radius: 15px;
  font-size: 11px;
  line-height: 15px;
  cursor: grab;
}

.picker-bar div {
  display: flex;
  align-items: center;
  gap: 6px;
}

.picker-bar p {
  display: grid;
  flex: 1;
}

.picker-bar :is(strong, button) {
  font:
    13px/18px Inter_600SemiBold,
    sans-serif;
}

.picker-bar button {
  min-width: 38px;
  height: 38px;
  border-radius: 10px;
}
