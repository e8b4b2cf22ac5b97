import {PreviewSetting} from './PreviewSetting';

/** How far the simulated phone's clock is ahead of the computer's. */
export const clockOffsetMs = new PreviewSetting('clockOffsetMs', 0);

export function installPreviewClock(): void {
  const SystemDate = Date;
  const getNowMs = () => SystemDate.now() + clockOffsetMs.getValue();
  globalThis.Date = new Proxy(SystemDate, {
    construct: (target, parameters) =>
      Reflect.construct(
        target,
        parameters.length > 0 ? parameters : [getNowMs()],
      ),
    get: (target, key) => (key === 'now' ? getNowMs : Reflect.get(target, key)),
  });
}
