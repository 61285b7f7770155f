import { callOperation } from '../../../../test/support/connector-harness';

// The expected requests and the responses follow each service's documentation.

describe('Google Drive', () => {
  test('uploads through a resumable session', async () => {
    const sessionUrl =
      'https://www.googleapis.com/upload/drive/v3/files?uploadType=resumable&upload_id=upload-1';
    const { requests, output } = await callOperation('googleDrive.uploadFile', {
      params: { file: 'sample.txt', directoryId: 'directory-1' },
      responses: [{ headers: { location: sessionUrl }, body: '' }, { body: { id: 'file-1' } }],
    });
    expect(requests).toMatchObject([
      {
        method: 'POST',
        url: 'https://www.googleapis.com/upload/drive/v3/files',
        query: { uploadType: 'resumable' },
        headers: { authorization: 'Bearer access-token' },
        body: { name: 'sample.txt', parents: ['directory-1'] },
      },
      { method: 'PUT', query: { upload_id: 'upload-1' }, body: 'Sample' },
    ]);
    expect(output.id).toBe('file-1');
  });

  test('lists the files of a directory with sizes as numbers', async () => {
    const file = {
      id: 'file-1',
      name: 'a.jpg',
      mimeType: 'image/jpeg',
      size: '2048',
      modifiedTime: '2027-01-05T08:15:00.000Z',
    };
    const { request, output } = await callOperation('googleDrive.listFiles', {
      params: { directoryId: 'directory-1' },
      responses: [{ body: { files: [file] } }],
    });
    expect(request.query.q).toBe("'directory-1' in parents and trashed = false");
    expect(output).toEqual([
      {
        id: 'file-1',
        name: 'a.jpg',
        mimeType: 'image/jpeg',
        sizeBytes: 2048,
        modifiedAt: file.modifiedTime,
      },
    ]);
  });

  test('downloads a file under its name in Drive', async () => {
    const { requests, output } = await callOperation('googleDrive.downloadFile', {
      params: { fileId: 'file-1' },
      responses: [{ body: { name: 'report.txt' } }, { body: 'Report' }],
    });
    expect(requests[1]).toMatchObject({
      url: 'https://www.googleapis.com/drive/v3/files/file-1',
      query: { alt: 'media' },
    });
    expect(output).toMatch(/report\.txt$/);
  });

  test('deletes a file by moving it to the trash', async () => {
    const { request } = await callOperation('googleDrive.deleteFile', {
      params: { fileId: 'file-1' },
    });
    expect(request).toMatchObject({
      method: 'PATCH',
      url: 'https://www.googleapis.com/drive/v3/files/file-1',
      body: { trashed: true },
    });
  });
});

describe('Dropbox', () => {
  test('uploads with its arguments in an ASCII header', async () => {
    const { request } = await callOperation('dropbox.uploadFile', {
      params: { file: 'sample.txt', directory: 'Café' },
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://content.dropboxapi.com/2/files/upload',
      headers: {
        authorization: 'Bearer access-token',
        'content-type': 'application/octet-stream',
        'dropbox-api-arg': '{"path":"/Caf\\u00e9/sample.txt","mode":"add","autorename":true}',
      },
      body: 'Sample',
    });
  });

  test('returns the path under which a conflicting upload was stored', async () => {
    const { output } = await callOperation('dropbox.uploadFile', {
      responses: [{ body: { name: 'sample (1).txt', path_display: '/sample (1).txt' } }],
    });
    expect(output).toEqual({ path: '/sample (1).txt' });
  });

  test('lists the root and continues with its cursor', async () => {
    const { requests, output } = await callOperation('dropbox.listFiles', {
      responses: [
        { body: { entries: [{ '.tag': 'folder' }], cursor: 'c1', has_more: true } },
        { body: { entries: [{ '.tag': 'file' }], cursor: 'c2', has_more: false } },
      ],
    });
    expect(requests).toMatchObject([
      { url: 'https://api.dropboxapi.com/2/files/list_folder', body: { path: '' } },
      { url: 'https://api.dropboxapi.com/2/files/list_folder/continue', body: { cursor: 'c1' } },
    ]);
    expect(output.map(({ type }) => type)).toEqual(['folder', 'file']);
  });
});

