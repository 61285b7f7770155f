import { z } from 'zod';

// The app imports only the types of this module; the catalog test applies the schema.
// docs/connectors.md explains each field with examples.

const name = z.string().regex(/^[a-z][A-Za-z\d]*$/);
const httpsUrl = z.url({ protocol: /^https$/ });
/** JSON whose strings may hold `{name|filter}` placeholders. */
const template = z.json();
const templates = z.record(z.string(), template);
/** A dotted path into a response body. */
const path = z.string();

const PARAM_TYPES = [
  'text',
  'id',
  'multiline',
  'number',
  'integer',
  'boolean',
  'list',
  'keyValue',
  'table',
  'json',
  'date',
  'file',
] as const;
const FIELD_TYPES = ['secret', 'text', 'host', 'url'] as const;

const paramOptions = z.strictObject({
  type: z.enum([...PARAM_TYPES, 'choice']),
  isOptional: z.boolean().optional(),
  isAdvanced: z.boolean().optional(),
  default: z.json().optional(),
  example: z.json().optional(),
  /** Replaces the parameter's name in the key of its label. */
  label: name.optional(),
  /** A list is shown verbatim. A record maps translated option names to the values sent. */
  options: z.union([z.array(z.string()).min(1), z.record(name, z.json())]).optional(),
  min: z.number().optional(),
  max: z.number().optional(),
});

const fieldOptions = z.strictObject({
  type: z.enum(FIELD_TYPES),
  isOptional: z.boolean().optional(),
  default: z.string().optional(),
  example: z.string().optional(),
  label: name.optional(),
  /** The only accepted values, such as regional hosts. The first is the default. */
  options: z.array(z.string()).min(2).optional(),
});

/** A path with a realistic value, which is the dry run's result and decides the value's type. */
const extraction = z.tuple([path, z.json()]);
const extractions = z.record(name, extraction);

/** Without a comparison, the rule matches any value except null, false, 0 and empty ones. */
const responseRule = z.strictObject({
  path,
  equals: z.json().optional(),
  /** Matches only when the path exists. */
  notEquals: z.json().optional(),
  oneOf: z.array(z.json()).optional(),
});

const errorRules = z.strictObject({
  /** A response with a 2xx status has failed when any rule matches. */
  when: z.array(responseRule).optional(),
  /** A response of any status has succeeded when any rule matches. */
  unless: z.array(responseRule).optional(),
  /** Statuses from 300 up that are no failure. */
  successStatusCodes: z.array(z.int()).optional(),
  /** The credentials were refused, as with status 401. */
  unauthorized: z.array(responseRule).optional(),
  /** The credentials are valid but lack a permission, although the status is 401. */
  forbidden: z.array(responseRule).optional(),
  /** Paths of the service's explanation, tried before the usual ones. */
  message: z.array(path).optional(),
});

const request = z.strictObject({
  /** A method, then a path below baseUrl or an absolute address. */
  request: z.string().regex(/^(GET|HEAD|POST|PUT|PATCH|DELETE|PROPFIND|MKCOL|MOVE|COPY) \S+$/),
  query: templates.optional(),
  headers: templates.optional(),
  json: template.optional(),
  form: templates.optional(),
  multipart: templates.optional(),
  /** Only variables is a template. */
  graphql: z.strictObject({ query: z.string(), variables: templates.optional() }).optional(),
  /** A text body. Values are escaped when contentType names XML or HTML. */
  text: z.string().optional(),
  /** The placeholder of a file parameter whose bytes are the body. */
  file: z.string().optional(),
  contentType: z.string().optional(),
  /** Builds the e-mail message that `{$mime}` stands for. */
  mime: z
    .partialRecord(
      z.enum(['from', 'to', 'cc', 'bcc', 'replyTo', 'subject', 'text', 'html', 'attachment']),
      template,
    )
    .optional(),
  /** By default the body is JSON where it parses as an object or a list, and otherwise text. */
  response: z.enum(['text', 'xml', 'csv', 'jsonLines', 'webDav', 'file']).optional(),
  charset: z.string().optional(),
  errors: errorRules.optional(),
  /** Further origins of the service to which a saved address may carry the credentials. */
  trustedOrigins: z.array(httpsUrl).optional(),
  /** The request changes nothing and may be repeated. True by default for GET, HEAD and PROPFIND. */
  isReadOnly: z.boolean().optional(),
});

/** A request whose saved values become placeholders of later requests. */
const savingRequest = request.extend({ save: extractions });

/** cursor, page and offset put their value wherever the request has `{$page}`. */
const paging = z.discriminatedUnion('type', [
  z.strictObject({
    type: z.literal('cursor'),
    next: path,
    hasMore: path.optional(),
    /** Replaces the operation's request from the second page on. */
    nextRequest: request.optional(),
  }),
  z.strictObject({ type: z.literal('page'), pageSize: z.int(), start: z.int().optional() }),
  z.strictObject({ type: z.literal('offset'), pageSize: z.int(), start: z.int().optional() }),
  z.strictObject({
    type: z.literal('url'),
    next: path,
    /** The service names a next page even after the last row. */
    endsWithEmptyPage: z.boolean().optional(),
  }),
  z.strictObject({ type: z.literal('linkHeader') }),
]);

