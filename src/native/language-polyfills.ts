// The globals that Hermes lacks and that need no native module.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/de.js';
import '@formatjs/intl-pluralrules/locale-data/es.js';
import '@formatjs/intl-pluralrules/locale-data/fr.js';
import '@formatjs/intl-pluralrules/locale-data/it.js';
import '@formatjs/intl-pluralrules/locale-data/pl.js';
import '@formatjs/intl-pluralrules/locale-data/ru.js';
import '@formatjs/intl-pluralrules/locale-data/uk.js';
import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import structuredClone from '@ungap/structured-clone';
// React Native's URL cannot set `hash` or resolve a reference, and the JSON Schema validator does both.
import { URL, URLSearchParams } from 'whatwg-url-minimum';

/** The language never guarantees a cleanup callback. The PDF reader registers one to prune a cache. */
class FinalizationRegistry {
  register(): void {}

  unregister(): boolean {
    return false;
  }
}

Object.assign(globalThis, {
  FinalizationRegistry,
  TextDecoder,
  structuredClone,
  URL,
  URLSearchParams,
});
