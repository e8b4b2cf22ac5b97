import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {memo} from 'react';
import Animated, {useAnimatedStyle, withTiming} from 'react-native-reanimated';
import {
  CATEGORY_TITLES,
  type LibraryCategory,
} from '../../../../domain/library/categories';
import {formatCount} from '../../../../domain/text/formatCount';
import {useAppDispatch} from '../../../../redux/hooks';
import {categoryToggled} from '../../../../redux/slice/settingsSlice';
import {durations} from '../../../../theme';
import Icon from '../../../UI/Icon';
import TapTarget from '../../../UI/TapTarget';
import Typography from '../../../UI/Typography';
import styles from './styles';

interface CategoryHeaderProps {
  category: LibraryCategory;
  itemCount: number;
  isExpanded: boolean;
}

function CategoryHeader({
  category,
  itemCount,
  isExpanded,
}: CategoryHeaderProps) {
  const dispatch = useAppDispatch();
  const title = CATEGORY_TITLES[category];
  const chevronStyle = useAnimatedStyle(() => ({
    transform: [
      {
        rotate: withTiming(isExpanded ? '180deg' : '0deg', {
          duration: durations.transitionMs,
        }),
      },
    ],
  }));

  return (
    <TapTarget
      label={`${title} folder, ${formatCount(itemCount, 'item')}`}
      aria-expanded={isExpanded}
      onPress={() => dispatch(categoryToggled(category))}
      style={styles.header}>
      <Typography variant="section">{title}</Typography>
      <Typography variant="caption" color="textSecondary" style={styles.count}>
        {itemCount}
      </Typography>
      <Animated.View style={chevronStyle}>
        <Icon icon={ChevronDown} />
      </Animated.View>
    </TapTarget>
  );
}

export default memo(CategoryHeader);
