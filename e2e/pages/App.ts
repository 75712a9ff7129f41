import { readArchive, writeArchive } from '../../testing/backupArchive';
import type { SeededTrench } from '../../testing/seededTrench';
import type { Driver } from '../Driver';
import { BackupPage } from './BackupPage';
import { MapPage } from './MapPage';
import { ReportPage } from './ReportPage';

/** The app's screens as a user thinks of them, over either driver. */
export class App {
  readonly backup: BackupPage;
  readonly map: MapPage;
  readonly report: ReportPage;

  constructor(readonly driver: Driver) {
    this.backup = new BackupPage(driver);
    this.map = new MapPage(driver);
    this.report = new ReportPage(driver);
  }

  /** Ends in the new trench's map editor, and gives its id. */
  async createTrench(name: string, purpose: string | RegExp = /^Water/): Promise<string> {
    await this.driver.launch('/');
    await this.driver.tap('New trench');
    await this.driver.type('Name', name);
    await this.driver.tap(purpose, 'radio');
    await this.driver.tap('Create');
    return (await this.driver.route(/^\/trench\/[^/]+\/map$/)).split('/')[2]!;
  }

  /** Imports the trenches, and gives the id of the first. */
  async seed(...trenches: SeededTrench[]): Promise<string> {
    await this.backup.open();
    await this.backup.import(await writeArchive(trenches), trenches.length);
    return trenches[0]!.records.trench.id;
  }

  /** What a restart finds stored, as a backup gives it. */
  async stored(): ReturnType<typeof readArchive> {
    await this.backup.open();
    return readArchive((await this.backup.exportAll()).bytes);
  }
}
