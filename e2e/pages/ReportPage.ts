import type { Driver, NamedFile } from '../Driver';

export class ReportPage {
  constructor(private readonly driver: Driver) {}

  open(trenchId: string): Promise<void> {
    return this.driver.launch(`/trench/${trenchId}/report`);
  }

  share(format: 'PDF' | 'CSV' | 'GeoJSON' | 'KML' | 'DXF' | 'everything'): Promise<NamedFile> {
    return this.driver.shared(() => this.driver.tap(`Share ${format}`));
  }

  async generate(): Promise<Uint8Array> {
    await this.driver.tap('Generate PDF');
    return (await this.share('PDF')).bytes;
  }
}
