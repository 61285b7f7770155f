import { escapeUTF8 } from 'entities';
import iconNodes from 'lucide-static/icon-nodes.json';
import type { ServerResponse } from '../../platform/server';
import type { IconName } from '../../theme/tokens';
import { buildResponse } from '../http-responses';
import { buildPageHtml } from './page-html';
import { LOGO_SVG } from './page-logo';
import { PAGE_SCRIPT } from './page-script';
import { buildPageStyles } from './page-styles';

/** Trusted Types also make any assignment of markup from a string throw. */
const PAGE_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "img-src 'self'",
  "connect-src 'self'",
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
  "require-trusted-types-for 'script'",
].join('; ');

function buildIconSvg(name: IconName): string {
  const nodes = iconNodes[name] as [tagName: string, attributes: Record<string, string>][];
  const shapes = nodes.map(([tagName, attributes]) => {
    const pairs = Object.entries(attributes).map(([key, value]) => `${key}="${escapeUTF8(value)}"`);
    return `<${tagName} ${pairs.join(' ')}/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" fill="none" stroke="white" stroke-width="2" stroke-linecap="round" stroke-linejoin="round">${shapes.join('')}</svg>`;
}

/** The browser page and its files. They hold no user data, so they need no PIN. */
export function findPageAsset(path: string): ServerResponse | null {
  const iconName = /^\/icons\/([a-z\d-]+)\.svg$/.exec(path)?.[1];
  if (iconName && Object.hasOwn(iconNodes, iconName)) {
    return buildResponse(200, 'image/svg+xml', buildIconSvg(iconName as IconName));
  }
  switch (path) {
    case '/':
      return buildResponse(200, 'text/html', buildPageHtml(), {
        'content-security-policy': PAGE_POLICY,
      });
    case '/page.css':
      return buildResponse(200, 'text/css', buildPageStyles());
    case '/page.js':
      return buildResponse(200, 'text/javascript', PAGE_SCRIPT);
    case '/logo.svg':
      return buildResponse(200, 'image/svg+xml', LOGO_SVG);
    default:
      return null;
  }
}
