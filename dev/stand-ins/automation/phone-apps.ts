import type { PhoneState } from './phone-state';
import { createBounds, createText, type Widget } from './widgets';

export const MUTED_COLOR = '#5B6170';
const ROW_HEIGHT = 200;
const ORDER_COUNT = 60;
const PRODUCTS = ['Desk lamp', 'Coffee beans', 'Notebook', 'Headphones', 'Plant pot', 'Backpack'];
const COUNTRIES = ['France', 'Germany', 'Poland', 'Spain', 'Ukraine'];

export interface SimulatedApp {
  packageName: string;
  label: string;
  color: string;
  iconPath: string;
  buildWidgets(state: PhoneState): Widget[];
}

function getValueChanges(state: PhoneState, changes: PhoneState['values']): Partial<PhoneState> {
  return { values: { ...state.values, ...changes } };
}

function createTitle(text: string): Widget {
  return createText(text, createBounds(60, 160, 960, 120), { fontSize: 76, isBold: true });
}

function createLabel(text: string, top: number): Widget {
  return createText(text, createBounds(60, top, 600, 56), { fontSize: 38, color: MUTED_COLOR });
}

function createField(state: PhoneState, id: string, hint: string, top: number): Widget {
  const text = String(state.values[id] ?? '');
  return { kind: 'field', id, hint, text, bounds: createBounds(60, top, 960, 130) };
}

function createAlarmRow(state: PhoneState, id: string, time: string, top: number): Widget {
  const isChecked = state.values[id] === true;
  return {
    kind: 'card',
    bounds: createBounds(60, top, 960, 200),
    children: [
      createText(time, createBounds(110, top + 50, 400, 100), { fontSize: 76 }),
      { kind: 'switch', id, isChecked, bounds: createBounds(830, top + 60, 140, 80) },
    ],
  };
}

function buildClock(state: PhoneState): Widget[] {
  const isRunning = state.values.isTimerRunning === true;
  return [
    createTitle('Clock'),
    createText('09:41', createBounds(60, 400, 960, 260), {
      id: 'time',
      fontSize: 230,
      isCentered: true,
    }),
    createText(isRunning ? 'Timer running' : 'Timer ready', createBounds(60, 690, 960, 70), {
      id: 'timer_status',
      color: MUTED_COLOR,
      isCentered: true,
    }),
    {
      kind: 'button',
      id: 'timer_button',
      text: isRunning ? 'Stop' : 'Start',
      bounds: createBounds(300, 840, 480, 150),
      getChanges: () => getValueChanges(state, { isTimerRunning: !isRunning }),
    },
    createLabel('Alarms', 1280),
    createAlarmRow(state, 'weekday_alarm', '07:00', 1360),
    createAlarmRow(state, 'weekend_alarm', '09:30', 1590),
  ];
}

function buildSignUp(state: PhoneState): Widget[] {
  const { values } = state;
  if (values.isSignedUp) {
    const style = { isCentered: true };
    return [
      createText('Done', createBounds(60, 800, 960, 150), {
        ...style,
        fontSize: 110,
        isBold: true,
      }),
      createText(`Welcome, ${values.name}`, createBounds(60, 980, 960, 80), {
        ...style,
        id: 'welcome',
      }),
      {
        kind: 'button',
        text: 'Start over',
        bounds: createBounds(300, 1200, 480, 150),
        getChanges: () => ({ values: {} }),
      },
    ];
  }
  return [
    createTitle('Sign up'),
    createLabel('Name', 330),
    createField(state, 'name', 'Your name', 395),
    createLabel('Email', 565),
    createField(state, 'email', 'you@example.com', 630),
    createLabel('Password', 800),
    { ...createField(state, 'password', 'At least 8 characters', 865), isPassword: true },
    createLabel('Country', 1035),
    {
      kind: 'dropdown',
      id: 'country',
      text: String(values.country ?? 'Choose'),
      bounds: createBounds(60, 1100, 960, 130),
      getChanges: () => ({
        popup: { type: 'options', id: 'country', options: COUNTRIES, top: 1240 },
        isKeyboardVisible: false,
      }),
    },
    createLabel('Budget', 1290),
    {
      kind: 'slider',
      id: 'budget',
      progress: Number(values.budget ?? 20),
      bounds: createBounds(60, 1355, 960, 100),
    },
    {
      kind: 'checkbox',
      id: 'terms',
      text: 'I accept the terms',
      isChecked: values.terms === true,
      bounds: createBounds(60, 1500, 960, 110),
    },
    {
      kind: 'button',
      id: 'submit',
      text: 'Create account',
      isDisabled: !values.name,
      bounds: createBounds(60, 1720, 960, 150),
      getChanges: () => ({
        ...getValueChanges(state, { isSignedUp: true }),
        isKeyboardVisible: false,
      }),
    },
  ];
}

