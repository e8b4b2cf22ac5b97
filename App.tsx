import {ErrorBoundary, type FallbackProps} from 'react-error-boundary';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider, type Metrics} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {
  PlatformComponentsContext,
  type PlatformComponents,
} from './src/components/platformComponents';
import NavigationRoot from './src/navigation/NavigationRoot';
import {useAppDispatch, useAppSelector} from './src/redux/hooks';
import {selectLaunchStatus} from './src/redux/selectors/app';
import {launchRetried} from './src/redux/slice/appSlice';
import type {AppStore} from './src/redux/store';
import Recovery from './src/screen/App/Recovery';
import {colors} from './src/theme';

interface AppProps {
  store: AppStore;
  platformComponents: PlatformComponents;
  initialMetrics: Metrics | null;
  initialUrl?: string;
}

function RenderErrorRecovery({resetErrorBoundary}: FallbackProps) {
  return <Recovery reason="renderError" onRetry={resetErrorBoundary} />;
}

function LaunchGate({initialUrl}: Pick<AppProps, 'initialUrl'>) {
  const dispatch = useAppDispatch();
  const launchStatus = useAppSelector(selectLaunchStatus);
  if (launchStatus === 'loading') {
    return null;
  }
  if (launchStatus !== 'ready') {
    return (
      <Recovery
        reason={launchStatus}
        onRetry={() => dispatch(launchRetried())}
      />
    );
  }
  return <NavigationRoot initialUrl={initialUrl} />;
}

export default function App({
  store,
  platformComponents,
  initialMetrics,
  initialUrl,
}: AppProps) {
  return (
    <Provider store={store}>
      <PlatformComponentsContext value={platformComponents}>
        <GestureHandlerRootView style={styles.root}>
          <SafeAreaProvider initialMetrics={initialMetrics}>
            <StatusBar barStyle="light-content" />
            <ErrorBoundary FallbackComponent={RenderErrorRecovery}>
              <LaunchGate initialUrl={initialUrl} />
            </ErrorBoundary>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </PlatformComponentsContext>
    </Provider>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1, backgroundColor: colors.background},
});
