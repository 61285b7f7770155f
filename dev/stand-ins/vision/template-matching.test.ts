import sharp from 'sharp';
import { readPixels } from './pixel-image';
import { findTemplate } from './template-matching';

const QUERY = { threshold: 0.85, maxCount: 1, ignoresColor: false };

function drawButton(label, offset = 0) {
  const markup = `<svg xmlns="http://www.w3.org/2000/svg" width="420" height="150">
    <rect width="420" height="150" fill="white"/><g transform="translate(${offset} ${offset})">
    <rect x="9" y="9" width="402" height="132" rx="24" fill="#1a73e8"/>
    <text x="210" y="89" font-size="42" text-anchor="middle" fill="white">${label}</text></g></svg>`;
  return readPixels(sharp(Buffer.from(markup)));
}

test('a button does not match the same button with another label', async () => {
  expect(findTemplate(await drawButton('Stop'), await drawButton('Start'), QUERY)).toEqual([]);
});

test('a button matches its copy that is half a pixel off', async () => {
  const matches = findTemplate(await drawButton('Start', 0.5), await drawButton('Start'), QUERY);
  expect(matches).toHaveLength(1);
});
