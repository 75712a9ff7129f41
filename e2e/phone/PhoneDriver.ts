import fs from 'node:fs';
import { setTimeout as wait } from 'node:timers/promises';
import type { Driver, Fix, MapPicture, Name, NamedFile, Role, Xy } from '../Driver';
import { AppProcess } from './AppProcess';
import type { Display } from './layout/Display';
import type { View } from './layout/Layout';
import { isOn, NativeMap } from './native/NativeMap';
import { startApp, type RunningApp } from './startApp';
import { until } from './until';
import { World } from './World';

const BETWEEN_TAPS_MS = 1000;
const DOUBLE_TAP_MS = 150;

function last<Found>(all: Found[], sought: Name): Found {
  if (all.length === 0) throw new Error(`Not found: ${sought}`);
  return all.at(-1)!;
}

export class PhoneDriver implements Driver {
  readonly world = new World();
  taps = 0;
  process?: AppProcess;
  app?: RunningApp;
  private focused?: object;

  private get screen() {
    return this.app!.screen;
  }

  /** Lays the views out, and tries `look`, until it stops throwing. */
  look<Found>(look: () => Found): Promise<Found> {
    const withScreen = (error: Error) => {
      const texts = this.screen.queryAllByText(/./).map(({ children }) => children.join(''));
      error.message += `\n\nOn the screen: ${texts.join(' | ')}`;
      throw error;
    };
    return until(() => {
      this.app!.layOut();
      return look();
    }).catch(withScreen);
  }

  private control(name: Name, role: Role = 'button', disabled = false) {
    return this.look(() => {
      const control = last(this.screen.queryAllByRole(role, { name }), name);
      const state = { name, disabled: !!control.props.accessibilityState?.disabled };
      expect(state).toEqual({ name, disabled });
      return control;
    });
  }

  private field(label: Name) {
    const labelled = this.screen.queryAllByLabelText(label);
    return last(
      labelled.filter(({ type }) => type === 'TextInput'),
      label,
    );
  }

  private async kill() {
    await until(() => expect(this.process?.callsWaiting ?? 0).toBe(0));
    this.process?.kill();
    await this.app?.screen.unmount();
    this.process = this.app = undefined;
  }

  async launch(route = '/') {
    await this.kill();
    this.process = new AppProcess(this.world);
    this.app = await startApp(this.process, route);
  }

  async remount() {
    this.world.emit('activityDestroyed');
    await this.app!.remount();
  }

  /** Until the app has nothing more to draw or to wait for. */
  async settle() {
    let calmTurns = 0;
    await until(() => {
      calmTurns = this.app!.layOut() || this.process!.callsWaiting > 0 ? 0 : calmTurns + 1;
      expect(calmTurns).toBeGreaterThan(1);
    });
  }

  async hold(display: Display) {
    this.world.display = display;
    this.world.emit('display');
    await this.settle();
  }

  async wipe() {
    await this.kill();
    this.world.install();
  }

  async finish() {
    await this.kill();
    fs.rmSync(this.world.root, { recursive: true });
  }

  async back() {
    this.app!.back();
  }

  route(pattern: RegExp) {
    return this.look(() => {
      expect(this.app!.pathname()).toMatch(pattern);
      return this.app!.pathname();
    });
  }

  private middleOf(view: View): Xy {
    const { x, y, width, height } = this.process!.layout.placeOf(view);
    return [x + width / 2, y + height / 2];
  }

  private press(control: View, [pageX, pageY]: Xy, timestamp = ++this.taps * BETWEEN_TAPS_MS) {
    control.props.onClick({ nativeEvent: { timestamp, pageX, pageY } });
    return timestamp;
  }

  async tap(name: Name, role?: Role) {
    const control = await this.control(name, role);
    this.press(control, this.middleOf(control));
  }

  /** The second tap is tried at once, and again on whatever has come under the finger. */
  async doubleTap(name: Name) {
    const control = await this.control(name);
    const spot = this.middleOf(control);
    const atMs = this.press(control, spot);
    this.press(control, spot, atMs);
    this.taps++;
    await wait(DOUBLE_TAP_MS);
    const beneath = await this.look(() =>
      this.screen
        .queryAllByRole('button')
        .findLast((button) => isOn(spot, this.process!.layout.placeOf(button))),
    );
    if (beneath) this.press(beneath, spot, atMs + DOUBLE_TAP_MS);
  }

  async type(label: Name, text: string) {
    const field = await this.look(() => this.field(label));
    if (field !== this.focused && !field.props.autoFocus) this.taps++;
    this.focused = field;
    field.props.onChangeText(text);
    await this.seesValue(label, text);
  }

  async sees(text: Name) {
    await this.look(() => last(this.screen.queryAllByText(text), text));
  }

  async seesNo(text: Name) {
    await this.look(() => expect(this.screen.queryAllByText(text).length).toBe(0));
  }

  async seesControl(name: Name, state: { role?: Role; disabled?: boolean } = {}) {
    await this.control(name, state.role, state.disabled);
  }

  async seesValue(label: Name, value: string) {
    await this.look(() => expect(this.field(label).props.value).toBe(value));
  }

  modalCount() {
    return this.screen.container.queryAll(({ type }) => type === 'Modal').length;
  }

  private nativeMap(): NativeMap {
    const views = this.screen.container.queryAll((view) => NativeMap.of.has(view));
    return NativeMap.of.get(last(views, 'the map'))!;
  }

  /** The map in front, once it has started. */
  map() {
    return this.look(() => {
      expect(this.nativeMap().isReady).toBe(true);
      return this.nativeMap();
    });
  }

  async seesOnMap(what: string, isShown: (map: MapPicture) => boolean) {
    await this.look(() =>
      expect([what, isShown(this.nativeMap().picture())]).toEqual([what, true]),
    );
  }

  async dragMap(by: Xy) {
    const map = await this.map();
    await this.settle();
    await map.pan(by);
  }

  async endSubscription() {
    this.world.store.shop.purchases.length = 0;
  }

  async moveTo(fix: Fix) {
    this.world.fix = fix;
    this.world.emit('moved');
  }

  async denyLocation() {
    this.world.permissions.location = 'denied';
  }

  async airplaneMode() {
    await this.launch();
    await this.seesControl('New trench');
    this.world.online = false;
    this.world.emit('network');
  }

  async giving(file: NamedFile, action: () => Promise<void>) {
    this.world.toGive = file;
    await action();
    await this.look(() => expect(this.world.toGive?.name).toBeUndefined());
  }

  async shared(action: () => Promise<void>) {
    await action();
    await this.look(() => expect(this.world.shared.length).toBe(1));
    return this.world.shared.pop()!;
  }
}
