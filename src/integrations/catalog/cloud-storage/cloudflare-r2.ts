import type { Connector } from '../../connector-schema';
import { S3_TEST, S3_ERRORS, S3_OPERATIONS } from './shared';

export const cloudflareR2: Connector = {
  id: 'cloudflareR2',
  name: 'Cloudflare R2',
  icon: 'cloudflare',
  keywords: 'S3',
  docsUrl: 'https://developers.cloudflare.com/r2/api/s3/api/',
  credentialsUrl: 'https://dash.cloudflare.com/?to=/:account/r2/api-tokens',
  baseUrl: 'https://{accountId}.r2.cloudflarestorage.com',
  fields: { accountId: 'text', accessKeyId: 'text', secretAccessKey: 'secret', bucket: 'text' },
  auth: { type: 'awsSigV4', service: 's3', region: 'auto' },
  errors: S3_ERRORS,
  test: S3_TEST,
  operations: S3_OPERATIONS,
};
