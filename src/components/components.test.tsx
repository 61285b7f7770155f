import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, View } from 'react-native';
import { renderUi } from '../../test/components/render-ui';
import { AsyncContent } from './AsyncContent';
import { showBanner } from './Banner';
import { Button } from './Button';
import { useConfirm } from './ConfirmDialog';
import { ErrorBoundary } from './ErrorBoundary';
import { Screen } from './Screen';
import { SelectRow } from './SelectRow';
import { Sheet } from './Sheet';
import { useSnackbar } from './Snackbar';
import { SwitchRow } from './Switch';
import { Text } from './Text';
import { TextField } from './TextField';

function pressButton(name) {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

function pressSystemBack() {
  return act(async () => screen.UNSAFE_getByType(Modal).props.onRequestClose());
}

describe('useConfirm', () => {
  async function openDialog() {
    const onAnswer = jest.fn();
    function Opener() {
      const confirm = useConfirm();
      return (
        <Button
          label="Open"
          onPress={() =>
            void confirm({ title: 'Delete it?', confirmLabel: 'Delete' }).then(onAnswer)
          }
        />
      );
    }
    renderUi(<Opener />);
    await pressButton('Open');
    return onAnswer;
  }

  test('resolves to true when the user confirms', async () => {
    const onAnswer = await openDialog();
    await pressButton('Delete');
    expect(onAnswer).toHaveBeenCalledWith(true);
  });

  test('resolves to false on system Back', async () => {
    const onAnswer = await openDialog();
    await pressSystemBack();
    expect(onAnswer).toHaveBeenCalledWith(false);
  });
});

describe('useSnackbar', () => {
  function DeleteButton({ onUndo }) {
    const showSnackbar = useSnackbar();
    return <Button label="Delete" onPress={() => showSnackbar({ message: 'Deleted', onUndo })} />;
  }

  test('Undo calls onUndo and hides the snackbar', async () => {
    const onUndo = jest.fn();
    renderUi(
      <Screen>
        <DeleteButton onUndo={onUndo} />
      </Screen>,
    );
    await pressButton('Delete');
    await pressButton('Undo');
    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Deleted')).toBeNull();
  });

  test('the message appears once while a sheet covers the screen', async () => {
    renderUi(
      <Screen>
        <Sheet isOpen title="Steps" onClose={jest.fn()}>
          <DeleteButton />
        </Sheet>
      </Screen>,
    );
    await pressButton('Delete');
    expect(screen.getAllByText('Deleted')).toHaveLength(1);
  });
});

test('system Back closes a sheet', async () => {
  const onClose = jest.fn();
  renderUi(<Sheet isOpen title="Steps" onClose={onClose} />);
  await pressSystemBack();
  expect(onClose).toHaveBeenCalledTimes(1);
});

test("a screen's footer moves above the keyboard", () => {
  renderUi(<Screen footer={<Text>Footer</Text>} />);
  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));
  const bottomPaddings = screen
    .UNSAFE_getAllByType(View)
    .map((view) => view.props.style?.paddingBottom);
  expect(bottomPaddings).toContain(300);
});

test('search finds an option at the end of a long choice list', async () => {
  const onChange = jest.fn();
  const options = Array.from({ length: 200 }, (_, value) => ({ value, label: `App ${value}` }));
  renderUi(<SelectRow title="App" options={options} value={undefined} onChange={onChange} />);
  await pressButton(/Not set/);
  fireEvent.changeText(screen.getByLabelText('Search'), 'app 199');
  fireEvent.press(screen.getByRole('radio', { name: 'App 199' }));
  expect(onChange).toHaveBeenCalledWith(199);
});

test('pressing a switch row toggles it', () => {
  const onChange = jest.fn();
  renderUi(<SwitchRow title="Enabled" value onChange={onChange} />);
  fireEvent.press(screen.getByRole('switch', { name: 'Enabled', checked: true }));
  expect(onChange).toHaveBeenCalledWith(false);
});

test('a secure field is masked until the user reveals it', async () => {
  renderUi(<TextField label="API key" isSecure value="secret" />);
  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', true);
  await pressButton('Show API key');
  expect(screen.getByLabelText('API key')).toHaveProp('secureTextEntry', false);
});

test('a banner shows its message', () => {
  renderUi(<Screen />);
  act(() => showBanner({ tone: 'success', title: 'Open clock', message: 'Finished in 2 s' }));
  expect(screen.getByText('Finished in 2 s')).toBeOnTheScreen();
});

test('the error boundary renders its children again on request', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  let isBroken = true;
  function UnstableText() {
    if (isBroken) {
      throw new Error('Rendering failed.');
    }
    return <Text>Recovered</Text>;
  }
  renderUi(
    <ErrorBoundary>
      <UnstableText />
    </ErrorBoundary>,
  );
  isBroken = false;
  await pressButton('Reopen Tapwren');
  expect(screen.getByText('Recovered')).toBeOnTheScreen();
  consoleError.mockRestore();
});

test('AsyncContent explains a platform error instead of showing its technical message', () => {
  const error = Object.assign(new Error('SQLITE_CORRUPT'), { code: 'DATABASE_CORRUPT' });
  renderUi(<AsyncContent state={{ error, reload: jest.fn() }}>{() => null}</AsyncContent>);
  expect(screen.getByText(/damaged/)).toBeOnTheScreen();
});
