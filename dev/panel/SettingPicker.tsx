import {usePreviewSetting, type PreviewSetting} from '../system/PreviewSetting';

interface SettingPickerProps<Value> {
  label: string;
  setting: PreviewSetting<Value>;
  /** Values by button title. */
  options: Record<string, NoInfer<Value>>;
  onChange?(): void;
}

export function SettingPicker<Value>({
  label,
  setting,
  options,
  onChange,
}: SettingPickerProps<Value>) {
  const currentValue = usePreviewSetting(setting);

  function selectValue(value: Value) {
    setting.setValue(value);
    onChange?.();
  }

  return (
    <div role="group" aria-label={label}>
      {`${label} `}
      {Object.entries(options).map(([title, value]) => (
        <button
          key={title}
          aria-pressed={value === currentValue}
          onClick={() => selectValue(value)}>
          {title}
        </button>
      ))}
    </div>
  );
}
