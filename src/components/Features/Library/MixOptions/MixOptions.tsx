import {useNavigation} from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import routes from '../../../../constants/routes';
import {formatMixCaption} from '../../../../domain/library/captions';
import type {Mix} from '../../../../domain/mixes/mix';
import {useAppDispatch} from '../../../../redux/hooks';
import {editMix} from '../../../../redux/thunks/playback';
import PillButton from '../../../UI/PillButton';
import Typography from '../../../UI/Typography';
import MixDeletionForm from '../../Mixes/MixDeletionForm';
import MixNameForm from '../../Mixes/MixNameForm';

interface MixOptionsProps {
  mix: Mix;
  onDone(): void;
}

export default function MixOptions({mix, onDone}: MixOptionsProps) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [step, setStep] = useState<'options' | 'rename' | 'delete'>('options');

  function openMixer() {
    onDone();
    dispatch(editMix(mix.id));
    navigation.navigate(routes.MIXER);
  }

  if (step === 'rename') {
    return <MixNameForm mix={mix} onDone={onDone} />;
  }
  if (step === 'delete') {
    return <MixDeletionForm mix={mix} onDeleted={onDone} onCancel={onDone} />;
  }
  return (
    <>
      <Typography variant="caption" color="textSecondary" isCentered>
        {formatMixCaption(mix)}
      </Typography>
      <PillButton
        title="Edit mix"
        icon={SlidersHorizontal}
        onPress={openMixer}
      />
      <PillButton
        title="Rename"
        icon={Pencil}
        variant="secondary"
        onPress={() => setStep('rename')}
      />
      <PillButton
        title="Delete"
        icon={Trash}
        variant="destructive"
        onPress={() => setStep('delete')}
      />
    </>
  );
}
