import { PALETTES, TILE_COLORS, type ColorScheme } from '../../theme/tokens';

function buildPaletteRule(colorScheme: ColorScheme): string {
  const declarations = Object.entries(PALETTES[colorScheme]).map(
    ([token, color]) => `--${token}: ${color};`,
  );
  return `:root { color-scheme: ${colorScheme}; ${declarations.join(' ')} }`;
}

export function buildPageStyles(): string {
  const tileRules = Object.entries(TILE_COLORS).map(
    ([name, color]) => `.tile.${name} { background: ${color}; }`,
  );
  return `${buildPaletteRule('dark')}
@media (prefers-color-scheme: light) { ${buildPaletteRule('light')} }
${tileRules.join('\n')}
* { box-sizing: border-box; margin: 0; }
[hidden], .notice:empty, .webhooks:empty, .inputs:empty, pre:empty { display: none !important; }
body { padding: 16px; background: var(--background); color: var(--text); font: 15px/1.4 Inter, system-ui, sans-serif; }
h1 { font-size: 28px; line-height: 1.2; letter-spacing: -0.5px; }
h2 { font-size: 17px; font-weight: 600; }
h2, p, pre { overflow-wrap: anywhere; }
.muted, .detail { color: var(--muted); }
.error { min-height: 21px; color: var(--danger); }
.card { padding: 14px; border-radius: 14px; background: var(--card); }
.notice { margin-bottom: 10px; padding: 14px; border-radius: 14px; background: color-mix(in srgb, var(--danger) 12%, transparent); }

button, input { min-height: 48px; padding: 0 14px; border: 0; border-radius: 12px; font: inherit; }
button { flex: none; font-weight: 600; cursor: pointer; }
button:hover { filter: brightness(1.1); }
button:active, button:disabled { opacity: 0.6; }
button.primary, button.danger { min-width: 88px; }
button.primary { background: var(--primary); color: var(--on-primary); }
button.danger { background: var(--field); color: var(--danger); }
button.plain { background: none; color: var(--link); }
button.plain:hover { background: var(--primary-soft); }
input { min-width: 0; background: var(--field); color: var(--text); }
input::placeholder { color: var(--muted); }
:focus-visible { outline: 2px solid var(--link); outline-offset: 2px; }

#login, #empty { display: grid; gap: 12px; justify-items: center; padding: 32px 28px; text-align: center; }
#login { max-width: 400px; margin: 12vh auto 0; }
#login h1 { font-size: 21px; }
#login button, #pin { width: 100%; }
#pin { min-height: 56px; margin-top: 8px; font-size: 28px; letter-spacing: 0.4em; text-indent: 0.4em; text-align: center; }

main { max-width: 720px; margin: 4vh auto; }
header { margin-bottom: 20px; }
header, .row { display: flex; flex-wrap: wrap; gap: 12px; align-items: center; justify-content: flex-end; }
header h1, .row input { flex: 1; }
.title { flex: 1 1 180px; }
ul, li, .inputs, .outcome { display: grid; grid-template-columns: minmax(0, 1fr); gap: 10px; }
ul { padding: 0; }
.tile { display: grid; flex: none; place-items: center; width: 40px; height: 40px; border-radius: 11px; }
.tile img { width: 22px; height: 22px; }
.webhooks { font-size: 13px; }
.outcome { padding-top: 12px; border-top: 1px solid var(--border); }
.badge { margin-right: 10px; padding: 3px 10px; border-radius: 99px; background: color-mix(in srgb, currentColor 10%, transparent); color: var(--muted); font-size: 13px; font-weight: 600; }
.badge.running { color: var(--link); }
.badge.ok { color: var(--success); }
.badge.failed, .badge.refused { color: var(--danger); }
pre { max-height: 320px; padding: 12px 14px; overflow: auto; border-radius: 12px; background: var(--field); font: 13px/1.5 'JetBrains Mono', ui-monospace, monospace; white-space: pre-wrap; }
`;
}
