import { createHash } from 'node:crypto';

/** The colours are the app's tokens. The fonts are the installed ones that resemble its Barlow. */
export const STYLE_SHEET = `
:root {
  color-scheme: light dark;
  --background: #fff; --surface: #f2f4ef; --text: #101510; --muted: #3f4a41;
  --primary: #0a5a32; --on-primary: #fff; --primary-surface: #dfeee2; --divider: #dce1d7;
}
@media (prefers-color-scheme: dark) {
  :root {
    --background: #000; --surface: #161b17; --text: #f4f7f2; --muted: #b6c0b6;
    --primary: #6fe09b; --on-primary: #03200f; --primary-surface: #11301d; --divider: #2a322c;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  max-width: 712px; margin: 0 auto; padding: 16px 16px 32px;
  background: var(--background); color: var(--text);
  font: 1.0625rem/1.35 Barlow, system-ui, sans-serif; overflow-wrap: anywhere;
}
body, main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 24px; }
h1, h2, header, .figure {
  font-family: 'Barlow Semi Condensed', 'DIN Alternate', Bahnschrift, 'Roboto Condensed',
    sans-serif-condensed, system-ui, sans-serif;
  font-weight: 700; line-height: 1.15;
}
h1 { font-size: clamp(1.75rem, 7vw, 2.75rem); text-align: left; }
h2 { margin-bottom: 12px; font-size: 1.25rem; }
a { color: var(--primary); }
a:hover, a:active { opacity: 0.85; }
a:focus-visible { outline: 3px solid var(--text); outline-offset: 2px; }
header { display: flex; align-items: center; gap: 8px; color: var(--primary); }
header svg { width: 28px; }
.muted, dt, footer { color: var(--muted); }
dt, footer, .photos { font-size: 0.875rem; }
dt::first-letter { text-transform: uppercase; }
footer { display: grid; gap: 4px; padding-top: 16px; border-top: 1px solid var(--divider); }
dl, .downloads { display: flex; flex-wrap: wrap; }
dl { gap: 16px 32px; }
.figure { font-size: 1.5rem; font-variant-numeric: tabular-nums; }
.downloads { gap: 8px; }
.button {
  display: grid; flex: 1 1 220px; place-items: center; min-height: 48px; padding: 8px 16px;
  border-radius: 12px; background: var(--primary-surface); font-weight: 600; text-decoration: none;
}
.button:first-child { background: var(--primary); color: var(--on-primary); }
.plan { width: 100%; border-radius: 12px; background: var(--surface); }
.plan text { fill: var(--muted); font-size: 16px; font-weight: 600; }
.grid { fill: none; stroke: var(--divider); stroke-width: 1.5; }
.legend { fill: none; stroke: var(--muted); stroke-width: 2; stroke-linejoin: round; }
.shape {
  fill: none; stroke: var(--primary); stroke-width: 4;
  stroke-linejoin: round; stroke-linecap: round;
}
.area { fill: var(--primary); fill-opacity: 0.2; fill-rule: evenodd; }
.dot { fill: var(--background); stroke: var(--primary); stroke-width: 3; }
.photos {
  display: grid; grid-template-columns: repeat(auto-fill, minmax(min(40%, 190px), 1fr));
  gap: 12px 8px; list-style: none;
}
.photos img {
  display: block; width: 100%; aspect-ratio: 4 / 3; margin-bottom: 4px;
  border-radius: 12px; background: var(--surface); object-fit: cover;
}
`;

/** The Content-Security-Policy source that allows exactly this inline style sheet. */
export const STYLE_SHEET_SOURCE = `'sha256-${createHash('sha256').update(STYLE_SHEET).digest('base64')}'`;
