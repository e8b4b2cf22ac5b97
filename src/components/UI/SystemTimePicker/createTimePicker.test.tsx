import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import {Provider} from 'react-redux';
import {launchPhone} from '../../../../test/support/TestPhone';
import {createTimePicker} from './createTimePicker';

const PICKED_DATE = new Date(2024, 0, 10, 21, 45);

function SystemPicker(props: object) {
  return <View testID="system picker" {...props} />;
}

async function renderPicker(platformName: 'ios' | 'android') {
  const TimePicker = createTimePicker(SystemPicker, platformName);
  const onChange = jest.fn();
  render(
    <Provider store={(await launchPhone()).store}>
      <TimePicker hour={6} minute={30} uses24HourClock onChange={onChange} />
    </Provider>,
  );
  return onChange;
}

test('the iOS spinner reports the picked time', async () => {
  const onChange = await renderPicker('ios');
  fireEvent(
    screen.getByTestId('system picker'),
    'valueChange',
    {},
    PICKED_DATE,
  );
  expect(onChange).toHaveBeenCalledWith({hour: 21, minute: 45});
});

test('on Android the time opens a dialog, which closes with the picked time', async () => {
  const onChange = await renderPicker('android');
  fireEvent.press(screen.getByRole('button', {name: 'Time, 06:30'}));
  fireEvent(
    screen.getByTestId('system picker'),
    'valueChange',
    {},
    PICKED_DATE,
  );
  expect(onChange).toHaveBeenCalledWith({hour: 21, minute: 45});
  expect(screen.queryByTestId('system picker')).toBeNull();
});

test('dismissing the Android dialog changes nothing', async () => {
  const onChange = await renderPicker('android');
  fireEvent.press(screen.getByRole('button', {name: 'Time, 06:30'}));
  fireEvent(screen.getByTestId('system picker'), 'dismiss');
  expect(onChange).not.toHaveBeenCalled();
  expect(screen.queryByTestId('system picker')).toBeNull();
});
