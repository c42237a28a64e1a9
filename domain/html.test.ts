import { html, renderPrintableDocument } from './html';

it('escapes interpolated text', () => {
  expect(html`${`<b a="1">Tom's & Co</b>`}`.source).toBe('&lt;b a=&quot;1&quot;&gt;Tom&#39;s &amp; Co&lt;/b&gt;');
});

it('inserts an array of nested markup without escaping it twice', () => {
  expect(html`${['A&B', 'C'].map((name) => html`<i>${name}</i>`)}`.source).toBe('<i>A&amp;B</i><i>C</i>');
});

it('omits null and false but keeps zero', () => {
  expect(html`${null}${false}${0}`.source).toBe('0');
});

it('escapes the title of a printable document', () => {
  expect(renderPrintableDocument({ title: '<script>', body: html`` })).toContain('<h1>&lt;script&gt;</h1>');
});
