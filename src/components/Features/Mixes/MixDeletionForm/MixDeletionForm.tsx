import type {Mix} from '../../../../domain/mixes/mix';
import {useAppDispatch} from '../../../../redux/hooks';
import {mixDeleted} from '../../../../redux/slice/mixesSlice';
import PillButton from '../../../UI/PillButton';
import Typography from '../../../UI/Typography';

interface MixDeletionFormProps {
  mix: Mix;
  onDeleted(): void;
  onCancel(): void;
}

export default function MixDeletionForm({
  mix,
  onDeleted,
  onCancel,
}: MixDeletionFormProps) {
  const dispatch = useAppDispatch();

  function deleteMix() {
    dispatch(mixDeleted(mix.id));
    onDeleted();
  }

  return (
    <>
      <Typography variant="paragraph" color="textSecondary" isCentered>
        {`“${mix.name}” will be deleted for good. Its sounds stay in your Library.`}
      </Typography>
      <PillButton
        title="Delete mix"
        variant="destructive"
        onPress={deleteMix}
      />
      <PillButton title="Keep mix" variant="outline" onPress={onCancel} />
    </>
  );
}
