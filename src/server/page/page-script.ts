/**
 * Runs in the PC's browser. It is a string because Hermes keeps no function source. Values from the
 * phone enter the page only through textContent. The PIN lasts until the tab closes.
 */
export const PAGE_SCRIPT = String.raw`'use strict';
const POLL_INTERVAL_MS = 500;
const texts = JSON.parse(document.body.dataset.texts);
const getElement = (id) => document.getElementById(id);
const cloneTemplate = (id) => getElement(id).content.firstElementChild.cloneNode(true);
const cards = new Map();

function showLogin(errorMessage) {
  sessionStorage.removeItem('pin');
  cards.clear();
  getElement('macros').replaceChildren();
  getElement('library').hidden = true;
  getElement('login').hidden = false;
  getElement('login-error').textContent = errorMessage;
  getElement('pin').value = '';
  getElement('pin').focus();
}

async function callApi(method, path, body) {
  const headers = { 'X-Tapwren-Pin': sessionStorage.getItem('pin') ?? '' };
  let response, content;
  try {
    response = await fetch(path, { method, headers, body: JSON.stringify(body) });
    content = await response.json();
  } catch {
    throw new Error(texts.unreachable);
  }
  // Repeating a PIN that has changed would lock this PC out.
  if (response.status === 401) showLogin(content.message);
  if (!response.ok) throw new Error(content.message);
  return content;
}

function showOutcome(card, { status, currentStep, message, result = null }) {
  card.querySelector('.outcome').hidden = false;
  card.querySelector('.badge').className = 'badge ' + status;
  card.querySelector('.badge').textContent = texts[status];
  card.querySelector('.detail').textContent = currentStep ?? message;
  card.querySelector('pre').textContent =
    result === null || typeof result === 'string' ? result : JSON.stringify(result, null, 2);
}

function readInputs(card) {
  const entries = [...card.querySelector('.inputs').children].map((row) => [
    row.querySelector('.name').value.trim(),
    row.querySelector('.value').value,
  ]);
  return Object.fromEntries(entries.filter(([name, value]) => name !== '' || value !== ''));
}

async function runMacro(card, macroId) {
  const runButton = card.querySelector('.run');
  const stopButton = card.querySelector('.stop');
  const showError = (error) => showOutcome(card, { status: 'refused', message: error.message });
  runButton.disabled = true;
  try {
    let run = await callApi('POST', '/api/macros/' + encodeURIComponent(macroId) + '/run', readInputs(card));
    showOutcome(card, run);
    stopButton.onclick = () => callApi('POST', '/api/runs/' + run.id + '/stop').catch(showError);
    while (run.endedAt === null && card.isConnected) {
      runButton.hidden = true;
      stopButton.hidden = false;
      await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      if (card.isConnected) run = await callApi('GET', '/api/runs/' + run.id);
      showOutcome(card, run);
    }
  } catch (error) {
    showError(error);
  } finally {
    runButton.disabled = runButton.hidden = false;
    stopButton.hidden = true;
  }
}

function addInputRow(card) {
  const row = cloneTemplate('input-template');
  row.querySelector('button').onclick = () => row.remove();
  card.querySelector('.inputs').append(row);
  row.querySelector('.name').focus();
}

/** Keeps an existing card, with its inputs and its run. */
function renderMacro({ id, name, icon, color, canRun, webhooks }) {
  const card = cards.get(id) ?? cloneTemplate('macro-template');
  cards.set(id, card);
  card.querySelector('.tile').className = 'tile ' + color;
  card.querySelector('img').src = '/icons/' + encodeURIComponent(icon) + '.svg';
  card.querySelector('h2').textContent = name;
  card.querySelector('.webhooks').textContent = webhooks
    .map((webhook) => texts.webhook + ' /api/webhooks/' + webhook)
    .join(' · ');
  card.querySelector('.run').hidden = !canRun || !card.querySelector('.stop').hidden;
  card.querySelector('.run').onclick = () => runMacro(card, id);
  card.querySelector('.add-input').hidden = !canRun;
  card.querySelector('.add-input').onclick = () => addInputRow(card);
  return card;
}

async function loadMacros() {
  try {
    const { macros } = await callApi('GET', '/api/macros');
    getElement('macros').replaceChildren(...macros.map(renderMacro));
    getElement('empty').hidden = macros.length > 0;
    getElement('library-error').textContent = '';
    getElement('login').hidden = true;
    getElement('library').hidden = false;
  } catch (error) {
    if (getElement('library').hidden) showLogin(error.message);
    else getElement('library-error').textContent = error.message;
  }
}

getElement('login').onsubmit = (event) => {
  event.preventDefault();
  sessionStorage.setItem('pin', getElement('pin').value);
  loadMacros();
};
getElement('refresh').onclick = loadMacros;
getElement('lock').onclick = () => showLogin('');
if (sessionStorage.getItem('pin')) loadMacros();
else showLogin('');
`;
