import { parentPort } from 'node:worker_threads';

const MAX_OUTPUT_LENGTH = 64_000;

/** Returns the print function of one script. It drops what exceeds the phone's limit. */
export function createPrinter() {
  let outputLength = 0;
  return (text) => {
    const printedText = text.slice(0, MAX_OUTPUT_LENGTH - outputLength);
    if (printedText !== '') {
      outputLength += printedText.length;
      parentPort.postMessage({ printedText });
    }
  };
}
