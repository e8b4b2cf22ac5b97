import {useState} from 'react';
import {getMixNameError, type Mix} from '../../../../domain/mixes/mix';
import {normalizeUserText} from '../../../../domain/text/userText';
import {useAppDispatch} from '../../../../redux/hooks';
import {mixEdited} from '../../../../redux/slice/mixesSlice';
import {saveDraftAsMix} from '../../../../redux/thunks/mixes';
import PillButton from '../../../UI/PillButton';
import TextField from '../../../UI/TextField';

interface MixNameFormProps {
  /** The mix to rename. Without one, the draft is saved as a new mix. */
  mix?: Mix;
  onDone(): void;
}

export default function MixNameForm({mix, onDone}: MixNameFormProps) {
  const dispatch = useAppDispatch();
  const [name, setName] = useState(mix?.name ?? '');
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const error = getMixNameError(normalizeUserText(name));

  function submitName() {
    setWasSubmitted(true);
    if (error) {
      return;
    }
    if (mix) {
      dispatch(mixEdited({id: mix.id, name}));
    } else {
      dispatch(saveDraftAsMix(name));
    }
    onDone();
  }

  return (
    <>
      <TextField
        label="Mix name"
        value={name}
        error={wasSubmitted || name.trim() !== '' ? error : null}
        autoFocus
        submitBehavior="submit"
        onChangeText={setName}
        onSubmitEditing={submitName}
      />
      <PillButton title="Save" onPress={submitName} />
    </>
  );
}
