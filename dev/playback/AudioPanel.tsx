import {useCallback, useSyncExternalStore} from 'react';
import {PanelSection} from '../panel/PanelSection';
import type {BrowserAudioOutput} from './BrowserAudioOutput';

export function AudioPanel({output}: {output: BrowserAudioOutput}) {
  const subscribe = useCallback(
    (listener: () => void) => {
      output.addEventListener('change', listener);
      return () => output.removeEventListener('change', listener);
    },
    [output],
  );
  const controls = useSyncExternalStore(subscribe, () => output.mediaControls);

  return (
    <PanelSection title="Audio">
      <button onClick={() => output.emit({type: 'interruptionBegan'})}>
        Incoming call
      </button>
      <button
        onClick={() =>
          output.emit({type: 'interruptionEnded', mayResume: true})
        }>
        End call
      </button>
      <button onClick={() => output.emit({type: 'headphonesDisconnected'})}>
        Unplug headphones
      </button>
      <p>
        {`Lock-screen controls: ${controls?.title ?? 'hidden'} `}
        {controls && (
          <button
            onClick={() =>
              output.emit({
                type: 'remoteCommand',
                command: controls.isPlaying ? 'pause' : 'play',
              })
            }>
            {controls.isPlaying ? 'Remote pause' : 'Remote play'}
          </button>
        )}
      </p>
    </PanelSection>
  );
}
