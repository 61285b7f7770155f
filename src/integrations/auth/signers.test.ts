import { findHeader } from '../../network/headers';
import { signAwsRequest } from './aws-signature';
import { createDigestAuthorization } from './digest';
import { createSwitchBotHeaders, createTuyaHeaders } from './hmac-signatures';
import { createCodeChallenge } from './oauth-sign-in';

const readAwsSignature = (request, options) =>
  findHeader(signAwsRequest({ headers: [], ...request }, options).headers, 'authorization').split(
    'Signature=',
  )[1];

test.each([
  ['GET', '/', '5fa00fa31553b73ebf1942676e86291e8372ff2a2260956d9b8aae1d763fbf31'],
  ['POST', '/', '5da7c1a2acd57cee7505fc6676e4e544621c30862966e37dddb68e92efbe5d6b'],
  [
    'GET',
    '/?Param2=value2&Param1=value1',
    'b97d918cfa904a5beff61c982a1b6f458b799221646efd99d3219ec94cdf2500',
  ],
])('%s %s is signed as in the AWS Signature Version 4 test suite', (method, path, expected) => {
  const options = {
    accessKeyId: 'AKIDEXAMPLE',
    secretAccessKey: 'wJalrXUtnFEMI/K7MDENG+bPxRfiCYEXAMPLEKEY',
    region: 'us-east-1',
    service: 'service',
    epochMs: Date.parse('2015-08-30T12:36:00Z'),
  };
  expect(readAwsSignature({ method, url: `https://example.amazonaws.com${path}` }, options)).toBe(
    expected,
  );
});

test.each([
  [
    '/test.txt',
    { headers: [['Range', 'bytes=0-9']] },
    'f0e8bdb87c964420e857bd35b5d6ed310bd44f0170aba48dd91039c6036bdb41',
  ],
  ['/?lifecycle', {}, 'fea454ca298b7da1c68078a5d1bdbfbbe0d65c699e0f91ac7a200a0136783543'],
  [
    '/test$file.text',
    {
      method: 'PUT',
      headers: [
        ['Date', 'Fri, 24 May 2013 00:00:00 GMT'],
        ['x-amz-storage-class', 'REDUCED_REDUNDANCY'],
      ],
      body: { type: 'text', text: 'Welcome to Amazon S3.' },
    },
    '98ad721746da40c64f1a55b78f14c238d841ea1380cd77a1b5971af0ece108bd',
  ],
])('%s is signed as in the S3 API reference', (path, request, expected) => {
  const options = {
    accessKeyId: 'AKIDEXAMPLE',
    secretAccessKey: 'wJalrXUtnFEMI/K7MDENG/bPxRfiCYEXAMPLEKEY',
    region: 'us-east-1',
    service: 's3',
    epochMs: Date.parse('2013-05-24T00:00:00Z'),
  };
  const url = `https://examplebucket.s3.amazonaws.com${path}`;
  expect(readAwsSignature({ method: 'GET', url, ...request }, options)).toBe(expected);
});

test.each([
  ['MD5', '8ca523f5e9506fed4657c9700eebdbec'],
  ['SHA-256', '753927fa0e85d155564e2e272a28d1802ca10daf4496794697cf8db5856cb6c1'],
])('a %s digest matches RFC 7616, section 3.9.1', (algorithm, expected) => {
  const authorization = createDigestAuthorization({
    challenge: `Digest realm="http-auth@example.org", qop="auth, auth-int", algorithm=${algorithm}, nonce="7ypf/xlj9XXwfDPEoM4URrv/xwf94BcCAzFZH4GiTo0v"`,
    method: 'GET',
    url: 'http://www.example.org/dir/index.html',
    username: 'Mufasa',
    password: 'Circle of Life',
    clientNonce: 'f2/wE4q74E6zIJEtWaHKaf5wv/H5QzzpXusqGemxURZJ',
  });
  expect(authorization).toContain(`response="${expected}"`);
});

test.each([
  ['/v1.0/token?grant_type=1', '9E48A3E93B302EEECC803C7241985D0A34EB944F40FB573C7B5C2A82158AF13E'],
  [
    '/v2.0/apps/schema/users?page_size=50&page_no=1',
    'AE4481C692AA80B25F3A7E12C3A5FD9BBF6251539DD78E565A1A72A508A88784',
  ],
])('%s is signed as in Tuya’s guide to signing requests', (path, expected) => {
  const headers = createTuyaHeaders(
    {
      method: 'GET',
      url: `https://openapi.tuyaeu.com${path}`,
      headers: [
        ['Signature-Headers', 'area_id:call_id'],
        ['area_id', '29a33e8796834b1efa6'],
        ['call_id', '8afdb70ab2ed11eb85290242ac130003'],
      ],
    },
    {
      clientId: '1KAD46OrT9HafiKdsXeg',
      secret: '4OHBOnWOqaEC1mWXOpVL3yV50s0qGSRC',
      accessToken: '3f4eda2bdec17232f67c0b188af3eec1',
      timestamp: '1588925778000',
      nonce: '5138cc3a9033d69856923fd07b491173',
    },
  );
  expect(findHeader(headers, 'sign')).toBe(expected);
});

// SwitchBot publishes no vector, so its three inputs are the parts of RFC 4231's second message.
test('the SwitchBot signature is the HMAC of token, time and nonce', () => {
  const headers = createSwitchBotHeaders({
    secret: 'Jefe',
    token: 'what do ya ',
    timestamp: 'want for ',
    nonce: 'nothing?',
  });
  expect(Buffer.from(findHeader(headers, 'sign'), 'base64').toString('hex')).toBe(
    '5bdcc146bf60754e6a042426089575c75a003f089d2739839dec58b964ec3843',
  );
});

test('the PKCE challenge matches RFC 7636, appendix B', () => {
  expect(createCodeChallenge('dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk')).toBe(
    'E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
  );
});
