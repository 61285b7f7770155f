import type { Connector } from '../../connector-schema';
import { S3_TEST, S3_ERRORS, S3_UNCONDITIONAL_UPLOAD, S3_OPERATIONS } from './shared';

export const backblazeB2: Connector = {
  id: 'backblazeB2',
  name: 'Backblaze B2',
  icon: 'backblaze',
  keywords: 'S3',
  docsUrl: 'https://www.backblaze.com/docs/cloud-storage-s3-compatible-api',
  credentialsUrl: 'https://secure.backblaze.com/app_keys.htm',
  baseUrl: 'https://s3.{region}.backblazeb2.com',
  fields: {
    accessKeyId: 'text',
    secretAccessKey: 'secret',
    region: { type: 'text', example: 'us-west-004' },
    bucket: 'text',
  },
  auth: { type: 'awsSigV4', service: 's3', region: '{region}' },
  errors: S3_ERRORS,
  test: S3_TEST,
  // B2 has no conditional upload, and by default keeps the earlier versions of a file.
  operations: { ...S3_OPERATIONS, uploadFile: S3_UNCONDITIONAL_UPLOAD },
};
