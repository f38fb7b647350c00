import { inWords } from '../../common/in-words';
import { type Html, html } from '../../common/pages/html';
import { style } from '../../common/pages/style';
import type { Row } from './sections';

export interface Listing {
  name: string;
  title: string;
  batches(): AsyncIterable<Row[]>;
}

/** "lastUsedAt" reads "Last used". */
function labelOf(field: string): string {
  const words = field.replace(/(?<=[a-z])At$/, '').replace(/[A-Z]/g, (c) => ` ${c.toLowerCase()}`);
  return words.charAt(0).toUpperCase() + words.slice(1);
}

function shown(field: string, value: Row[string]): string {
  if (value === null) return '';
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  return field.endsWith('At') ? inWords(String(value)) : String(value);
}

/** Ids say nothing to a reader, unless a record has nothing else. */
function fieldsOf(row: Row): string[] {
  const worded = Object.keys(row).filter((field) => !/^id$|Id$/.test(field));
  return worded.length > 0 ? worded : Object.keys(row);
}

function recordCard(row: Row): Html {
  const fields = fieldsOf(row).filter((field) => row[field] !== null);
  return html`<dl class="card">${fields.map(
    (field) =>
      html`<dt>${labelOf(field)}</dt><dd dir="auto">${shown(field, row[field] ?? null)}</dd>`,
  )}</dl>\n`;
}

function ideaCard(idea: Row): Html {
  const text = (field: string): string => shown(field, idea[field] ?? null);
  const facts = [
    text('createdAt'),
    text('group'),
    idea.hearted && 'Hearted',
    idea.archived && 'Archived',
    idea.ratingCount && `★ ${Number(idea.ratingAvg).toFixed(2)} (${idea.ratingCount})`,
  ];
  const media =
    idea.type === 'photo'
      ? html`<img src="${text('file')}" alt="${text('title')}" loading="lazy">`
      : html`<audio src="${text('file')}" controls preload="none"></audio>`;
  const words = text('body') || text('caption');
  return html`<article><h3 dir="auto">${text('title')}</h3>${Boolean(idea.file) && media}
${words && html`<p dir="auto">${words}</p>`}<small>${facts.filter(Boolean).join(' · ')}</small></article>\n`;
}

/** `index.html`, piece by piece. It has no script, and loads nothing from the network. */
export async function* readablePage(
  profile: Row,
  listings: Listing[],
  exportedAt: Date,
): AsyncGenerator<string> {
  yield html`<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Your data · Idea Sharing</title>
${style}
<style>
h2 { margin-top: 40px }
article, dl.card { margin: 10px 0 }
h3 { margin: 0 0 8px }
article p, dd { margin: 0; white-space: pre-wrap }
img, audio { display: block; width: 100%; margin: 8px 0; border-radius: 14px }
dl { display: grid; grid-template-columns: minmax(0, 2fr) minmax(0, 3fr); gap: 4px 12px }
dt { color: var(--soft) }
nav { display: flex; flex-wrap: wrap; column-gap: 20px }
nav a { padding-inline: 0 }
</style>
</head>
<body><main><h1>Your data</h1>
<p class="soft">Everything that Idea Sharing held about you on ${inWords(exportedAt)}. The folder “data” has the same as JSON, and “media” has your photos and recordings.</p>
<nav>${listings.map(({ name, title }) => html`<a href="#${name}">${title}</a>`)}</nav>
<h2>Profile</h2>${recordCard(profile)}`.markup;

  for (const { name, title, batches } of listings) {
    yield html`<h2 id="${name}">${title}</h2>`.markup;
    let isEmpty = true;
    for await (const batch of batches()) {
      isEmpty = false;
      yield html`${batch.map(name === 'ideas' ? ideaCard : recordCard)}`.markup;
    }
    if (isEmpty) yield '<p class="soft">None.</p>';
  }
  yield '</main></body></html>\n';
}
