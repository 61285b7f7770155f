import { defineTextParam } from '../../actions/params';
import { buildStep, defineInput, defineTemplate } from '../template-definition';

const directory = defineInput('listDirectory', 'path');

const cleanOldFiles = defineTemplate({
  id: 'cleanOldFiles',
  icon: 'brush-cleaning',
  color: 'orange',
  inputs: {
    path: defineInput('deleteFilesByAge', 'path'),
    ageDays: defineInput('deleteFilesByAge', 'ageDays'),
    namePattern: defineInput('deleteFilesByAge', 'namePattern'),
  },
  buildSteps: (inputs) => [
    buildStep('deleteFilesByAge', { ...inputs, outputName: 'deletedFiles' }),
  ],
});

const mergePdfs = defineTemplate({
  id: 'mergePdfs',
  icon: 'files',
  color: 'brown',
  inputs: {
    directory,
    outputPath: defineInput('mergePdfs', 'outputPath', { defaultValue: 'merged.pdf' }),
  },
  buildSteps: (inputs) => [
    buildStep('listDirectory', {
      path: inputs.directory,
      namePattern: '*.pdf',
      kind: 'file',
      outputName: 'files',
    }),
    buildStep('mergePdfs', {
      paths: '{{files}}',
      outputPath: inputs.outputPath,
      ifExists: 'keepBoth',
    }),
  ],
});

const photosToPdf = defineTemplate({
  id: 'photosToPdf',
  icon: 'images',
  color: 'pink',
  inputs: {
    directory,
    outputPath: defineInput('convertImagesToPdf', 'outputPath', { defaultValue: 'scan.pdf' }),
  },
  buildSteps: (inputs) => [
    buildStep('listDirectory', {
      path: inputs.directory,
      namePattern: '*.jp*g',
      kind: 'file',
      outputName: 'photos',
    }),
    buildStep('convertImagesToPdf', {
      paths: '{{photos}}',
      outputPath: inputs.outputPath,
      ifExists: 'keepBoth',
    }),
  ],
});

const backUpDirectory = defineTemplate({
  id: 'backUpDirectory',
  icon: 'archive',
  color: 'slate',
  inputs: { directory, destination: defineInput('moveFile', 'directoryPath') },
  buildSteps: (inputs) => [
    buildStep('getCurrentDate', { style: 'isoDate', outputName: 'today' }),
    buildStep('createZipArchive', {
      paths: [inputs.directory ?? '…'],
      outputPath: `${inputs.destination ?? '…'}/backup-{{today}}.zip`,
      ifExists: 'keepBoth',
    }),
  ],
});

const moveMatchingFiles = defineTemplate({
  id: 'moveMatchingFiles',
  icon: 'folder-input',
  color: 'amber',
  inputs: {
    directory,
    namePattern: defineTextParam({ isIdentifier: true, defaultValue: '*.pdf' }),
    destination: defineInput('moveFile', 'directoryPath'),
  },
  buildSteps({ namePattern, destination, ...inputs }) {
    const params = { path: '{{file.path}}', directoryPath: destination, ifExists: 'keepBoth' };
    const loop = [buildStep('moveFile', params)];
    return [
      buildStep('listDirectory', {
        path: inputs.directory,
        namePattern,
        kind: 'file',
        outputName: 'files',
      }),
      buildStep('repeatForEach', { items: '{{files}}', itemName: 'file' }, { loop }),
    ];
  },
});

export const fileTemplates = [
  cleanOldFiles,
  mergePdfs,
  photosToPdf,
  backUpDirectory,
  moveMatchingFiles,
];