function createOrderRow(state: PhoneState, index: number, top: number): Widget {
  const title = `Order ${index + 1}`;
  const product = PRODUCTS[index % PRODUCTS.length]!;
  const price = state.values[title] ? 'Archived' : `$${(((index * 7) % 40) + 5).toFixed(2)}`;
  const message = `Archive the order for ${product}?`;
  return {
    kind: 'row',
    id: 'order',
    bounds: createBounds(0, top, 1080, ROW_HEIGHT),
    getChanges: () => ({ popup: { type: 'dialog', title, message, changes: { [title]: true } } }),
    children: [
      createText(title, createBounds(60, top + 36, 500, 66), { id: 'title', isBold: true }),
      { ...createLabel(product, top + 108), id: 'product' },
      createText(price, createBounds(800, top + 36, 220, 66), { id: 'price' }),
    ],
  };
}

function buildOrders(state: PhoneState): Widget[] {
  const bounds = createBounds(0, 320, 1080, 2000);
  return [
    createTitle('Orders'),
    {
      kind: 'list',
      id: 'orders',
      bounds,
      maxScrollOffset: ORDER_COUNT * ROW_HEIGHT - 2000,
      children: Array.from({ length: ORDER_COUNT }, (_, index) =>
        createOrderRow(state, index, bounds.top + index * ROW_HEIGHT - state.scrollOffset),
      ).filter((row) => row.bounds.bottom > bounds.top && row.bounds.top < bounds.bottom),
    },
  ];
}

function buildChat(state: PhoneState): Widget[] {
  const draft = String(state.values.message ?? '');
  const inputTop = state.isKeyboardVisible ? 1480 : 2190;
  const getChanges = (): Partial<PhoneState> => ({
    ...getValueChanges(state, { message: '' }),
    messages: [...state.messages, { text: draft, isOwn: true }],
    selection: null,
  });
  const bubbles = state.messages.slice(-7).map(({ text, isOwn }, index): Widget => {
    const width = Math.min(90 + text.length * 25, 960);
    const bounds = createBounds(isOwn ? 1020 - width : 60, 340 + index * 155, width, 125);
    return { kind: 'bubble', id: 'bubble', text, bounds, color: isOwn ? '#CFE3FF' : '#FFFFFF' };
  });
  return [
    createTitle('Alex'),
    ...bubbles,
    {
      ...createField(state, 'message', 'Message', inputTop),
      bounds: createBounds(40, inputTop, 740, 130),
      getChanges,
    },
    {
      kind: 'button',
      id: 'send',
      text: 'Send',
      isDisabled: draft === '',
      bounds: createBounds(800, inputTop, 240, 130),
      getChanges,
    },
  ];
}

export const SIMULATED_APPS: SimulatedApp[] = [
  {
    packageName: 'com.example.clock',
    label: 'Clock',
    color: '#4F5BD5',
    iconPath: 'M12 3a9 9 0 1 0 0 18a9 9 0 1 0 0-18M12 7v5l3 2',
    buildWidgets: buildClock,
  },
  {
    packageName: 'com.example.signup',
    label: 'Sign up',
    color: '#12876F',
    iconPath: 'M12 4a4 4 0 1 0 0 8a4 4 0 1 0 0-8M5 20a7 5 0 0 1 14 0',
    buildWidgets: buildSignUp,
  },
  {
    packageName: 'com.example.orders',
    label: 'Orders',
    color: '#C8601A',
    iconPath: 'M5 7h14M5 12h14M5 17h9',
    buildWidgets: buildOrders,
  },
  {
    packageName: 'com.example.chat',
    label: 'Chat',
    color: '#B83280',
    iconPath: 'M4 5h16v11H10l-4 4v-4H4z',
    buildWidgets: buildChat,
  },
];
