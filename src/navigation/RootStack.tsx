import {
  createStackNavigator,
  type StackNavigationOptions,
} from '@react-navigation/stack';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Timer from 'lucide-react-native/icons/timer';
import {useReducedMotion} from 'react-native-reanimated';
import routes from '../constants/routes';
import AlarmEditor from '../screen/Alarms/AlarmEditor';
import AlarmList from '../screen/Alarms/AlarmList';
import Library from '../screen/Library/Library';
import Mixer from '../screen/Mixes/Mixer';
import Play from '../screen/Playback/Play';
import Focus from '../screen/Pomodoro/Focus';
import Settings from '../screen/Settings/Settings';
import SoundCredits from '../screen/Settings/SoundCredits';
import {createTabNavigator} from './createTabNavigator';
import type {StackParamList} from './types';

const Stack = createStackNavigator<StackParamList>();
const Tab = createTabNavigator();

// With Metro's inline requires, `getComponent` loads a screen at its first visit.
function Tabs() {
  return (
    <Tab.Navigator>
      <Tab.Screen
        name={routes.PLAY}
        component={Play}
        options={{icon: CirclePlay}}
      />
      <Tab.Screen
        name={routes.LIBRARY}
        getComponent={() => Library}
        options={{icon: LayoutGrid}}
      />
      <Tab.Screen
        name={routes.FOCUS}
        getComponent={() => Focus}
        options={{icon: Timer}}
      />
      <Tab.Screen
        name={routes.ALARMS}
        getComponent={() => AlarmList}
        options={{icon: AlarmClock}}
      />
    </Tab.Navigator>
  );
}

export default function RootStack() {
  const isMotionReduced = useReducedMotion();
  const stackOptions: StackNavigationOptions = {
    headerShown: false,
    cardStyle: {flex: 1},
    animation: isMotionReduced ? 'fade' : 'default',
  };
  const editorOptions: StackNavigationOptions = {
    animation: isMotionReduced ? 'fade' : 'slide_from_bottom',
    // A dismissal gesture would compete with sliders and the time spinner.
    gestureEnabled: false,
  };

  return (
    <Stack.Navigator screenOptions={stackOptions}>
      <Stack.Screen name={routes.TABS} component={Tabs} />
      <Stack.Screen
        name={routes.MIXER}
        getComponent={() => Mixer}
        options={editorOptions}
      />
      <Stack.Screen
        name={routes.ALARM_EDITOR}
        getComponent={() => AlarmEditor}
        options={editorOptions}
      />
      <Stack.Screen name={routes.SETTINGS} getComponent={() => Settings} />
      <Stack.Screen
        name={routes.SOUND_CREDITS}
        getComponent={() => SoundCredits}
      />
    </Stack.Navigator>
  );
}
