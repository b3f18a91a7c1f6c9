import { parseCoordinateText } from './parseCoordinateText';
import { isPointList, mergeResults, type PointResult } from './pointResult';

export const LINK_PATTERN =
  /\b(?:[a-z]{2,20}:\/\/|geo:(?=[-\d])|google\.navigation:|(?:[a-z]{1,20}\.){1,3}(?:com|org|net|in|gl|co|ly|apple)[/?])(?:\d, (?=-?\d+\.)|\S)+/gi;

const SHORT_LINK_PATTERN =
  /\b(goo\.gl|g\.co|share\.google|maps\.apple\/p|osm\.org\/go|bit\.ly|tinyurl\.com)\//;

/** Where links hold a marked point, most specific first. The groups of a match are joined. */
const MARKER_PATTERNS = [
  // Earlier pairs are places that were viewed before the marked one.
  /^.*!3d(-?[\d.]+)!4d(-?[\d.]+)/g,
  /[?&](?:q|query|coordinate|pin|markers?|destination|daddr)=([^&#(]+)/g,
  /[?&]m?((?:lat|lon|lng)[a-z]*=[^&#?]+)(?:&[^&#]*){0,5}?&m?((?:lat|lon|lng)[a-z]*=[^&#]+)/g,
  /\/maps\/(?:place|search)\/([^/?@]+)/g,
  /^(?:\w+:\/\/)?maps\.apple\.com\/.*?\bll=([^&#]+)/g,
];

const VIEW_CENTER_PATTERNS = [
  /^geo:(?!0,0(?:\?|$))(-?[\d.]+), ?(-?[\w.]+)/g,
  /\/@(-?[\d.]+),(-?[\d.]+)/g,
  /#map=[\d.]+\/(-?[\d.]+)\/(-?[\d.]+)/g,
  /[?&](?:ll|center|cp)=(-?[\d.]+)[,~](-?[\d.]+)/g,
];

/** A named place or a search result can be kilometres from the centre of the view. */
const NAMED_TARGET_PATTERN =
  /\/(place|search|dir|directions|node|way|relation)\b|[?&](q|query|cid|[sd]addr)=/;
/** The path of a route lists its stops. */
const ROUTE_PATTERN = /\/maps\/dir\/[^?]/;
const ROUTE_END_PATTERN = /\/dir\/[^/\d]*\/([^/?@]+)\/?(?:@|data=|\?|$)/g;
const ROUTE_START_PATTERN = /[?&](?:origin|saddr)=([^&#(]+)/g;

/** A malformed escape means that the link was cut short, so nothing in it is read. */
function decodeLink(link: string): string {
  try {
    return decodeURIComponent(link.replace(/\+/g, ' ')).toLowerCase();
  } catch {
    return '';
  }
}

/** Reads a geo: URI, or a link of Google Maps, Apple Maps, OpenStreetMap and similar maps. */
export function parseMapLink(link: string): PointResult {
  const text = decodeLink(link);
  const findPoints = (pattern: RegExp) =>
    Array.from(text.matchAll(pattern), ([, ...groups]) =>
      parseCoordinateText(groups.join(', ')),
    ).filter(result => result.ok || isPointList(result));
  for (const pattern of [
    ...(ROUTE_PATTERN.test(text) ? [ROUTE_END_PATTERN] : MARKER_PATTERNS),
    ...(NAMED_TARGET_PATTERN.test(text) ? [] : VIEW_CENTER_PATTERNS),
  ]) {
    const points = findPoints(pattern);
    if (points.length > 0) {
      return mergeResults([...points, ...findPoints(ROUTE_START_PATTERN)]);
    }
  }
  const errorCode = SHORT_LINK_PATTERN.test(text)
    ? 'coordinatesShortLink'
    : 'coordinatesLinkWithoutPoint';
  return { ok: false, errorCode };
}