const operation = request.extend({
  params: z
    .record(
      name,
      z.union([z.enum(PARAM_TYPES), z.templateLiteral([z.enum(PARAM_TYPES), '?']), paramOptions]),
    )
    .optional(),
  /** The parameters that the step's sentence shows, such as `{title} in {repository}`. */
  sentence: z
    .string()
    .regex(/^(((to|from|in|for|on|at) )?\{\w+\}( |$))+$/)
    .optional(),
  before: z.array(savingRequest).optional(),
  /** The path of a list. The result is then a list, and output describes one row. */
  items: path.optional(),
  /** As items, for an object whose values are the rows. The path `$key` is a row's key. */
  entries: path.optional(),
  paging: paging.optional(),
  output: z.union([extraction, extractions]).optional(),
  /** With response `file`: the name to use when neither the user nor the service gives one. */
  downloadName: z.string().optional(),
  /** The service charges for each call, as for an SMS. */
  hasCost: z.boolean().optional(),
});

const login = { username: z.string(), password: z.string() };

const auth = z.discriminatedUnion('type', [
  z.strictObject({ type: z.literal('none') }),
  /** The secret is a placeholder of baseUrl or of each request's path. */
  z.strictObject({ type: z.literal('path') }),
  /** token is `{token}` by default. */
  z.strictObject({ type: z.literal('bearer'), token: z.string().optional() }),
  z.strictObject({ type: z.literal('header'), headers: templates }),
  z.strictObject({ type: z.literal('query'), query: templates }),
  /** Fields of a JSON, form or multipart body. A request without one has them in its query. */
  z.strictObject({ type: z.literal('body'), values: templates }),
  z.strictObject({ type: z.literal('basic'), ...login }),
  z.strictObject({ type: z.literal('digest'), ...login }),
  /** Adds the fields clientId and clientSecret. */
  z.strictObject({
    type: z.literal('oauth2'),
    authorizeUrl: z.string(),
    tokenUrl: z.string(),
    scope: z.string().optional(),
    authorizeQuery: z.record(z.string(), z.string()).optional(),
    clientSecret: z.enum(['required', 'optional', 'none']),
    /** The token endpoint takes the client's id and secret as Basic credentials. */
    usesBasicClientAuth: z.boolean().optional(),
    /** `Bearer` by default. */
    tokenPrefix: z.string().optional(),
    /** The provider refuses to sign in inside a WebView. */
    usesSystemBrowser: z.boolean().optional(),
    /** A Google service-account key may replace the sign-in. */
    acceptsServiceAccount: z.boolean().optional(),
    /** Selects the shared guide `connector.setup.<guide>`. */
    guide: name.optional(),
  }),
  /** exchange must save accessToken, and may save expiresInSeconds and further placeholders. */
  z.strictObject({
    type: z.literal('tokenExchange'),
    exchange: savingRequest,
    tokenPrefix: z.string().optional(),
  }),
  /** Needs the fields accessKeyId and secretAccessKey. */
  z.strictObject({ type: z.literal('awsSigV4'), service: z.string(), region: z.string() }),
  /** Needs the fields token and secret. */
  z.strictObject({ type: z.literal('switchBot') }),
  /** Needs the fields clientId and clientSecret. Fetches and renews its own access token. */
  z.strictObject({ type: z.literal('tuya') }),
]);

export const connectorSchema = z.strictObject({
  id: name,
  name: z.string().min(1),
  /** A simple-icons slug. Without one the tile shows the first letter of name. */
  icon: z.string().optional(),
  /** The brand colour of a lettered tile. */
  color: z
    .string()
    .regex(/^#[\dA-F]{6}$/)
    .optional(),
  /** Further search words that are the same in every language, such as product names. */
  keywords: z.string().optional(),
  docsUrl: httpsUrl,
  /** The page on which the user creates the credentials. */
  credentialsUrl: httpsUrl.optional(),
  baseUrl: z.string().regex(/^(https?:\/\/|\{\w+\}).*(?<!\/)$/),
  fields: z
    .record(
      name,
      z.union([z.enum(FIELD_TYPES), z.templateLiteral([z.enum(FIELD_TYPES), '?']), fieldOptions]),
    )
    .optional(),
  auth,
  /** Sent with every request. */
  headers: templates.optional(),
  query: templates.optional(),
  errors: errorRules.optional(),
  /** Omitted only when the service has no call without an effect. account names who is connected. */
  test: request.extend({ account: path.optional() }).optional(),
  /** Fetches credential fields from a device after the user pressed its button. */
  pairing: savingRequest.optional(),
  /** An operation's name is a verb followed by a noun, both from the shared vocabulary. */
  operations: z.record(z.string().regex(/^[a-z]+[A-Z][A-Za-z\d]*$/), operation),
});

export type Connector = z.infer<typeof connectorSchema>;
export type Operation = z.infer<typeof operation>;
export type Auth = z.infer<typeof auth>;
export type OAuthSettings = Extract<Auth, { type: 'oauth2' }>;
export type RequestTemplate = z.infer<typeof request>;
export type SavingRequest = z.infer<typeof savingRequest>;
export type ParamOptions = z.infer<typeof paramOptions>;
export type FieldOptions = z.infer<typeof fieldOptions>;
export type Extraction = z.infer<typeof extraction>;
export type ErrorRules = z.infer<typeof errorRules>;
export type ResponseRule = z.infer<typeof responseRule>;
export type Paging = z.infer<typeof paging>;
