import type { CookieJar } from 'tough-cookie';
import type { HttpHeader } from '../platform/network';
import type { ParsedUrl } from './url';

/** The cookies of each macro. They can sign a user in, so they are kept in memory only. */
export class CookieJars {
  private readonly jars = new Map<string, CookieJar>();

  async getCookieHeader(jarName: string, url: ParsedUrl): Promise<string> {
    return (await this.jars.get(jarName)?.getCookieString(url as never)) ?? '';
  }

  async storeCookies(jarName: string, url: ParsedUrl, headers: HttpHeader[]): Promise<void> {
    for (const [, cookie] of headers.filter(([name]) => name === 'set-cookie')) {
      const toughCookie = await import('tough-cookie');
      const jar = this.jars.get(jarName) ?? new toughCookie.CookieJar();
      this.jars.set(jarName, jar);
      // The jar reads only hostname, pathname and protocol, which React Native's own URL lacks.
      await jar.setCookie(cookie, url as never, { ignoreError: true });
    }
  }

  /** With domain, only that site's cookies are deleted. */
  async clearCookies(jarName: string, domain?: string): Promise<void> {
    const jar = this.jars.get(jarName);
    if (jar && domain) {
      const cookies = await jar.store.findCookies(domain, null, true);
      await Promise.all(
        cookies.map((cookie) => jar.store.removeCookie(cookie.domain, cookie.path, cookie.key)),
      );
    } else {
      this.jars.delete(jarName);
    }
  }
}
