import { compile } from 'html-to-text';

const MARKUP = /<[a-z!/]|&#?\w+;/i;
const AS_TYPED = { uppercase: false };

const convert = compile({
  wordwrap: false,
  // Nesting beyond any editor's would overflow the stack.
  limits: { maxDepth: 200 },
  selectors: [
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true, linkBrackets: ['(', ')'] } },
    { selector: 'img', options: { linkBrackets: ['(', ')'] } },
    { selector: 'img[src^="data:"]', format: 'skip' },
    { selector: 'p', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'sup', format: 'inlineSurround', options: { prefix: '^', suffix: '' } },
    // Not the library's table layout, which allocates whatever a colspan asks for.
    { selector: 'tr', format: 'block', options: { leadingLineBreaks: 1, trailingLineBreaks: 1 } },
    ...['*+td', '*+th'].map((selector) => ({
      selector,
      format: 'inlineSurround',
      options: { prefix: ' | ', suffix: '' },
    })),
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, options: AS_TYPED })),
  ],
});

/** Keeps line breaks and the addresses of links. Text with no markup stays as it is. */
export function htmlToPlainText(html: string): string {
  if (!MARKUP.test(html)) return html;
  return convert(html).replaceAll('\u00a0', ' ').trim();
}
