import {useState} from 'react';
import {getLabelError, MAX_LABEL_LENGTH} from '../../../../domain/alarms/alarm';
import {normalizeUserText} from '../../../../domain/text/userText';
import PillButton from '../../../UI/PillButton';
import TextField from '../../../UI/TextField';

interface AlarmLabelFormProps {
  label: string;
  /** Called with each valid label, so that closing the sheet keeps the text. */
  onChange(label: string): void;
  onDone(): void;
}

export default function AlarmLabelForm({
  label,
  onChange,
  onDone,
}: AlarmLabelFormProps) {
  const [text, setText] = useState(label);
  const error = getLabelError(normalizeUserText(text));

  function changeText(newText: string) {
    setText(newText);
    const newLabel = normalizeUserText(newText);
    if (getLabelError(newLabel) === null) {
      onChange(newLabel);
    }
  }

  return (
    <>
      <TextField
        autoFocus
        label={`Label, up to ${MAX_LABEL_LENGTH} characters`}
        placeholder="Morning run"
        value={text}
        error={error}
        submitBehavior="submit"
        onChangeText={changeText}
        onSubmitEditing={error === null ? onDone : undefined}
      />
      <PillButton title="Done" isDisabled={error !== null} onPress={onDone} />
    </>
  );
}
