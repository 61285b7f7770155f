import type { Operation, ParamOptions } from '../../connector-schema';

export const SAMPLE_NAME = 'meter.jpg';
export const SAMPLE_SIZE_BYTES = 482_113;
export const SAMPLE_TIME = '2027-03-01T09:00:00Z';

export const DIRECTORY_OR_ROOT: ParamOptions = { type: 'text', default: '/', example: '/Photos' };
export const FILE_PATH: ParamOptions = { type: 'text', example: '/Photos/meter.jpg' };
export const DIRECTORY_PATH: ParamOptions = { type: 'text', example: '/Photos' };
export const SHOULD_REPLACE: ParamOptions = { type: 'boolean', default: false };

/** The server answers 412 instead of replacing an existing file. */
const OVERWRITE_GUARD = { 'If-None-Match': { $if: 'shouldReplace', else: '*' } };

/** root is the path of the user's files below baseUrl, with a trailing slash. */
export function defineWebDavOperations(root: string): Record<string, Operation> {
  return {
    listFiles: {
      request: `PROPFIND ${root}{directory|directory|path}`,
      params: { directory: DIRECTORY_OR_ROOT },
      sentence: 'in {directory}',
      headers: { Depth: '1' },
      response: 'webDav',
      items: '',
      output: {
        name: ['name', SAMPLE_NAME],
        isDirectory: ['isDirectory', false],
        sizeBytes: ['sizeBytes', SAMPLE_SIZE_BYTES],
        modifiedAt: ['modifiedAt', 'Mon, 01 Mar 2027 09:00:00 GMT'],
      },
    },
    uploadFile: {
      request: `PUT ${root}{directory|directory|path}{file|name}`,
      params: { file: 'file', directory: DIRECTORY_OR_ROOT, shouldReplace: SHOULD_REPLACE },
      sentence: '{file} to {directory}',
      headers: OVERWRITE_GUARD,
      file: '{file}',
    },
    downloadFile: {
      request: `GET ${root}{path|requireName|path}`,
      params: { path: FILE_PATH },
      sentence: '{path}',
      response: 'file',
      downloadName: '{path}',
    },
    createDirectory: {
      request: `MKCOL ${root}{path|directory|path}`,
      params: { path: DIRECTORY_PATH },
      sentence: '{path}',
    },
    deleteFile: {
      request: `DELETE ${root}{path|requireName|path}`,
      params: { path: FILE_PATH },
      sentence: '{path}',
    },
  };
}

export const S3_TEST = {
  request: 'GET /{bucket}',
  query: { 'list-type': 2, 'max-keys': 1 },
  response: 'xml',
  account: 'ListBucketResult.Name',
} as const;

export const S3_ERRORS = {
  unauthorized: [{ path: 'Error.Code', oneOf: ['InvalidAccessKeyId', 'SignatureDoesNotMatch'] }],
};

/** An upload that replaces an object with the same key. */
export const S3_UNCONDITIONAL_UPLOAD: Operation = {
  request: 'PUT /{bucket}/{directory|directory|path}{file|name}',
  params: { file: 'file', directory: DIRECTORY_OR_ROOT, bucket: 'id' },
  sentence: '{file} to {directory}',
  file: '{file}',
};

export const S3_OPERATIONS: Record<string, Operation> = {
  listFiles: {
    request: 'GET /{bucket}',
    params: { directory: DIRECTORY_OR_ROOT, bucket: 'id' },
    sentence: 'in {directory}',
    query: { 'list-type': 2, prefix: '{directory|directory}', 'continuation-token': '{$page}' },
    response: 'xml',
    items: 'ListBucketResult.Contents',
    paging: { type: 'cursor', next: 'ListBucketResult.NextContinuationToken' },
    output: {
      path: ['Key', 'Photos/meter.jpg'],
      sizeBytes: ['Size', SAMPLE_SIZE_BYTES],
      modifiedAt: ['LastModified', SAMPLE_TIME],
    },
  },
  uploadFile: {
    ...S3_UNCONDITIONAL_UPLOAD,
    params: { ...S3_UNCONDITIONAL_UPLOAD.params, shouldReplace: SHOULD_REPLACE },
    headers: OVERWRITE_GUARD,
  },
  downloadFile: {
    request: 'GET /{bucket}/{path|requireName|path}',
    params: { path: FILE_PATH, bucket: 'id' },
    sentence: '{path}',
    response: 'file',
    downloadName: '{path}',
  },
  deleteFile: {
    request: 'DELETE /{bucket}/{path|requireName|path}',
    params: { path: FILE_PATH, bucket: 'id' },
    sentence: '{path}',
  },
  listBuckets: {
    request: 'GET /',
    response: 'xml',
    items: 'ListAllMyBucketsResult.Buckets.Bucket',
    output: { name: ['Name', 'home-backups'], createdAt: ['CreationDate', SAMPLE_TIME] },
  },
};
