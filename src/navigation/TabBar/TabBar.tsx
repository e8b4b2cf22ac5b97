import type {LucideIcon} from 'lucide-react-native';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Icon from '../../components/UI/Icon';
import TapTarget from '../../components/UI/TapTarget';
import Typography from '../../components/UI/Typography';
import styles from './styles';

interface TabBarProps {
  tabs: {name: string; icon?: LucideIcon}[];
  activeName?: string;
  onSelect(name: string): void;
}

export default function TabBar({tabs, activeName, onSelect}: TabBarProps) {
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map(({name, icon}, index) => {
        const isActive = name === activeName;
        const color = isActive ? 'accent' : 'textSecondary';
        return (
          <TapTarget
            key={name}
            label={name}
            role="tab"
            // iOS has no trait for the tab role.
            aria-valuetext={
              Platform.OS === 'ios'
                ? `tab, ${index + 1} of ${tabs.length}`
                : undefined
            }
            aria-selected={isActive}
            onPress={() => onSelect(name)}
            style={styles.tab}>
            {icon && <Icon icon={icon} size={24} color={color} />}
            <Typography variant="tab" color={color}>
              {name}
            </Typography>
          </TapTarget>
        );
      })}
    </View>
  );
}
