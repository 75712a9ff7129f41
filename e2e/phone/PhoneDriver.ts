import fs from 'node:fs';
import type { Driver, Fix, MapPicture, Name, NamedFile, Role, Xy } from '../Driver';
import { AppProcess } from './AppProcess';
import { mapPicture } from './mapPicture';
import { viewSize } from './native/maps';
import { startApp, type RunningApp } from './startApp';
import { until } from './until';
import { World } from './World';

const layout = { x: 0, y: 0, ...viewSize };

function last<Found>(all: Found[], sought: Name): Found {
  if (all.length === 0) throw new Error(`Not found: ${sought}`);
  return all.at(-1)!;
}

export class PhoneDriver implements Driver {
  readonly world = new World();
  taps = 0;
  private process?: AppProcess;
  private app?: RunningApp;
  private readonly laidOut = new WeakSet<object>();
  private focused?: object;

  private get screen() {
    return this.app!.screen;
  }

  /** There is no layout engine, so each view that asks is told that it has room. */
  private look<Found>(look: () => Found): Promise<Found> {
    const withScreen = (error: Error) => {
      const texts = this.screen.queryAllByText(/./).map(({ children }) => children.join(''));
      error.message += `\n\nOn the screen: ${texts.join(' | ')}`;
      throw error;
    };
    return until(() => {
      for (const view of this.screen.container.queryAll((node) => node.props.onLayout)) {
        if (this.laidOut.has(view)) continue;
        this.laidOut.add(view);
        view.props.onLayout({ nativeEvent: { layout }, persist() {} });
      }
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

  private press(control) {
    this.taps++;
    control.props.onClick({ nativeEvent: {} });
  }

  async tap(name: Name, role?: Role) {
    this.press(await this.control(name, role));
  }

  async doubleTap(name: Name) {
    const control = await this.control(name);
    this.press(control);
    this.press(control);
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

  private nativeMap() {
    return last(this.screen.queryAllByTestId('native-map'), 'the map');
  }

  async seesOnMap(what: string, isShown: (map: MapPicture) => boolean) {
    await this.look(() =>
      expect([what, isShown(mapPicture(this.nativeMap()))]).toEqual([what, true]),
    );
  }

  async dragMap(by: Xy) {
    await (await this.look(() => this.nativeMap())).props.drag(by);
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
