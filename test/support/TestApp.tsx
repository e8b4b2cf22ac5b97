import {fireEvent, render, screen} from '@testing-library/react-native';
import App from '../../App';
import {fakePlatformComponents} from '../fakes/fakePlatformComponents';
import type {FakeDevice} from './FakeDevice';
import {TestPhone} from './TestPhone';

export const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, right: 0, bottom: 34, left: 0},
};
const TRANSITION_MS = 1000;
// Tall enough for a virtualized list to mount every row of the catalog.
const LIST_VIEWPORT = {width: 390, height: 10_000};

/** A `TestPhone` that also renders the real `App`. Query it through `screen`. */
export class TestApp extends TestPhone {
  private unmount: (() => void) | null = null;

  async launch({
    isInForeground = true,
    initialUrl,
  }: {isInForeground?: boolean; initialUrl?: string} = {}): Promise<void> {
    await super.launch({isInForeground});
    ({unmount: this.unmount} = render(
      <App
        store={this.store}
        platformComponents={fakePlatformComponents}
        initialMetrics={SAFE_AREA_METRICS}
        initialUrl={initialUrl}
      />,
    ));
    await this.settle();
  }

  kill(): void {
    this.unmount?.();
    this.unmount = null;
    super.kill();
  }

  /** Presses the topmost control with this name. Controls in a sheet come last. */
  press(name: string | RegExp, role = 'button'): Promise<void> {
    const control = screen.getAllByRole(role, {name}).at(-1)!;
    return this.perform(() => fireEvent.press(control));
  }

  longPress(name: string | RegExp): Promise<void> {
    const control = screen.getAllByRole('button', {name})[0]!;
    return this.perform(() => fireEvent(control, 'longPress'));
  }

  openTab(name: string): Promise<void> {
    return this.press(name, 'tab');
  }

  typeText(label: string | RegExp, text: string): Promise<void> {
    const field = screen.getByLabelText(label);
    return this.perform(() => fireEvent.changeText(field, text));
  }

  /** Moves the finger through `values` and lifts it at the last. */
  async dragSlider(label: string, ...values: number[]): Promise<void> {
    const getTrack = () =>
      screen.getByTestId(`${label} track`, {includeHiddenElements: true});
    for (const value of values) {
      await this.perform(() => fireEvent(getTrack(), 'valueChange', value));
    }
    await this.perform(() =>
      fireEvent(getTrack(), 'slidingComplete', values.at(-1)),
    );
  }

  /** Lets a screen finish closing. Takes one second of fake time. */
  finishTransition(): Promise<void> {
    return this.advanceTime(TRANSITION_MS);
  }

  /** Mounts the rows beyond the first screen of each visible list. Takes up to three seconds of fake time. */
  async revealListRows(): Promise<void> {
    const lists = screen.root.findAll(
      node =>
        String(node.type) === 'RCTScrollView' && 'getItemCount' in node.props,
    );
    await this.perform(() =>
      lists.forEach(list => {
        list.props.onLayout({
          nativeEvent: {layout: {x: 0, y: 0, ...LIST_VIEWPORT}},
        });
        list.props.onContentSizeChange(
          LIST_VIEWPORT.width,
          LIST_VIEWPORT.height,
        );
      }),
    );
    for (let batch = 0; batch < 20; batch++) {
      await this.advanceTime(100);
    }
  }

  /** Opens the Library with all its rows mounted. */
  async openLibrary(): Promise<void> {
    await this.openTab('Library');
    await this.revealListRows();
  }
}

export async function launchApp(device?: FakeDevice): Promise<TestApp> {
  const app = new TestApp(device);
  await app.launch();
  return app;
}
