import type {ReactNode} from 'react';
import {createRoot} from 'react-dom/client';
import type {AppPickerRequest} from '../../src/native/blockerFormats';
import {SAMPLE_APPS} from './sampleApps';
import './systemScreens.css';

/** Covers the phone with a screen of the simulated system until it calls `close`. */
export function showSystemScreen<Result>(
  render: (close: (result: Result) => void) => ReactNode,
): Promise<Result> {
  const container = document.body.appendChild(document.createElement('div'));
  container.className = 'system-screen';
  const root = createRoot(container);
  return new Promise(resolve =>
    root.render(
      render(result => {
        root.unmount();
        container.remove();
        resolve(result);
      }),
    ),
  );
}

export function askForPermission(title: string): Promise<boolean> {
  return showSystemScreen(close => (
    <>
      <main>
        <h1>{title}</h1>
        <p>On a phone, the system asks this.</p>
      </main>
      <button onClick={() => close(true)}>Continue</button>
      <button onClick={() => close(false)}>Don’t allow</button>
    </>
  ));
}

/** Resolves to the package names, or to null on Cancel. */
export function askForApps(
  request: AppPickerRequest,
): Promise<string[] | null> {
  const packageNames = new Set<string>(
    JSON.parse(request.selectionToken || '[]'),
  );
  return showSystemScreen(close => (
    <>
      <main>
        <h1>{request.title}</h1>
        {SAMPLE_APPS.map(({packageName, label, iconUri}) => (
          <label key={packageName}>
            <input
              type="checkbox"
              defaultChecked={packageNames.has(packageName)}
              onChange={({target}) =>
                packageNames[target.checked ? 'add' : 'delete'](packageName)
              }
            />
            <img src={iconUri} alt="" width={28} />
            {label}
          </label>
        ))}
        <p>{request.footer}</p>
      </main>
      <button onClick={() => close([...packageNames])}>
        {request.doneLabel}
      </button>
      <button onClick={() => close(null)}>{request.cancelLabel}</button>
    </>
  ));
}
