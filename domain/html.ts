import { colors } from '@/config/theme';

/** Markup that is safe to insert as it is. Only the `html` tag creates it. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;
type HtmlValue = Html | string | number | null | undefined | false | readonly HtmlValue[];

const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, (character) => ENTITIES[character] ?? character);
}

function renderValue(value: HtmlValue): string {
  if (value instanceof Markup) return value.source;
  if (value === null || value === undefined || value === false) return '';
  return typeof value === 'object' ? value.map(renderValue).join('') : escapeHtml(String(value));
}

/** A template tag that escapes every value except nested markup, joins arrays, and omits null and false. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Markup(literals.map((literal, index) => literal + renderValue(values[index])).join(''));
}

const STYLESHEET = new Markup(`<style>
  @page { margin: 48px; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; color: ${colors.ink}; font: 13px/1.5 Inter, -apple-system, Roboto, sans-serif; overflow-wrap: anywhere; }
  header { margin-bottom: 24px; padding-bottom: 16px; border-bottom: 2px solid ${colors.primary}; }
  h1 { margin: 6px 0 2px; font-size: 28px; line-height: 1.2; letter-spacing: -0.8px; }
  h2 { margin: 26px 0 8px; font-size: 18px; letter-spacing: -0.4px; break-after: avoid; }
  h3, th, .brand { color: ${colors.muted}; font-size: 10px; font-weight: 600; letter-spacing: 1.3px; text-transform: uppercase; }
  h3 { margin: 16px 0 4px; break-after: avoid; }
  p { margin: 0 0 8px; }
  table { width: 100%; border-collapse: collapse; }
  tr, img { break-inside: avoid; }
  th, td { padding: 7px 12px 7px 0; border-bottom: 1px solid ${colors.border}; text-align: left; vertical-align: top; }
  footer { margin-top: 28px; color: ${colors.muted}; font-size: 11px; }
  .brand { color: ${colors.primary}; }
  .muted { color: ${colors.muted}; }
  .multiline { white-space: pre-wrap; }
  .number { padding-right: 0; text-align: right; white-space: nowrap; }
  .card { padding: 14px 16px; border-radius: 12px; background: ${colors.inset}; }
  .photos img { max-width: 48%; max-height: 240px; margin: 8px 8px 0 0; border-radius: 10px; }
</style>`);

interface PrintableDocument {
  title: string;
  subtitle?: string;
  /** May use h2, h3, p, table and the classes muted, multiline, number, card and photos. Images are data URIs. */
  body: Html;
  footer?: string;
}

export function renderPrintableDocument({ title, subtitle, body, footer }: PrintableDocument): string {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${STYLESHEET}
      </head>
      <body>
        <header>
          <div class="brand">Lintel</div>
          <h1>${title}</h1>
          <div class="muted">${subtitle}</div>
        </header>
        ${body}
        <footer>${footer}</footer>
      </body>
    </html>`.source;
}
