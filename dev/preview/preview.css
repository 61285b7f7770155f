html {
  height: 100%;
  color-scheme: light dark;
  background: light-dark(#dcdce2, #0e0e10);
}

/* The body is the phone's screen. Its transform confines fixed elements, such as modals, to it. */
body {
  height: 100%;
  transform: translateZ(0);
}

#app {
  display: flex;
  height: 100%;
  overflow: hidden;
}

#app *,
[aria-modal] * {
  scrollbar-width: none;
}

#workbench {
  display: none;
}

@media (width > 500px) {
  html:not(.app-only) body {
    width: 390px;
    height: min(844px, 100% - 48px);
    margin: 24px;
    box-shadow: 0 0 0 6px light-dark(#111114, #3a3a3c);
    border-radius: 2px;
  }

  html:not(.app-only) #workbench {
    position: absolute;
    top: -6px;
    left: calc(100% + 32px);
    display: flex;
    align-items: flex-start;
    gap: 24px;
    height: calc(100% + 12px);
    font:
      13px/18px Inter_400Regular,
      sans-serif;
  }
}

.panels {
  flex: none;
  width: 340px;
  max-height: 100%;
  overflow-y: auto;
}

.panel {
  margin-bottom: 10px;
  border-radius: 14px;
  background: light-dark(#ffffff, #1c1c1e);
}

.panel summary {
  padding: 12px 14px;
  font-family: Inter_600SemiBold, sans-serif;
  cursor: pointer;
}

.panel-body {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 0 14px 14px;
}

.panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.panel :is(button, select, textarea, input:not([type='checkbox'], [type='range'])) {
  min-width: 0;
  padding: 5px 10px;
  border-radius: 8px;
  background: light-dark(#e9e9ee, #3a3a3c);
}
