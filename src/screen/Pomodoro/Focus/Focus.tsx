import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {useState} from 'react';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import BlockAppsCard from '../../../components/Features/Blocking/BlockAppsCard';
import FocusedTimeChip from '../../../components/Features/Pomodoro/FocusedTimeChip';
import FocusSettingsSheet from '../../../components/Features/Pomodoro/FocusSettingsSheet';
import type {FocusSettingsPage} from '../../../components/Features/Pomodoro/FocusSettingsSheet/FocusSettingsSheet';
import FocusSoundChip from '../../../components/Features/Pomodoro/FocusSoundChip';
import SessionControls from '../../../components/Features/Pomodoro/SessionControls';
import SessionNotice from '../../../components/Features/Pomodoro/SessionNotice';
import SessionRing from '../../../components/Features/Pomodoro/SessionRing';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import TabHeader from '../../../components/layout/TabHeader';
import GradientFill from '../../../components/UI/GradientFill';
import IconButton from '../../../components/UI/IconButton';
import SceneImage from '../../../components/UI/SceneImage';
import styles, {getTimerLayout, SCENE_SCRIM} from './styles';

export default function Focus() {
  const [page, setPage] = useState<FocusSettingsPage | null>(null);
  const {ringDiameter, controlsHeight, gap} = getTimerLayout(
    useWindowDimensions().height,
  );

  return (
    <ScreenFrame
      extendsToBottom
      background={
        <>
          <SceneImage artworkId="focus" />
          <GradientFill stops={SCENE_SCRIM} />
        </>
      }>
      <TabHeader title="Focus">
        <FocusedTimeChip />
        <IconButton
          label="Focus settings"
          icon={SlidersHorizontal}
          variant="onArtwork"
          onPress={() => setPage('settings')}
        />
      </TabHeader>
      {/* Taps in the card's sheet pass through this view while the keyboard is open. */}
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}>
        <View style={[styles.timer, {gap}]}>
          <SessionRing diameter={ringDiameter} />
          <SessionControls height={controlsHeight} />
          <FocusSoundChip onPress={() => setPage('sound')} />
        </View>
        <SessionNotice />
        <BlockAppsCard />
      </ScrollView>
      <FocusSettingsSheet page={page} onPageChange={setPage} />
    </ScreenFrame>
  );
}
