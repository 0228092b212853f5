import { readFileSync } from 'node:fs';
import { Html, html } from './html';

const STYLE = new Html(`<style>${readFileSync(new URL('page.css', import.meta.url))}</style>`);

/** A whole document that needs no further request, not even for an icon. */
export function page(title: string, content: Html): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${STYLE}
      </head>
      <body>
        <main>${content}</main>
      </body>
    </html>`.markup;
}
