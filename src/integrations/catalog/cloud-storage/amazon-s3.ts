import type { Connector } from '../../connector-schema';
import { S3_TEST, S3_ERRORS, S3_OPERATIONS } from './shared';

export const amazonS3: Connector = {
  id: 'amazonS3',
  name: 'Amazon S3',
  color: '#3F8624',
  keywords: 'AWS',
  docsUrl: 'https://docs.aws.amazon.com/AmazonS3/latest/API/',
  credentialsUrl: 'https://console.aws.amazon.com/iam/home#/security_credentials',
  baseUrl: 'https://s3.{region}.amazonaws.com',
  fields: {
    accessKeyId: 'text',
    secretAccessKey: 'secret',
    region: { type: 'text', example: 'eu-central-1' },
    bucket: 'text',
  },
  auth: { type: 'awsSigV4', service: 's3', region: '{region}' },
  errors: S3_ERRORS,
  test: S3_TEST,
  operations: S3_OPERATIONS,
};
