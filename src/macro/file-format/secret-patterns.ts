import { words } from 'es-toolkit';

/** Takes the place of a removed value. No such secret exists, so the editor flags the step. */
export const REMOVED_SECRET_NAME = 'removedOnExport';
export const REMOVED_SECRET = `{{secret.${REMOVED_SECRET_NAME}}}`;

const SECRET_NAME =
  /(^| )(pass|pwd|pin|auth|sig|otp|jwt|bearer|cookies?|credentials?|session ?id|pin code)$|(token|secret|passw(or)?d|pass ?(phrase|code)|authorization|signature|(api|access|secret|private|auth|subscription|functions|app|client|license) ?key)$/;
const PASSWORD_LABEL =
  /pass(word|wort|code|phrase)|passwd|kennwort|contraseña|mot de passe|has[łl]o|парол|(^|[^a-z])(pin|pwd)($|[^a-z])/i;
const REFERENCE = /\{\{[^{}"']*\}\}/g;
/** What remains of `Bearer {{token}}` or `a={{x}}; b={{y}}` without the references. */
const REFERENCE_FRAME = /^(bearer|basic|token|bot|key|apikey|[\w-]{1,40}=)?$/i;
const BASE64_DATA = /^(data:[\w/+.-]+;base64,)?[A-Za-z\d+/]{1000}/;

const URL_USERINFO = /(:\/\/)([^\s/?#"<>]+)@/g;
const QUERY_VALUE = /((?:^|[?&#])([\w.%[\]-]{1,64})=)((?:\{\{[^{}]*\}\}|[^\s&#"'<>])+)/g;
const QUOTED_ASSIGNMENT = /(\b([\w-]{1,64})["']? *[:=] *)("(?:[^"\\\n]|\\.)*"|'[^'\n]*')/g;
const HEADER_LINE = /((?:^|["']) *([\w-]{1,64}): *)([^\s"'][^\r\n"']*)/gm;
const SHELL_ASSIGNMENT = /((?:(?:^|\s)(?=[A-Z_]+=)|--)([\w-]{1,64})=)([^\s"'$][^\s;]*)/g;
const SHELL_VARIABLE_VALUE = /^(\w+ )?\$\{?[A-Z_]+\}?$/;
const CURL_USER = /(\s(?:-u|--user) +["']?)([^\s"':]+:[^\s"']+)/g;
const PROVIDER_TOKENS = [
  /\bsk-[\w-]{20,}/g,
  /\b[sr]k_(?:live|test)_\w{16,}/g,
  /\b(?:gh[pousr]|github_pat)_\w{20,}/g,
  /\b(?:glpat|xox[abprs])-[\w-]{16,}/g,
  /\bAIza[\w-]{35}/g,
  /(?<![\w-])eyJ[\w-]{8,}\.eyJ[\w-]{8,}\.[\w-]+/g,
  /(?<!\d)\d{6,12}:AA[\w-]{30,}/g,
  /(?<=hooks\.slack\.com\/services\/|discord(?:app)?\.com\/api\/webhooks\/|hooks\.zapier\.com\/hooks\/catch\/|\/with\/key\/|\/api\/webhook\/)[\w/-]{8,}/g,
  /-----BEGIN [A-Z ]*PRIVATE KEY-----[\s\w+/=\\]*-----END [A-Z ]*PRIVATE KEY-----/g,
];

/** True for the name of a header, field or variable that usually holds a credential. */
export function isSecretName(name: string): boolean {
  const phrase = words(name).join(' ').toLowerCase();
  return SECRET_NAME.test(phrase) || /^x .*key$/.test(phrase);
}

/** True for the label or id of a password field, in any of the app's languages. */
export function isPasswordLabel(label: string): boolean {
  return PASSWORD_LABEL.test(label);
}

/** Keeps a value that only refers to variables or secrets, and replaces any other. */
export function removeLiteral(text: string): string {
  const literal = text.replace(REFERENCE, ' ');
  const isReference =
    literal !== text && literal.split(/[\s:;]+/).every((part) => REFERENCE_FRAME.test(part));
  return text === '' || isReference ? text : REMOVED_SECRET;
}

function removeNamedLiteral(match: string, prefix: string, name: string, value: string): string {
  return isSecretName(name) ? prefix + removeLiteral(value) : match;
}

function removeHeaderLiteral(match: string, prefix: string, name: string, value: string): string {
  // A lowercase name without a hyphen is more likely a property in a script.
  const isHeaderName = /^[A-Z]|-|^authorization$/.test(name);
  return isHeaderName && !SHELL_VARIABLE_VALUE.test(value)
    ? removeNamedLiteral(match, prefix, name, value)
    : match;
}

/** Replaces the credentials in URLs, header lines, JSON, scripts and shell commands. */
export function removeSecretsFromText(text: string): string {
  if (BASE64_DATA.test(text)) {
    return text;
  }
  return PROVIDER_TOKENS.reduce((result, pattern) => result.replace(pattern, REMOVED_SECRET), text)
    .replace(URL_USERINFO, (_match, prefix, userinfo) => `${prefix}${removeLiteral(userinfo)}@`)
    .replace(CURL_USER, (_match, prefix, userinfo) => prefix + removeLiteral(userinfo))
    .replace(QUERY_VALUE, (match, prefix, name, value) =>
      isSecretName(name) || /^(key|appid)$/i.test(name) ? prefix + removeLiteral(value) : match,
    )
    .replace(QUOTED_ASSIGNMENT, (match, prefix, name, quoted: string) =>
      isSecretName(name)
        ? `${prefix}${quoted[0]}${removeLiteral(quoted.slice(1, -1))}${quoted[0]}`
        : match,
    )
    .replace(HEADER_LINE, removeHeaderLiteral)
    .replace(SHELL_ASSIGNMENT, removeNamedLiteral);
}
