import type { Language } from '@/i18n/language';
import { controlTexts } from '@/i18n/texts/controls';
import { editorTexts } from '@/i18n/texts/editor';
import { formTexts } from '@/i18n/texts/forms';
import { tapeTexts } from '@/i18n/texts/tape';
import { terms } from '@/i18n/texts/terms';
import { trenchTexts } from '@/i18n/texts/trenches';
import { planeAt } from '@/trench/geometry';
import { seededJpeg } from '../../testing/seededJpeg';
import { oslo } from '../../testing/seededTrench';
import type { Driver } from '../Driver';
import { MapPage } from './MapPage';

const starting = (label: string) => new RegExp(`^${label}`);

/** Someone doing a whole job through the screens, in either language. */
export class Worker {
  readonly words;
  private photos = 0;
  private readonly map: MapPage;

  constructor(
    readonly driver: Driver,
    language: Language,
  ) {
    this.map = new MapPage(driver);
    this.words = {
      ...terms[language],
      ...controlTexts[language],
      editor: editorTexts[language],
      form: formTexts[language],
      tape: tapeTexts[language],
      trenches: trenchTexts[language],
    };
  }

  async choose(...labels: string[]) {
    for (const label of labels) await this.driver.tap(label, 'radio');
  }

  tool(name: keyof typeof editorTexts.en.tool) {
    return this.driver.tap(this.words.editor.tool[name][1]);
  }

  async save(thenOn = /\/map$/) {
    await this.driver.tap(this.words.save);
    await this.driver.route(thenOn);
  }

  async begin(name: string, purpose: keyof typeof terms.en.purpose) {
    const { field, trenches } = this.words;
    await this.driver.launch('/');
    await this.driver.tap(trenches.newTrench);
    await this.driver.type(field.name, name);
    await this.choose(this.words.purpose[purpose]);
    await this.driver.type(field.propertyNo, '12/345');
    await this.driver.tap(trenches.create);
    return (await this.driver.route(/\/map$/)).split('/')[2];
  }

  async pointAt(name: string, eastM: number, northM: number, accuracyM?: number) {
    await this.map.walkTo({ ...planeAt(oslo).toPosition({ eastM, northM }), accuracyM });
    await this.driver.tap(this.words.editor.addHere);
    await this.driver.sees(this.words.editor.saved(name));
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

  async house(wallM: string, depthM: string) {
    const { tape, editor } = this.words;
    await this.driver.seesControl(editor.addHere);
    await this.byTape('house');
    await this.driver.type(tape.wall, wallM);
    await this.driver.type(tape.houseDepth, depthM);
    await this.driver.tap(tape.addHouse);
  }

  async depth(cm: string, ...choices: string[]) {
    await this.tool('depth');
    await this.driver.type(this.words.field.depth, cm);
    await this.choose(...choices);
    await this.save();
  }

  async photo() {
    const picture = { name: 'photo.jpg', bytes: seededJpeg(++this.photos) };
    await this.driver.giving(picture, () => this.tool('photo'));
    await this.driver.sees(/^(Photo saved|Bilde\S* (er )?lagret)/);
  }

  /** Leaves the form open, for whatever else the pipe has. */
  async beginPipe(type: keyof typeof terms.en.linearType, ...suggestions: string[]) {
    await this.tool('installation');
    await this.choose(this.words.form.installation.shape.linear, this.words.linearType[type]);
    for (const suggestion of suggestions) await this.driver.tap(suggestion);
  }

  async fall(typed: string, unit: string) {
    await this.driver.type(this.words.field.fall, typed);
    await this.choose(unit);
  }

  async part(kind: keyof typeof terms.en.pointKind, note = '') {
    await this.tool('installation');
    await this.choose(this.words.pointKind[kind]);
    await this.driver.type(this.words.field.note, note);
    await this.save();
  }

  /** From the overview, and back to it. Each layer is a suggestion's number and a thickness. */
  async backfill(...layers: [suggestion: number, cm: string][]) {
    const { section, form, field, back } = this.words;
    await this.driver.tap(section.backfill);
    for (const [suggestion, cm] of layers) {
      await this.driver.tap(form.layer.add);
      await this.driver.tap(form.layer.suggestions[suggestion]);
      await this.driver.type(field.thickness, cm);
      await this.save(/\/backfill$/);
    }
    await this.driver.tap(back);
  }

  /** From the overview. */
  async report() {
    await this.driver.tap(this.words.section.report);
    await this.driver.tap(/^(Generate|Lag) PDF$/);
    return this.driver.shared(() => this.driver.tap(/^(Share|Del) PDF$/));
  }
}
