import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useMemo, useState} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastOutlet from '../../components/UI/ToastOutlet';
import routes from '../../constants/routes';
import {useAppDispatch, useAppSelector} from '../../redux/hooks';
import {selectIsAlarmRinging} from '../../redux/selectors/alarms';
import {selectPendingRoute} from '../../redux/selectors/notifications';
import {pendingRouteOpened} from '../../redux/slice/notificationsSlice';
import AlarmRinging from '../../screen/Alarms/AlarmRinging';
import {colors} from '../../theme';
import {createLinking} from '../linking';
import RootStack from '../RootStack';
import styles, {TOAST_CLEARANCE} from './styles';

interface NavigationRootProps {
  initialUrl?: string;
}

const THEME = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

export default function NavigationRoot({initialUrl}: NavigationRootProps) {
  const linking = useMemo(() => createLinking(initialUrl), [initialUrl]);
  const isAlarmRinging = useAppSelector(selectIsAlarmRinging);
  const insets = useSafeAreaInsets();
  const dispatch = useAppDispatch();
  const navigationRef = useNavigationContainerRef();
  const [isReady, setIsReady] = useState(false);
  const pendingRoute = useAppSelector(selectPendingRoute);

  // A tapped notification can arrive before the navigator is ready.
  useEffect(() => {
    if (isReady && pendingRoute) {
      navigationRef.navigate(routes.TABS, {screen: pendingRoute}, {pop: true});
      dispatch(pendingRouteOpened());
    }
  }, [isReady, pendingRoute, navigationRef, dispatch]);

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setIsReady(true)}
      theme={THEME}
      linking={linking}
      documentTitle={{enabled: false}}>
      <View aria-hidden={isAlarmRinging} style={styles.stack}>
        <RootStack />
      </View>
      {isAlarmRinging && (
        <View style={styles.ringing}>
          <AlarmRinging />
        </View>
      )}
      <ToastOutlet style={{bottom: insets.bottom + TOAST_CLEARANCE}} />
    </NavigationContainer>
  );
}
