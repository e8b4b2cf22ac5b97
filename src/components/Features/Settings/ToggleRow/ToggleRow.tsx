import FormRow from '../../../UI/FormRow';
import Toggle from '../../../UI/Toggle';

interface ToggleRowProps {
  title: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
}

export default function ToggleRow({title, isOn, onChange}: ToggleRowProps) {
  return (
    <FormRow title={title}>
      <Toggle label={title} isOn={isOn} onChange={onChange} />
    </FormRow>
  );
}
