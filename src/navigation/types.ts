import type {NavigatorScreenParams} from '@react-navigation/native';
import type routes from '../constants/routes';

export type TabParamList = {
  [routes.PLAY]: undefined;
  [routes.LIBRARY]: undefined;
  [routes.FOCUS]: undefined;
  [routes.ALARMS]: undefined;
};

export type StackParamList = {
  [routes.TABS]: NavigatorScreenParams<TabParamList> | undefined;
  [routes.MIXER]: {isNew: boolean} | undefined;
  [routes.ALARM_EDITOR]: {alarmId?: string} | undefined;
  [routes.SETTINGS]: undefined;
  [routes.SOUND_CREDITS]: undefined;
};

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParamList {}
  }
}
