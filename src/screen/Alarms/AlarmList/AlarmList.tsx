import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import {View, type ListRenderItemInfo} from 'react-native';
import Animated from 'react-native-reanimated';
import AlarmProblemBanner from '../../../components/Features/Alarms/AlarmProblemBanner';
import AlarmRow from '../../../components/Features/Alarms/AlarmRow';
import NextAlarmCard from '../../../components/Features/Alarms/NextAlarmCard';
import NoAlarmsCard from '../../../components/Features/Alarms/NoAlarmsCard';
import WidgetHint from '../../../components/Features/Alarms/WidgetHint';
import MiniPlayer from '../../../components/Features/Playback/MiniPlayer';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import TabHeader from '../../../components/layout/TabHeader';
import PillButton from '../../../components/UI/PillButton';
import routes from '../../../constants/routes';
import type {Alarm} from '../../../domain/alarms/alarm';
import {useAppSelector} from '../../../redux/hooks';
import {selectSortedAlarms} from '../../../redux/selectors/alarms';
import {motion} from '../../../theme/motion';
import styles from './styles';

function renderRow({item}: ListRenderItemInfo<Alarm>) {
  return <AlarmRow alarm={item} />;
}

export default function AlarmList() {
  const navigation = useNavigation();
  const alarms = useAppSelector(selectSortedAlarms);
  const hasAlarms = alarms.length > 0;
  const openEditor = () => navigation.navigate(routes.ALARM_EDITOR);

  return (
    <ScreenFrame extendsToBottom>
      <TabHeader title="Alarms">
        <PillButton
          title="Add"
          label="Add alarm"
          icon={Plus}
          size="chip"
          onPress={openEditor}
        />
      </TabHeader>
      <Animated.FlatList
        data={alarms}
        renderItem={renderRow}
        initialNumToRender={4}
        maxToRenderPerBatch={2}
        windowSize={5}
        itemLayoutAnimation={motion.rowMove}
        ListHeaderComponent={
          <View style={styles.header}>
            <AlarmProblemBanner />
            {hasAlarms && <NextAlarmCard />}
          </View>
        }
        ListEmptyComponent={<NoAlarmsCard onAdd={openEditor} />}
        ListFooterComponent={hasAlarms ? WidgetHint : undefined}
        style={styles.list}
        contentContainerStyle={styles.content}
      />
      <MiniPlayer />
    </ScreenFrame>
  );
}
