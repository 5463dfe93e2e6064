import type { Locale } from '@/utils/locale';

import type { Chart, Report, Table } from './report';

const STYLE = `
body { margin: 0; color: #000; background: #fff; font: 10pt/1.35 system-ui, sans-serif; overflow-wrap: break-word }
h1 { margin: 0; font-size: 18pt }
h2 { margin: 16pt 0 4pt; font-size: 12pt; break-after: avoid }
p { margin: 3pt 0 }
dl { display: grid; grid-template-columns: repeat(3, 1fr); gap: 8pt; margin: 10pt 0; padding: 8pt 0; border: solid #000; border-width: 1pt 0 }
dl:empty { display: none }
dd { margin: 0 }
dd b { display: block; font-size: 13pt }
table { table-layout: fixed; width: 100%; border-collapse: collapse; font-variant-numeric: tabular-nums }
thead { break-after: avoid }
tbody { border-top: 0.5pt solid #999 }
tbody, figure { break-inside: avoid; page-break-inside: avoid }
th, td { padding: 2pt 0 2pt 8pt; text-align: right; vertical-align: top }
th:first-child, td:first-child { width: 22%; padding-left: 0 }
.text, .remark { text-align: left }
.remark { padding-top: 0; font-size: 8.5pt; white-space: pre-wrap }
figure { margin: 0 }
svg { width: 100%; font-size: 11px }
path { fill: none; stroke: #000; stroke-linecap: round; stroke-linejoin: round }
.grid { stroke: #999; stroke-width: 0.5; stroke-dasharray: 3 3 }
.dots { stroke-width: 3 }
.doubts { stroke: #999; stroke-width: 11 }
`;

const escaped = (text: string) => text.replace(/[&<>"]/g, (character) => `&#${character.charCodeAt(0)};`);
const each = <Item>(items: readonly Item[], write: (item: Item, i: number) => string) => items.map(write).join('');

/** Each row has a body of its own, so that its remark stays on its page. */
function tableHtml({ columns, textColumns = 1, rows }: Table): string {
  const line = (tag: string, cells: readonly string[]) =>
    `<tr>${each(cells, (cell, i) => `<${tag}${i < textColumns ? ' class="text"' : ''}>${escaped(cell)}</${tag}>`)}</tr>`;
  const under = (remark?: string) =>
    remark ? `<tr><td class="remark" colspan="${columns.length}">${escaped(remark)}</td></tr>` : '';
  return `<table><thead>${line('th', columns)}</thead>${each(rows, ({ cells, remark }) => `<tbody>${line('td', cells)}${under(remark)}</tbody>`)}</table>`;
}

function chartHtml({ width, height, paths, labels }: Chart): string {
  const shapes = each(Object.entries(paths), ([name, path]) => `<path class="${name}" d="${path}"/>`);
  const texts = each(
    labels,
    ({ x, y, anchor, text }) => `<text x="${x}" y="${y}" text-anchor="${anchor}">${escaped(text)}</text>`,
  );
  return `<figure><svg viewBox="0 0 ${width} ${height}">${shapes}${texts}</svg></figure>`;
}

/** A page that runs no script and loads nothing. A table with no rows is left out. */
export function htmlOf({ title, subtitle, summary, notes, sections }: Report, { language, paper }: Locale): string {
  const figures = each(
    summary,
    ({ label, value, caption = '' }) =>
      `<div><dt>${escaped(label)}</dt><dd><b>${escaped(value)}</b>${escaped(caption)}</dd></div>`,
  );
  const parts = each(
    sections.filter((section) => 'chart' in section || section.rows.length > 0),
    (section) =>
      `<h2>${escaped(section.heading)}</h2>${'chart' in section ? chartHtml(section.chart) : tableHtml(section)}`,
  );
  return `<!doctype html><html lang="${escaped(language)}"><meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
<title>${escaped(title)}</title><style>@page { size: ${paper}; margin: 15mm }${STYLE}</style>
<h1>${escaped(title)}</h1><p>${escaped(subtitle)}</p><dl>${figures}</dl>${each(notes, (note) => `<p>${escaped(note)}</p>`)}${parts}</html>`;
}
