import Mustache from 'mustache';
import { posix } from 'node:path';
import type { Link } from '../database/linkRepository';
import type { Overview } from './overview';
import { STYLE_SHEET } from './styleSheet';

// Mustache escapes every {{value}}. No template may use the unescaped {{{value}}} form.
const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{title}} – Gps Area Mapping</title>
  <link rel="icon" href="data:,">
  <style>${STYLE_SHEET}</style>
</head>
<body>
  <header>
    <svg viewBox="0 0 40 40" aria-hidden="true">
      <path class="shape area" d="M4 14 24 4 36 18 30 36 9 32Z"/>
    </svg>
    Gps Area Mapping
  </header>
{{> content}}
</body>
</html>`;

// URLs are relative, so the page also works behind a proxy that adds a path prefix.
const ITEM_TEMPLATE = `<main>
  <div>
    <h1 dir="auto">{{title}}</h1>
    <p class="muted">{{description}}</p>
  </div>
  {{#outline}}
  <svg class="plan" viewBox="{{viewBox}}" role="img" aria-label="Outline, north up">
    <pattern id="grid" width="24" height="24" patternUnits="userSpaceOnUse">
      <path class="grid" d="M24 0V24H0"/>
    </pattern>
    <rect width="100%" height="100%" fill="url(#grid)"/>
    <path class="shape{{#isArea}} area{{/isArea}}" d="{{pathData}}"/>
    {{#dots}}<circle class="dot" cx="{{x}}" cy="{{y}}" r="5"/>{{/dots}}
    <path class="legend" d="M456 62V36m-6 9 6-9 6 9"/>
    <text x="456" y="28" text-anchor="middle">N</text>
    {{#scaleBar}}
    <path class="legend" d="M24 332v6h{{width}}v-6"/>
    <text x="32" dx="{{width}}" y="341">{{label}}</text>
    {{/scaleBar}}
  </svg>
  {{/outline}}
  <dl>
    {{#totals}}
    <div><dt>{{label}}</dt><dd class="figure">{{figure}}</dd><dd>{{equivalents}}</dd></div>
    {{/totals}}
    {{#firstPoint}}
    <div>
      <dt>{{label}}</dt>
      <dd class="figure">{{coordinates}}</dd>
      <dd><a href="https://www.google.com/maps/search/?api=1&amp;query={{coordinates}}">Open in Google Maps</a></dd>
    </div>
    {{/firstPoint}}
  </dl>
  <div class="downloads">
    <a class="button" href="{{token}}/item.zip" download="{{title}}.zip">Download all (zip)</a>
    <a class="button" href="{{token}}/item.csv" download="{{title}}.csv">Download CSV</a>
  </div>
  {{#photos.length}}
  <section>
    <h2>Photos</h2>
    <ul class="photos">
      {{#photos}}
      <li class="muted">
        <a href="{{token}}/{{path}}"><img src="{{token}}/{{path}}" alt="Photo {{number}}" loading="lazy"></a>
        {{caption}}
      </li>
      {{/photos}}
    </ul>
  </section>
  {{/photos.length}}
</main>
<footer>
  <p>This link works until {{expiryDate}} (UTC), unless its owner revokes it.</p>
  <p>Measurements are approximate and unsuitable for critical uses.</p>
</footer>`;

const MESSAGE_TEMPLATE = '<main><h1>{{title}}</h1><p class="muted">{{message}}</p></main>';

const dateFormat = new Intl.DateTimeFormat('en-GB', { dateStyle: 'long', timeZone: 'UTC' });

export function renderItemPage(link: Link, overview: Overview, photoPaths: string[]): string {
  const photos = photoPaths
    .map((path) => ({ path, point: overview.photoPointNumbers.get(posix.basename(path)) ?? 0 }))
    .sort((a, b) => a.point - b.point)
    .map(({ path, point }, index) => ({
      path,
      number: index + 1,
      caption: point === 0 ? 'Whole record' : `Point ${point}`,
    }));
  const view = {
    ...overview,
    photos,
    title: overview.name,
    token: link.token,
    expiryDate: dateFormat.format(link.expiresAt),
  };
  return Mustache.render(LAYOUT_TEMPLATE, view, { content: ITEM_TEMPLATE });
}

export function renderErrorPage(statusCode: number): string {
  const view =
    statusCode === 404
      ? {
          title: 'This link no longer works',
          message: 'It has expired or was revoked. Ask the person who sent it for a new one.',
        }
      : { title: 'This page is unavailable', message: 'Please try again in a minute.' };
  return Mustache.render(LAYOUT_TEMPLATE, view, { content: MESSAGE_TEMPLATE });
}
