// One module to import on first use, because the PDF libraries take long to load.
export { degrees } from '@cantoo/pdf-lib';
export * from './pdf-drawing';
export * from './pdf-file';
export * from './pdf-form';
export * from './pdf-layout';
