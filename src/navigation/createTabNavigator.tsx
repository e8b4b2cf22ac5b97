import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useNavigationBuilder,
  type DefaultNavigatorOptions,
  type NavigatorTypeBagBase,
  type ParamListBase,
  type TabActionHelpers,
  type TabNavigationState,
  type TabRouterOptions,
  type TypedNavigator,
} from '@react-navigation/native';
import type {LucideIcon} from 'lucide-react-native';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import TabBar from './TabBar';
import type {TabParamList} from './types';

interface TabOptions {
  icon?: LucideIcon;
}

type TabState = TabNavigationState<ParamListBase>;
type TabNavigatorProps = DefaultNavigatorOptions<
  ParamListBase,
  undefined,
  TabState,
  TabOptions,
  {},
  unknown
>;

function TabNavigator(props: TabNavigatorProps) {
  const {state, descriptors, navigation, NavigationContent} =
    useNavigationBuilder<
      TabState,
      TabRouterOptions,
      TabActionHelpers<ParamListBase>,
      TabOptions,
      {}
    >(TabRouter, props);
  const activeName = state.routeNames[state.index];

  // A tab mounts on its first visit and then keeps its scroll position.
  const [visitedNames, setVisitedNames] = useState([activeName]);
  if (!visitedNames.includes(activeName)) {
    setVisitedNames([...visitedNames, activeName]);
  }

  return (
    <NavigationContent>
      <View style={styles.fill}>
        {state.routes
          .filter(({name}) => visitedNames.includes(name))
          .map(({key, name}) => (
            <View
              key={key}
              style={name === activeName ? styles.fill : styles.hidden}>
              {descriptors[key]?.render()}
            </View>
          ))}
        <TabBar
          tabs={state.routes.map(({key, name}) => ({
            name,
            icon: descriptors[key]?.options.icon,
          }))}
          activeName={activeName}
          onSelect={name => navigation.dispatch(TabActions.jumpTo(name))}
        />
      </View>
    </NavigationContent>
  );
}

interface TabTypeBag extends NavigatorTypeBagBase {
  ParamList: TabParamList;
  NavigatorID: undefined;
  State: TabNavigationState<TabParamList>;
  ScreenOptions: TabOptions;
  Navigator: typeof TabNavigator;
}

export function createTabNavigator(): TypedNavigator<TabTypeBag, undefined> {
  return createNavigatorFactory(TabNavigator)();
}

const styles = StyleSheet.create({fill: {flex: 1}, hidden: {display: 'none'}});
