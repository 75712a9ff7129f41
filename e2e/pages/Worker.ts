import escapeRegExp from 'lodash/escapeRegExp';
import type { Language } from '@/i18n/language';
import {
  contentTexts,
  controlTexts,
  editorTexts,
  formTexts,
  readingTexts,
  tapeTexts,
  terms,
  trenchTexts,
} from '@/i18n/texts';
import { planeAt } from '@/trench/geometry';
import { seededJpeg } from '../../testing/seededJpeg';
import { oslo } from '../../testing/seededTrench';
import type { ChromiumDriver } from '../chromium/ChromiumDriver';
import { MapPage } from './MapPage';
import { TapePage } from './TapePage';

const starting = (label: string) => new RegExp(`^${label}`);

type LinearType = keyof typeof terms.en.linearType;
export type Layer = [suggestion: number, cm: string, holds?: 'hasTape' | 'holdsPipes'];

/** Someone doing a whole job through the screens, in either language. */
export class Worker {
  readonly words;
  readonly tape: TapePage;
  trenchId = '';
  private photos = 0;
  private readonly map: MapPage;

  constructor(
    readonly driver: ChromiumDriver,
    language: Language,
  ) {
    this.map = new MapPage(driver);
    this.tape = new TapePage(driver, language);
    this.words = {
      ...terms[language],
      ...controlTexts[language],
      contents: contentTexts[language],
      editor: editorTexts[language],
      form: formTexts[language],
      readings: readingTexts[language],
      tape: tapeTexts[language],
      trenches: trenchTexts[language],
    };
  }

  async choose(...labels: string[]) {
    for (const label of labels) await this.driver.tap(label, 'radio');
  }

  /** For a choice whose words stand under several questions. */
  async answer(question: string, label: string) {
    this.driver.taps++;
    const choices = this.driver.page.getByRole('radiogroup', { name: question });
    await choices.getByRole('radio', { name: label }).click();
  }

  async fill(fields: Record<string, string>) {
    for (const [label, text] of Object.entries(fields)) await this.driver.type(label, text);
  }

  tool(name: keyof typeof editorTexts.en.tool) {
    return this.driver.tap(this.words.editor.tool[name][1]);
  }

  async save(thenOn = /\/map$/) {
    await this.driver.tap(this.words.save);
    await this.driver.route(thenOn);
  }

  async begin(name: string, purpose: keyof typeof terms.en.purpose, details = {}) {
    const { field, trenches } = this.words;
    await this.driver.launch('/');
    await this.driver.tap(trenches.newTrench);
    await this.driver.type(field.name, name);
    await this.choose(this.words.purpose[purpose]);
    await this.fill(details);
    await this.driver.tap(trenches.create);
    this.trenchId = (await this.driver.route(/\/map$/)).split('/')[2];
    await this.driver.seesControl(this.words.editor.addHere);
  }

  async pointAt(name: string, eastM: number, northM: number, accuracyM?: number) {
    await this.map.walkTo({ ...planeAt(oslo).toPosition({ eastM, northM }), accuracyM });
    await this.driver.tap(this.words.editor.addHere);
    await this.driver.sees(this.words.editor.saved(name));
  }

  /** Walks what was there already. */
  async existingLine(name: string, ...corners: [eastM: number, northM: number][]) {
    const { editor, areaKind } = this.words;
    await this.tool('area');
    await this.driver.tap(areaKind.existing);
    await this.driver.tap(name);
    for (const [index, [eastM, northM]] of corners.entries()) {
      await this.map.walkTo(planeAt(oslo).toPosition({ eastM, northM }));
      await this.driver.tap(editor.cornerHere);
      await this.driver.sees(new RegExp(editor.corners(index + 1)));
    }
    await this.driver.tap(editor.finish);
    await this.driver.seesControl(editor.addHere);
  }

  async onLines(command: string) {
    await this.driver.tap(starting(this.words.editor.nextPoint));
    await this.driver.tap(command);
  }

  async byTape(method: keyof typeof tapeTexts.en.method) {
    await this.tool('tape');
    await this.driver.tap(starting(this.words.tape.method[method]));
  }

  async tapedPoint(name: string, distances: Record<string, string>, ...choices: string[]) {
    for (const [from, metres] of Object.entries(distances)) {
      await this.driver.type(this.words.tape.distanceFrom(from), metres);
    }
    await this.choose(...choices);
    await this.driver.tap(this.words.editor.addPoint);
    await this.driver.sees(this.words.editor.saved(name));
  }

