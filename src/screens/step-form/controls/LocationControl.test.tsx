import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderWithRuntime } from '../../../../test/components/render-with-runtime';
import { createTestRuntime } from '../../../../test/support/test-runtime';
import { defineCoordinatesParam } from '../../../actions/device/device-params';
import { ParamFields } from '../ParamFields';

async function pressCurrentPosition(permissionStatus) {
  const testRuntime = await createTestRuntime();
  const onChange = jest.fn();
  testRuntime.environment.conditions.setState({
    permissionStatuses: { location: permissionStatus },
  });
  await renderWithRuntime(
    <ParamFields
      definitions={{ center: defineCoordinatesParam() }}
      texts={{ params: { center: 'Place' } }}
      values={{}}
      onChange={onChange}
    />,
    testRuntime,
  );
  await act(async () => fireEvent.press(screen.getByText('Use my current position')));
  return onChange;
}

test('the button fills in the current position', async () => {
  const onChange = await pressCurrentPosition('granted');

  expect(onChange).toHaveBeenCalledWith({ center: { latitude: 52.52, longitude: 13.405 } });
});

test('a refused permission is explained beside the fields', async () => {
  await pressCurrentPosition('blocked');

  expect(screen.getByText(/Allow location/)).toBeTruthy();
});
