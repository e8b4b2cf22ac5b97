import type {StackScreenProps} from '@react-navigation/stack';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Layers from 'lucide-react-native/icons/layers';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {ScrollView, View} from 'react-native';
import LayerCard from '../../../components/Features/Mixes/LayerCard';
import LayerPicker from '../../../components/Features/Mixes/LayerPicker';
import MixDeletionForm from '../../../components/Features/Mixes/MixDeletionForm';
import MixerBackground from '../../../components/Features/Mixes/MixerBackground';
import MixerTitle from '../../../components/Features/Mixes/MixerTitle';
import MixNameForm from '../../../components/Features/Mixes/MixNameForm';
import UnsavedMixGuard from '../../../components/Features/Mixes/UnsavedMixGuard';
import ScreenFrame from '../../../components/layout/ScreenFrame';
import StackHeader from '../../../components/layout/StackHeader';
import Sheet from '../../../components/Modals/Sheet';
import Card from '../../../components/UI/Card';
import EmptyState from '../../../components/UI/EmptyState';
import IconButton from '../../../components/UI/IconButton';
import PillButton from '../../../components/UI/PillButton';
import Typography from '../../../components/UI/Typography';
import type routes from '../../../constants/routes';
import {
  getArtworkSoundId,
  MAX_LAYER_COUNT,
  MAX_LAYERS_NOTICE,
} from '../../../domain/mixes/mix';
import type {StackParamList} from '../../../navigation/types';
import {useAppDispatch, useAppSelector} from '../../../redux/hooks';
import {
  selectCurrentMix,
  selectHasUnsavedMixChanges,
  selectSelection,
} from '../../../redux/selectors/playback';
import {saveMixChanges} from '../../../redux/thunks/mixes';
import {addLayer, startNewMix} from '../../../redux/thunks/playback';
import styles from './styles';

type MixerProps = StackScreenProps<StackParamList, typeof routes.MIXER>;

const EMPTY_MIX_ARTWORK_ID = 'ambient-drift';

export default function Mixer({navigation, route}: MixerProps) {
  const dispatch = useAppDispatch();
  // A new mix replaces what is playing only when it gets its first layer.
  const isNew = route.params?.isNew ?? false;
  const layers =
    useAppSelector(state =>
      isNew ? undefined : selectSelection(state)?.layers,
    ) ?? [];
  const mix = useAppSelector(state =>
    isNew ? undefined : selectCurrentMix(state),
  );
  const hasUnsavedChanges = useAppSelector(selectHasUnsavedMixChanges);
  const [openSheet, setOpenSheet] = useState<
    'picker' | 'name' | 'delete' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const [titleBottom, setTitleBottom] = useState(0);
  const artworkId =
    layers.length > 0 ? getArtworkSoundId(layers) : EMPTY_MIX_ARTWORK_ID;
  const isFull = layers.length >= MAX_LAYER_COUNT;

  function chooseLayer(soundId: string) {
    dispatch(isNew ? startNewMix(soundId) : addLayer(soundId));
    navigation.setParams({isNew: false});
    closeSheet();
  }

  function leaveDeletedMix() {
    closeSheet();
    navigation.popToTop();
  }

  return (
    <ScreenFrame
      background={
        <MixerBackground artworkId={artworkId} contentOffset={titleBottom} />
      }>
      <StackHeader
        title="Mixer"
        backLabel="Close Mixer"
        backIcon={ChevronDown}
        backVariant="onArtwork">
        {mix && (
          <IconButton
            label="Delete this mix"
            icon={Trash}
            variant="onArtwork"
            onPress={() => setOpenSheet('delete')}
          />
        )}
      </StackHeader>
      <ScrollView contentContainerStyle={styles.content}>
        <View
          style={styles.hero}
          onLayout={({nativeEvent}) =>
            setTitleBottom(nativeEvent.layout.height)
          }>
          <MixerTitle
            title={mix?.name ?? 'New mix'}
            layerCount={layers.length}
            onRename={mix && (() => setOpenSheet('name'))}
          />
        </View>
        {layers.length === 0 && (
          <Card>
            <EmptyState
              icon={Layers}
              title="Start with one sound"
              message="Then layer up to four more on top."
            />
          </Card>
        )}
        {layers.map(layer => (
          <LayerCard
            key={layer.soundId}
            {...layer}
            isRemovable={layers.length > 1}
          />
        ))}
        <PillButton
          title="Add layer"
          icon={Plus}
          variant={layers.length > 0 ? 'outline' : 'primary'}
          isDisabled={isFull}
          onPress={() => setOpenSheet('picker')}
        />
        {isFull && (
          <Typography variant="caption" color="textSecondary" isCentered>
            {MAX_LAYERS_NOTICE}
          </Typography>
        )}
      </ScrollView>
      {layers.length > 0 && (
        <View style={styles.footer}>
          {mix && !hasUnsavedChanges ? (
            <PillButton
              title="Done"
              label="Saved. Done"
              icon={Check}
              variant="secondary"
              onPress={() => navigation.goBack()}
            />
          ) : (
            <PillButton
              title="Save mix"
              onPress={() =>
                mix ? dispatch(saveMixChanges()) : setOpenSheet('name')
              }
            />
          )}
        </View>
      )}

      <Sheet
        isOpen={openSheet === 'picker'}
        title="Add layer"
        layout="list"
        onClose={closeSheet}>
        <LayerPicker layers={layers} onChoose={chooseLayer} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'name'}
        title="Name your mix"
        onClose={closeSheet}>
        <MixNameForm mix={mix} onDone={closeSheet} />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'delete'}
        title="Delete this mix?"
        onClose={closeSheet}>
        {mix && (
          <MixDeletionForm
            mix={mix}
            onDeleted={leaveDeletedMix}
            onCancel={closeSheet}
          />
        )}
      </Sheet>
      {mix && openSheet !== 'delete' && <UnsavedMixGuard />}
    </ScreenFrame>
  );
}
