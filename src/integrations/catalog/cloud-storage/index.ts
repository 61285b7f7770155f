import type { Connector } from '../../connector-schema';
import { amazonS3 } from './amazon-s3';
import { backblazeB2 } from './backblaze-b2';
import { box } from './box';
import { cloudflareR2 } from './cloudflare-r2';
import { cloudinary } from './cloudinary';
import { dropbox } from './dropbox';
import { googleDrive } from './google-drive';
import { koofr } from './koofr';
import { nextcloudFiles } from './nextcloud-files';
import { oneDrive } from './one-drive';
import { pcloud } from './pcloud';
import { seafile } from './seafile';
import { webDav } from './web-dav';
import { yandexDisk } from './yandex-disk';

export const cloudStorageConnectors: Connector[] = [
  amazonS3,
  backblazeB2,
  box,
  cloudflareR2,
  cloudinary,
  dropbox,
  googleDrive,
  koofr,
  nextcloudFiles,
  oneDrive,
  pcloud,
  seafile,
  webDav,
  yandexDisk,
];
