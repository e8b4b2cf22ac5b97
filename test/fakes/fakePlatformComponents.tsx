import {View} from 'react-native';
import type {PlatformComponents} from '../../src/components/platformComponents';
import FakeTimePicker from './FakeTimePicker';

export const fakePlatformComponents: PlatformComponents = {
  Gradient: ({style}) => <View style={style} />,
  TimePicker: FakeTimePicker,
};
