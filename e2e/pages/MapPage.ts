import type { Driver, Fix } from '../Driver';

export class MapPage {
  private fixes = 0;

  constructor(private readonly driver: Driver) {}

  open(trenchId: string): Promise<void> {
    return this.driver.launch(`/trench/${trenchId}/map`);
  }

  /** Waits until the badge shows the new fix, which its accuracy tells from the last. */
  async walkTo(fix: Fix): Promise<void> {
    const { accuracyM = 4 + (this.fixes++ % 2) } = fix;
    await this.driver.moveTo({ ...fix, accuracyM });
    await this.driver.sees(new RegExp(`±\\s?${accuracyM}\\sm`));
  }

  async addPoint(name: string, at: Fix): Promise<void> {
    await this.walkTo(at);
    await this.driver.tap('Add point here');
    await this.driver.seesControl(`Open ${name}`);
  }
}
