import {useNavigation} from '@react-navigation/native';
import routes from '../constants/routes';
import type {TabParamList} from '../navigation/types';

export function useOpenTab(): (tab: keyof TabParamList) => void {
  const navigation = useNavigation();
  return tab => navigation.navigate(routes.TABS, {screen: tab}, {pop: true});
}
