import { LinkifyIt } from 'linkify-it';

// Web and e-mail addresses only, with or without their scheme.
const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null);

/** Splits `text` into consecutive `{ text, url? }` segments, of which the links have a `url`. */
export function splitLinks(text) {
  const segments = [];
  let startIndex = 0;
  for (const { index, lastIndex, raw, url } of linkify.match(text) ?? []) {
    segments.push({ text: text.slice(startIndex, index) }, { text: raw, url });
    startIndex = lastIndex;
  }
  segments.push({ text: text.slice(startIndex) });
  return segments.filter((segment) => segment.text);
}
