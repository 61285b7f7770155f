import { parseUiDump } from './ui-dump';

const ROOT = '<node package="com.example" bounds="[0,0][1080,2400]">';

function parseNode(attributes) {
  return parseUiDump(`<hierarchy>${ROOT}<node ${attributes} /></node></hierarchy>`).nodes[1];
}

function buildWindow(type, packageName, isActive) {
  const node = `<node package="${packageName}" bounds="[0,0][10,10]" />`;
  return `<window type="${type}" active="${isActive}" bounds="[0,0][10,10]">${node}</window>`;
}

test('nodes keep their parents', () => {
  const { nodes } = parseUiDump(`${ROOT}<node><node /></node><node /></node>`);
  expect(nodes.map(({ parentIndex }) => parentIndex)).toEqual([-1, 0, 1, 0]);
});

test.each([
  ['text="a &amp;lt; b&#10;&#128512;"', 'a &lt; b\n😀'],
  [`text='say "hi" > now'`, 'say "hi" > now'],
])('%s is decoded once', (attribute, expected) => {
  expect(parseNode(attribute).text).toBe(expected);
});

test('a password field loses its text', () => {
  expect(parseNode('text="hunter2" password="true"')).toMatchObject({ text: '', isPassword: true });
});

test('a field that shows its hint is empty', () => {
  expect(parseNode('text="Name" hint="Name"')).toMatchObject({ text: '', hint: 'Name' });
});

test('negative and inverted bounds are kept', () => {
  const { bounds } = parseNode('bounds="[-5,900][40,800]"');
  expect(bounds).toEqual({ left: -5, top: 900, right: 40, bottom: 800 });
});

test.each([
  ['an idle-state error', 'ERROR: could not get idle state.'],
  ['a truncated dump', `<hierarchy>${ROOT}<node text="a" /><node te`],
  ['a dump without nodes', '<hierarchy rotation="0" />'],
])('%s gives no tree', (_name, xml) => {
  expect(parseUiDump(xml)).toBeNull();
});

test('the active app window names the foreground app', () => {
  const tree = parseUiDump(
    buildWindow('TYPE_INPUT_METHOD', 'com.keyboard', false) +
      buildWindow('TYPE_APPLICATION', 'com.video', false) +
      buildWindow('TYPE_APPLICATION', 'com.chat', true),
  );
  expect(tree.packageName).toBe('com.chat');
  expect(tree.windows.map(({ type }) => type)).toEqual(['keyboard', 'application', 'application']);
});

test('the windows of a second display are left out', () => {
  const window = buildWindow('TYPE_APPLICATION', 'com.chat', true);
  const xml = `<display id="0">${window}</display><display id="2">${window}</display>`;
  expect(parseUiDump(xml).windows).toHaveLength(1);
});
