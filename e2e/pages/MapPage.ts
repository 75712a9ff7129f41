import type { Driver, Fix, NamedFile } from '../Driver';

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

  /** These two are for the point just added. */
  async addDepth(depthCm: string): Promise<void> {
    await this.driver.tap('Add depth');
    await this.driver.type('Depth', depthCm);
    await this.driver.tap('Save');
    await this.driver.route(/\/map$/);
  }

  async takePhoto(photo: NamedFile): Promise<void> {
    await this.driver.giving(photo, () => this.driver.tap('Take photo'));
    await this.driver.sees(/^Photo saved/);
  }

  seesStretch(from: string, to: string): Promise<void> {
    return this.driver.seesOnMap(`the trench from ${from} to ${to}`, (map) => {
      const [a, b] = [map.markers[from], map.markers[to]];
      return !!a && !!b && map.hasTrenchAt([(a[0] + b[0]) / 2, (a[1] + b[1]) / 2]);
    });
  }

  seesInMiddle(name: string): Promise<void> {
    return this.driver.seesOnMap(`${name} in the middle`, ({ markers, centre }) => {
      const [x = NaN, y = NaN] = markers[name] ?? [];
      return Math.hypot(x - centre[0], y - centre[1]) < 1;
    });
  }
}