describe('OneDrive', () => {
  test.each([
    ['/', 'root:/sample.txt:'],
    ['/Docs/2027/', 'root:/Docs/2027/sample.txt:'],
  ])('uploads to %s without replacing a file', async (directory, expectedItem) => {
    const { request } = await callOperation('oneDrive.uploadFile', {
      params: { file: 'sample.txt', directory },
    });
    expect(request).toMatchObject({
      method: 'PUT',
      url: `https://graph.microsoft.com/v1.0/me/drive/${expectedItem}/content`,
      query: { '@microsoft.graph.conflictBehavior': 'rename' },
      body: 'Sample',
    });
  });

  test('lists the children of the root', async () => {
    const item = {
      id: 'item-1',
      name: 'a.jpg',
      size: 2048,
      file: { mimeType: 'image/jpeg' },
      lastModifiedDateTime: '2027-01-05T08:15:00Z',
    };
    const { request, output } = await callOperation('oneDrive.listFiles', {
      responses: [{ body: { value: [item] } }],
    });
    expect(request.url).toBe('https://graph.microsoft.com/v1.0/me/drive/items/root/children');
    expect(output).toEqual([
      {
        id: 'item-1',
        name: 'a.jpg',
        mimeType: 'image/jpeg',
        sizeBytes: 2048,
        modifiedAt: item.lastModifiedDateTime,
      },
    ]);
  });

  test('creates a read-only link', async () => {
    const { request, output } = await callOperation('oneDrive.createShareLink', {
      params: { fileId: 'item-1' },
      responses: [{ status: 201, body: { link: { webUrl: 'https://1drv.ms/Ab12' } } }],
    });
    expect(request).toMatchObject({
      method: 'POST',
      url: 'https://graph.microsoft.com/v1.0/me/drive/items/item-1/createLink',
      body: { type: 'view' },
    });
    expect(output).toEqual({ url: 'https://1drv.ms/Ab12' });
  });
});

describe('Amazon S3', () => {
  const credentials = {
    accessKeyId: 'AKIA1',
    secretAccessKey: 'secret-1',
    region: 'eu-west-1',
    bucket: 'backups',
  };

  test('puts a signed object only where none exists', async () => {
    const { request } = await callOperation('amazonS3.uploadFile', {
      credentials,
      params: { file: 'sample.txt', directory: '/My notes', bucket: 'backups' },
    });
    expect(request).toMatchObject({
      method: 'PUT',
      url: 'https://s3.eu-west-1.amazonaws.com/backups/My%20notes/sample.txt',
      headers: {
        authorization: expect.stringMatching(
          /Credential=AKIA1\/\d{8}\/eu-west-1\/s3\/aws4_request/,
        ),
        'if-none-match': '*',
      },
      body: 'Sample',
    });
  });

  test('replaces an object when asked to', async () => {
    const { request } = await callOperation('amazonS3.uploadFile', {
      credentials,
      params: { file: 'sample.txt', shouldReplace: true },
    });
    expect(request.headers).not.toHaveProperty('if-none-match');
  });

  test('lists the objects below a prefix', async () => {
    const body = `<ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/"><IsTruncated>false</IsTruncated>
  <Contents><Key>photos/a.jpg</Key><LastModified>2027-01-05T08:15:00.000Z</LastModified><Size>51200</Size></Contents>
</ListBucketResult>`;
    const { request, output } = await callOperation('amazonS3.listFiles', {
      credentials,
      params: { directory: 'photos', bucket: 'backups' },
      responses: [{ body }],
    });
    expect(request).toMatchObject({
      url: 'https://s3.eu-west-1.amazonaws.com/backups',
      query: { 'list-type': '2', prefix: 'photos/' },
    });
    expect(output).toEqual([
      { path: 'photos/a.jpg', sizeBytes: 51_200, modifiedAt: '2027-01-05T08:15:00.000Z' },
    ]);
  });
});

