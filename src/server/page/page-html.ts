import { escapeUTF8 } from 'entities';
import { i18n, translate } from '../../i18n/i18n';
import type { TranslationKey } from '../../i18n/translation-key';

function getHtmlText(key: TranslationKey): string {
  return escapeUTF8(translate(key));
}

/** The texts that the script shows, which it reads from a data attribute. */
function getScriptTexts(): string {
  const names = [
    'queued',
    'running',
    'ok',
    'failed',
    'stopped',
    'deferred',
    'refused',
    'unreachable',
    'webhook',
  ] as const;
  const texts = Object.fromEntries(names.map((name) => [name, translate(`server.page.${name}`)]));
  return escapeUTF8(JSON.stringify(texts));
}

export function buildPageHtml(): string {
  return `<!doctype html>
<html lang="${i18n.language}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tapwren</title>
<link rel="icon" href="/logo.svg">
<link rel="stylesheet" href="/page.css">
<script src="/page.js" defer></script>
</head>
<body data-texts="${getScriptTexts()}">
<noscript><p class="notice">${getHtmlText('server.page.needsScript')}</p></noscript>

<form id="login" class="card" hidden>
  <img src="/logo.svg" alt="" width="64" height="64">
  <h1>${getHtmlText('server.page.loginTitle')}</h1>
  <p class="muted">${getHtmlText('server.page.loginHint')}</p>
  <input id="pin" type="password" inputmode="numeric" pattern="[0-9]{6}" maxlength="6" required
    autocomplete="off" aria-label="${getHtmlText('server.pin')}" aria-describedby="login-error">
  <p id="login-error" class="error" role="alert"></p>
  <button class="primary">${getHtmlText('server.page.unlock')}</button>
</form>

<main id="library" hidden>
  <header>
    <img src="/logo.svg" alt="" width="40" height="40">
    <h1>${getHtmlText('tabs.macros')}</h1>
    <button id="refresh" class="plain">${getHtmlText('server.page.refresh')}</button>
    <button id="lock" class="plain">${getHtmlText('server.page.lock')}</button>
  </header>
  <p id="library-error" class="notice" role="alert"></p>
  <ul id="macros"></ul>
  <div id="empty" class="card" hidden>
    <span class="tile emerald"><img src="/icons/server.svg" alt=""></span>
    <h2>${getHtmlText('server.page.emptyTitle')}</h2>
    <p class="muted">${getHtmlText('server.page.emptyHint')}</p>
  </div>
</main>

<template id="macro-template">
  <li class="card">
    <div class="row">
      <span class="tile"><img alt=""></span>
      <div class="title"><h2></h2><p class="muted webhooks"></p></div>
      <button class="plain add-input">${getHtmlText('server.page.addInput')}</button>
      <button class="primary run">${getHtmlText('server.page.run')}</button>
      <button class="danger stop" hidden>${getHtmlText('common.stop')}</button>
    </div>
    <div class="inputs"></div>
    <div class="outcome" role="status" hidden>
      <p><span class="badge"></span><span class="detail"></span></p>
      <pre></pre>
    </div>
  </li>
</template>

<template id="input-template">
  <div class="row">
    <input class="name" placeholder="${getHtmlText('server.page.inputName')}" aria-label="${getHtmlText('server.page.inputName')}">
    <input class="value" placeholder="${getHtmlText('server.page.inputValue')}" aria-label="${getHtmlText('server.page.inputValue')}">
    <button class="plain">${getHtmlText('server.page.removeInput')}</button>
  </div>
</template>
</body>
</html>
`;
}
