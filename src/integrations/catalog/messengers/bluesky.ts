import type { Connector } from '../../connector-schema';

export const bluesky: Connector = {
  id: 'bluesky',
  name: 'Bluesky',
  icon: 'bluesky',
  docsUrl: 'https://docs.bsky.app/docs/category/http-reference',
  credentialsUrl: 'https://bsky.app/settings/app-passwords',
  baseUrl: 'https://{host}/xrpc',
  fields: {
    username: 'text',
    appPassword: 'secret',
    host: { type: 'host', default: 'bsky.social' },
  },
  auth: {
    type: 'tokenExchange',
    exchange: {
      request: 'POST /com.atproto.server.createSession',
      json: { identifier: '{username}', password: '{appPassword}' },
      save: { accessToken: ['accessJwt', 'access-token'], did: ['did', 'did:plc:abc'] },
    },
  },
  errors: { unauthorized: [{ path: 'error', oneOf: ['ExpiredToken', 'InvalidToken'] }] },
  test: { request: 'GET /com.atproto.server.getSession', account: 'handle' },
  operations: {
    createPost: {
      request: 'POST /com.atproto.repo.createRecord',
      params: { text: 'multiline' },
      sentence: '{text}',
      json: {
        repo: '{did}',
        collection: 'app.bsky.feed.post',
        record: { $type: 'app.bsky.feed.post', text: '{text}', createdAt: '{$now}' },
      },
      output: { uri: ['uri', 'at://did:plc:abc/app.bsky.feed.post/3k'] },
    },
    publishPhoto: {
      before: [
        {
          request: 'POST /com.atproto.repo.uploadBlob',
          file: '{file}',
          save: { blob: ['blob', { mimeType: 'image/png' }] },
        },
      ],
      request: 'POST /com.atproto.repo.createRecord',
      params: { file: 'file', text: 'multiline', description: 'text' },
      sentence: '{file}',
      json: {
        repo: '{did}',
        collection: 'app.bsky.feed.post',
        record: {
          $type: 'app.bsky.feed.post',
          text: '{text}',
          createdAt: '{$now}',
          embed: {
            $type: 'app.bsky.embed.images',
            images: [{ alt: '{description}', image: '{blob}' }],
          },
        },
      },
      output: { uri: ['uri', 'at://did:plc:abc/app.bsky.feed.post/3k'] },
    },
    listPosts: {
      request: 'GET /app.bsky.feed.getTimeline',
      query: { cursor: '{$page}' },
      items: 'feed',
      paging: { type: 'cursor', next: 'cursor' },
      output: {
        uri: ['post.uri', 'at://did:plc:abc/app.bsky.feed.post/3k'],
        author: ['post.author.handle', 'ada.bsky.social'],
        text: ['post.record.text', 'Hello'],
      },
    },
    listNotifications: {
      request: 'GET /app.bsky.notification.listNotifications',
      query: { cursor: '{$page}' },
      items: 'notifications',
      paging: { type: 'cursor', next: 'cursor' },
      output: {
        type: ['reason', 'like'],
        sender: ['author.handle', 'ada.bsky.social'],
        isRead: ['isRead', false],
      },
    },
  },
};