test('WebDAV lists decoded names without the directory itself', async () => {
  const createResponse = (href, properties) => `<D:response><D:href>${href}</D:href>
  <D:propstat><D:prop><D:getlastmodified/></D:prop><D:status>HTTP/1.1 404 Not Found</D:status></D:propstat>
  <D:propstat><D:prop>${properties}</D:prop><D:status>HTTP/1.1 200 OK</D:status></D:propstat>
</D:response>`;
  const collection = '<D:resourcetype><D:collection/></D:resourcetype>';
  const body = `<?xml version="1.0"?><D:multistatus xmlns:D="DAV:">
  ${createResponse('/dav/Docs/', collection)}
  ${createResponse('/dav/Docs/Old/', collection)}
  ${createResponse('/dav/Docs/My%20notes.txt', '<D:resourcetype/><D:getcontentlength>640</D:getcontentlength>')}
</D:multistatus>`;
  const { request, output } = await callOperation('webDav.listFiles', {
    credentials: {
      serverUrl: 'https://nas.example.com/dav',
      username: 'olena',
      password: 'secret-1',
    },
    params: { directory: '/Docs' },
    responses: [{ status: 207, body }],
  });
  expect(request).toMatchObject({
    method: 'PROPFIND',
    url: 'https://nas.example.com/dav/Docs/',
    headers: { depth: '1' },
  });
  expect(output).toEqual([
    { name: 'Old', isDirectory: true, sizeBytes: null, modifiedAt: null },
    { name: 'My notes.txt', isDirectory: false, sizeBytes: 640, modifiedAt: null },
  ]);
});

describe('Koofr', () => {
  test('uploads under the name in the query and returns the stored name', async () => {
    const { request, output } = await callOperation('koofr.uploadFile', {
      params: { file: 'sample.txt', directory: '/Docs' },
      responses: [{ body: { name: 'sample (1).txt', type: 'file', size: 6 } }],
    });
    expect(request.query).toEqual({ path: '/Docs', filename: 'sample.txt', info: 'true' });
    expect(output).toEqual({ name: 'sample (1).txt' });
  });

  test('replaces a file when asked to', async () => {
    const { request } = await callOperation('koofr.uploadFile', {
      params: { shouldReplace: true },
    });
    expect(request.query.overwrite).toBe('true');
  });
});

test('Cloudinary reports the used credits', async () => {
  const { output } = await callOperation('cloudinary.getUsage', {
    responses: [{ body: { plan: 'Free', storage: { usage: 2048 }, credits: { usage: 1.5 } } }],
  });
  expect(output).toEqual({ plan: 'Free', storageBytes: 2048, usedCredits: 1.5 });
});

test('pCloud encodes the path of a download link once', async () => {
  const { requests } = await callOperation('pcloud.downloadFile', {
    params: { fileId: '1' },
    responses: [
      { body: { result: 0, hosts: ['c63.pcloud.com'], path: '/hash/My%20picture.jpg' } },
      { body: 'Picture' },
    ],
  });
  expect(requests[1].url).toBe('https://c63.pcloud.com/hash/My%20picture.jpg');
});

test.each(['dropbox', 'yandexDisk', 'nextcloudFiles', 'webDav', 'amazonS3', 'koofr'])(
  '%s refuses to delete a path without a file name',
  async (connectorId) => {
    await expect(
      callOperation(`${connectorId}.deleteFile`, { params: { path: '/Backups/' } }),
    ).rejects.toThrow('cannot be used as an ID or a path');
  },
);

test.each([
  ['https://downloader.disk.yandex.ru/disk/1', 'OAuth token-secret'],
  ['https://other.example/disk/1', undefined],
  ['http://downloader.disk.yandex.ru/disk/1', undefined],
])('Yandex Disk downloads from %s with the authorization %s', async (href, expected) => {
  const { request } = await callOperation('yandexDisk.downloadFile', {
    responses: [{ body: { href } }, { body: 'Picture' }],
  });
  expect([request.url, request.headers.authorization]).toEqual([href, expected]);
});

test('Yandex Disk keeps the token from the storage host that a download redirects to', async () => {
  const location = 'https://s1.storage.yandex.net/rdisk/1';
  const { request } = await callOperation('yandexDisk.downloadFile', {
    responses: [
      { body: { href: 'https://downloader.disk.yandex.ru/disk/1' } },
      { status: 302, headers: { location } },
      { body: 'Picture' },
    ],
  });
  expect([request.url, request.headers.authorization]).toEqual([location, undefined]);
});
