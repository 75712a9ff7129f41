import type { Driver, NamedFile } from '../Driver';

export class BackupPage {
  constructor(private readonly driver: Driver) {}

  open(): Promise<void> {
    return this.driver.launch('/backup');
  }

  exportAll(): Promise<NamedFile> {
    return this.driver.shared(() => this.driver.tap('Export all as ZIP'));
  }

  pick(bytes: Uint8Array): Promise<void> {
    return this.driver.giving({ name: 'backup.zip', bytes }, () => this.driver.tap('Import ZIP'));
  }

  async import(bytes: Uint8Array, trenchCount: number): Promise<void> {
    await this.pick(bytes);
    await this.driver.tap('Import');
    await this.driver.sees(new RegExp(`^${trenchCount} trench(es)? imported`));
  }
}
