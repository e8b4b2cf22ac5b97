import {useSyncExternalStore} from 'react';

/** State of the simulated phone. It survives a reload, as the real state survives a relaunch. */
export class PreviewSetting<Value> {
  private value: Value;
  private readonly listeners = new Set<() => void>();

  constructor(
    private readonly name: string,
    defaultValue: Value,
  ) {
    const json = localStorage.getItem(`preview.${name}`);
    this.value = json === null ? defaultValue : JSON.parse(json);
  }

  getValue = (): Value => this.value;

  setValue = (value: Value): void => {
    this.value = value;
    localStorage.setItem(`preview.${this.name}`, JSON.stringify(value));
    this.listeners.forEach(listener => listener());
  };

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export function usePreviewSetting<Value>(
  setting: PreviewSetting<Value>,
): Value {
  return useSyncExternalStore(setting.subscribe, setting.getValue);
}
