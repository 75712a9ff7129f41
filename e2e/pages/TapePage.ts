import type { Language } from '@/i18n/language';
import { controlTexts, editorTexts, tapeTexts } from '@/i18n/texts';
import { cornerLetter } from '@/trench/names';
import type { Driver } from '../Driver';

/** Measuring on the map, in either language. */
export class TapePage {
  private readonly t;
  private readonly editor;
  private readonly controls;

  constructor(
    private readonly driver: Driver,
    language: Language = 'en',
  ) {
    this.t = tapeTexts[language];
    this.editor = editorTexts[language];
    this.controls = controlTexts[language];
  }

  /** From an empty map. Each wall after the second begins with its turn. */
  async house(first: string, second: string, ...more: ['left' | 'right', string][]): Promise<void> {
    const { driver, t } = this;
    const wall = (i: number): string => t.wall(cornerLetter(i), cornerLetter(i + 1));
    await driver.tap(this.editor.startFromHouse);
    await driver.type(wall(0), first);
    await driver.type(wall(1), second);
    for (const [i, [turn, length]] of more.entries()) {
      await driver.tap(t.nextWall[turn]);
      await driver.type(wall(i + 2), length);
    }
    await driver.tap(t.addHouse);
    await driver.sees(this.editor.saved(t.method.house));
  }

  /** The rest are for the point whose sheet is open, and leave it open. */
  async distances(from: Record<string, string>): Promise<void> {
    await this.driver.tap(this.editor.tool.measure[1]);
    for (const [mark, metres] of Object.entries(from)) {
      await this.driver.type(this.t.distanceFrom(mark), metres);
    }
    await this.save();
  }

  async onWall(corner: string, along: string): Promise<void> {
    await this.driver.tap(this.editor.tool.measure[1]);
    await this.driver.tap(this.t.byWall);
    await this.driver.type(this.t.alongFrom(corner), along);
    await this.save();
  }

  private async save(): Promise<void> {
    await this.driver.tap(this.controls.save);
    await this.driver.seesControl(this.editor.tool.measure[1]);
  }
}
