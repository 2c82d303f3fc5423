const STYLE_SHEET = `
@page { margin: 14mm; }
* { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: #101510; font: 12.5px/1.4 system-ui, Roboto, 'Noto Sans', sans-serif; }
header { display: flex; justify-content: space-between; align-items: flex-end; gap: 24px;
  margin-bottom: 14px; padding-bottom: 10px; border-bottom: 3px solid #0A5A32; }
h1 { margin: 2px 0; font-size: 25px; line-height: 1.25; overflow-wrap: anywhere; }
h2 { margin: 16px 0 6px; color: #0A5A32; font-size: 15px; break-after: avoid; }
p { margin: 6px 0 0; }
.kind { color: #0A5A32; font-size: 11px; font-weight: 700; letter-spacing: 0.1em; text-transform: uppercase; }
.muted { color: #3F4A41; }
.headline { text-align: right; white-space: nowrap; }
.headline strong { display: block; font-size: 20px; }
svg { display: block; width: 100%; border: 1px solid #B9C2B7; border-radius: 6px; }
svg text { font-size: 11px; text-anchor: middle; dominant-baseline: central; }
table { width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums; }
th, td { padding: 2px 8px; border-bottom: 1px solid #DCE1D7; text-align: right; }
thead th { background: #F2F4EF; color: #3F4A41; font-size: 11px; }
.left { text-align: left; }
tr, .photos, aside, section { break-inside: avoid; }
.part { break-after: avoid; color: #0A5A32; }
.notes { white-space: pre-wrap; overflow-wrap: anywhere; }
.photos { display: flex; gap: 2%; margin-bottom: 10px; }
figure { width: 32%; margin: 0; font-size: 11px; }
img { display: block; width: 100%; height: 165px; margin-bottom: 3px; border-radius: 4px;
  background: #F2F4EF; object-fit: contain; }
aside { margin-top: 10px; padding: 6px 8px; border-radius: 6px; background: #F2F4EF; font-size: 10.5px; }
`;

const PLAN = `
<svg viewBox="0 0 700 410" role="img" aria-label="Plan">
  <path d="{{pathData}}" fill="#0A5A32" fill-opacity="{{fillOpacity}}" fill-rule="{{fillRule}}"
    stroke="#0A5A32" stroke-width="2" stroke-linejoin="round"/>
  {{#sideLabels}}<text transform="translate({{x}} {{y}}) rotate({{rotationDeg}})">{{text}}</text>{{/sideLabels}}
  {{#dots}}<circle cx="{{x}}" cy="{{y}}" r="3" fill="#0A5A32"/>{{/dots}}
  {{#badges}}
  <circle cx="{{x}}" cy="{{y}}" r="9.5" fill="#0A5A32" stroke="white" stroke-width="1.5"/>
  <text x="{{x}}" y="{{y}}" fill="white" font-weight="700">{{number}}</text>
  {{/badges}}
  <g transform="translate(678 48)" stroke="#101510" stroke-linejoin="round">
    <text y="-30" stroke="none" font-weight="700">N</text>
    <path d="M0 -20L-8 10L0 3Z" fill="#101510"/><path d="M0 -20L8 10L0 3Z" fill="white"/>
  </g>
  {{#scaleBar}}
  <g id="scale-bar" transform="translate(20 392)">
    <rect width="{{width}}" height="5" fill="white" stroke="#101510"/>
    <rect width="{{halfWidth}}" height="5" fill="#101510"/>
    <text y="-9">0</text><text x="{{width}}" y="-9">{{label}}</text>
  </g>
  {{/scaleBar}}
</svg>`;

/** A Mustache template. Only `dataUri`, which holds no user text, is inserted unescaped. */
export const REPORT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=700">
<title>{{name}}</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header>
  <div>
    <div class="kind">{{kindLabel}} report</div>
    <h1><bdi>{{name}}</bdi></h1>
    <div class="muted">{{date}} · {{pointCount}} · Gps Area Mapping</div>
  </div>
  <div class="headline">
    <strong>{{measurement}}</strong>
    {{#margin}}<span class="muted">{{margin}} at 95% confidence</span>{{/margin}}
  </div>
</header>
{{#plan}}${PLAN}{{/plan}}
{{#totals}}
<h2>Totals</h2>
<table>
  <thead><tr><th></th><th>Metric</th><th>Imperial</th></tr></thead>
  {{#rows}}<tr><th class="left">{{label}}</th><td>{{metric}}</td><td>{{imperial}}</td></tr>{{/rows}}
</table>
{{#remarks}}<p>{{.}}</p>{{/remarks}}
{{/totals}}
<aside><b>{{disclaimer.title}}.</b> {{disclaimer.text}}</aside>
{{#notes}}<h2>Notes</h2><p class="notes" dir="auto">{{notes}}</p>{{/notes}}
<section>
<h2>{{#isSimplified}}Main corners{{/isSimplified}}{{^isSimplified}}Corners{{/isSimplified}}</h2>
<table>
  <thead><tr>
    <th class="left">No.</th><th class="left">Position (WGS84)</th>
    <th colspan="2">Length to the next corner</th><th>True bearing</th>
  </tr></thead>
  {{#cornerRows}}
  {{#partHeading}}<tr class="part"><th class="left" colspan="5">{{partHeading}}</th></tr>{{/partHeading}}
  <tr>
    <th class="left">{{number}}</th><td class="left">{{position}}</td>
    <td>{{meters}}</td><td>{{feet}}</td><td>{{bearing}}</td>
  </tr>
  {{/cornerRows}}
</table>
{{#isSimplified}}
<p class="muted">The totals use all {{pointCount}}. Lengths follow the recorded line; bearings point straight at the next corner.</p>
{{/isSimplified}}
</section>
{{#hasPhotos}}<h2>Photos</h2>{{/hasPhotos}}
{{#photoRows}}
<div class="photos">
  {{#figures}}
  <figure>
    <img src="{{{dataUri}}}" alt="">
    <figcaption><b>{{caption}}</b> <span class="muted">{{date}}</span></figcaption>
  </figure>
  {{/figures}}
</div>
{{/photoRows}}
</body>
</html>`;
