// Each of these modules adds its grammar to Prism.languages and exports nothing.
declare module 'prismjs/components/*';
