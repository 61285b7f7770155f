// index.js imports this module first, because libraries read these globals while they load.
import './language-polyfills';
import { androidRandom } from './core/android-random';

function getRandomValues<View extends ArrayBufferView>(view: View): View {
  const bytes = new Uint8Array(view.buffer, view.byteOffset, view.byteLength);
  bytes.set(androidRandom.getRandomBytes(bytes.length));
  return view;
}

Object.assign(globalThis, { crypto: { getRandomValues } });