  /** Along the main line, from P1 on. */
  async lengths(metres: string[], straightAt: string[]) {
    await this.tool('lengths');
    for (const [index, length] of metres.entries()) {
      await this.driver.type(this.words.readings.between(`P${index + 1}`, `P${index + 2}`), length);
    }
    for (const point of straightAt) {
      await this.driver.tap(this.words.readings.lengths.straightAt(point), 'checkbox');
    }
    await this.save();
  }

  async depth(cm: string, ...choices: string[]) {
    await this.tool('depth');
    await this.driver.type(this.words.field.depth, cm);
    await this.choose(...choices);
    await this.save();
  }

  /** By the pipes' names. */
  async depths(figures: Record<string, string>) {
    await this.tool('depth');
    await this.fill(figures);
    await this.save();
  }

  async depthAgain(cm: number, point: string) {
    const { form } = this.words;
    await this.driver.tap(form.depth.again(`${cm} cm`, point));
    await this.driver.sees(form.savedAt(`${cm} cm`, point));
  }

  async photo() {
    const picture = { name: 'photo.jpg', bytes: seededJpeg(++this.photos) };
    const saved = /^(Photo saved|Bilde\S* (er )?lagret)/;
    await this.driver.seesNo(saved);
    await this.driver.giving(picture, () => this.tool('photo'));
    await this.driver.sees(saved);
  }

  /** Leaves the form open, for whatever else the pipe has. */
  async beginPipe(type: LinearType, ...suggestions: string[]) {
    await this.tool('installation');
    await this.choose(this.words.form.installation.shape.linear, this.words.linearType[type]);
    for (const suggestion of suggestions) await this.driver.tap(suggestion);
  }

  async fall(typed: string, unit: string) {
    await this.driver.type(this.words.field.fall, typed);
    await this.choose(unit);
  }

  /** The pipes that the app offers, as they are. */
  async offeredPipes() {
    await this.tool('pipes');
    await this.choose(this.words.warningTape.yes);
    await this.save();
  }

  /** As many like pipes as there are markings. An empty one is not typed. */
  async likePipes(type: LinearType, suggestions: string[], markings: string[]) {
    await this.beginPipe(type, ...suggestions);
    await this.choose(this.words.warningTape.yes);
    for (const [index, marking] of markings.entries()) {
      if (marking) await this.driver.tap(marking);
      if (index === markings.length - 1) return this.save();
      await this.driver.tap(this.words.form.installation.saveAndAnother);
      // The first has no number until it has a like.
      const saved = marking || (index > 0 ? `(${index + 1})` : '');
      await this.driver.sees(
        new RegExp(`${escapeRegExp(this.words.form.installation.nextOne(saved))}$`),
      );
    }
  }

  /** `fields` are by their labels. */
  async part(kind: keyof typeof terms.en.pointKind, fields: Record<string, string> = {}) {
    await this.tool('installation');
    await this.choose(this.words.pointKind[kind]);
    await this.fill(fields);
    await this.save();
  }

  /** From the Backfill screen. A material that the form has offered by itself is left as it is. */
  async layers(...layers: Layer[]) {
    const { form, field, warningTape } = this.words;
    await this.driver.tap(form.layer.add);
    for (const [index, [suggestion, cm, holds]] of layers.entries()) {
      const material = form.layer.suggestions[suggestion];
      await this.driver.seesValue(field.thickness, '');
      if ((await this.driver.field(field.material).inputValue()) !== material) {
        await this.driver.tap(material);
      }
      await this.driver.type(field.thickness, cm);
      if (holds) await this.answer(form.layer[holds], warningTape.yes);
      if (index < layers.length - 1) await this.driver.tap(form.layer.saveAndNext);
    }
    await this.save(/\/backfill$/);
  }

  /** From the overview, and back to it. */
  async backfill(...layers: Layer[]) {
    await this.driver.tap(this.words.section.backfill);
    await this.layers(...layers);
    await this.driver.tap(this.words.back);
  }

  /** From the Backfill screen. */
  async stretch(name: string, toPoint: string, like?: string) {
    const { form, field } = this.words;
    await this.driver.tap(form.stretch.add);
    await this.driver.tap(name);
    await this.driver.tap(starting(`${field.toPoint}:`));
    await this.driver.tap(starting(toPoint));
    if (like) await this.choose(form.stretch.asIn(like));
    await this.save(/\/backfill$/);
  }

  /** From the overview. */
  async report() {
    await this.driver.tap(this.words.section.report);
    await this.driver.tap(/^(Generate|Lag) PDF$/);
    return this.driver.shared(() => this.driver.tap(/^(Share|Del) PDF$/));
  }
}
