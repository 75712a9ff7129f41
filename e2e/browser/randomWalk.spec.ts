import { distanceM } from '@/trench/geometry';
import { seededJpeg } from '../../testing/seededJpeg';
import { seededRandom } from '../../testing/seededRandom';
import { berlin, seededTrench } from '../../testing/seededTrench';
import { expect, test } from '../chromium/fixtures';

// WALK_SEED=7 takes another walk.
const SEED = Number(process.env.WALK_SEED ?? 1);

test('on a random walk, every record lands on the point that its button named', async ({
  app,
  driver,
  page,
}) => {
  test.slow();
  const random = seededRandom(SEED);
  const below = (count: number) => Math.floor(random() * count);
  const seeded = [
    seededTrench(1, { points: 4, bare: true, trench: { name: 'North site' } }),
    seededTrench(2, { points: 4, bare: true, trench: { name: 'South site' }, origin: berlin }),
  ];
  const sites = seeded.map(({ records: { trench, points } }) => ({
    ...trench,
    start: points[0],
    /** In order along the line. */
    names: points.map(({ name }) => name),
  }));
  const expected = { depths: [], parts: [], photos: [] };
  let site = sites[0];
  let serial = 100;
  const newest = () => `P${site.names.length}`;

  async function atMap() {
    await driver.route(/\/map$/);
    await driver.seesControl(`Open ${newest()}`);
  }

  /** Leaves a point's buttons in sight: the newest one's, or any other's in its sheet. */
  async function reach(sheet = random() < 0.7): Promise<string> {
    if (!sheet) return newest();
    await driver.tap(`Open ${newest()}`);
    const to = below(site.names.length);
    const steps = to - site.names.indexOf(newest());
    for (let i = 0; i < Math.abs(steps); i++) {
      await driver.tap(steps < 0 ? 'Previous point' : 'Next point');
    }
    await driver.sees(`${site.names[to]} · Main line`);
    return site.names[to];
  }

  async function closeSheet() {
    await driver.route(/\/map$/);
    await driver.seesControl('Add depth');
    if (await driver.text(/ · Main line$/).count()) await driver.tap('Close');
  }

  /** Steps an open form to a neighbour of the point that it opened on. */
  async function stepForm(name: string): Promise<string> {
    const index = site.names.indexOf(name);
    await driver.tap(index > 0 ? 'Previous point' : 'Next point');
    return site.names[index > 0 ? index - 1 : 1];
  }

  const forms = {
    async depths(value: string) {
      await driver.tap('Add depth');
      await driver.route(/\/depth$/);
      await driver.type('Depth', value);
    },
    async parts(value: string) {
      await driver.tap('Add installation');
      await driver.tap('Joint', 'radio');
      await driver.type('Note', value);
    },
  };

  const leaves = {
    async restart() {
      await app.map.open(site.id);
    },
    async otherTrench() {
      site = sites.find((other) => other !== site);
      await driver.moveTo(site.start);
      await driver.tap('Back');
      await driver.route(/^\/trench\/[^/]+$/);
      await driver.tap('Back');
      await driver.tap(new RegExp(`^${site.name}`));
      await driver.tap('Map');
    },
  };
  const leave = () => (random() < 0.5 ? leaves.restart() : leaves.otherTrench());

  const save = (table: keyof typeof forms) => async () => {
    const [name, value] = [await reach(), String(++serial)];
    await forms[table](value);
    await driver.tap('Save');
    expected[table].push(`${site.name} ${name} ${value}`);
    await closeSheet();
  };

  /** What a stepped form was left with must not draw the same button's next record after it. */
  const abandon = (table: keyof typeof forms) => async () => {
    const name = await reach();
    await forms[table]('1');
    await stepForm(name);
    await (random() < 0.5 ? driver.tap('Back') : driver.back());
    await driver.route(/\/map$/);
    const value = String(++serial);
    await forms[table](value);
    await driver.tap('Save');
    expected[table].push(`${site.name} ${name} ${value}`);
    await closeSheet();
  };

  async function addPoint(index: number) {
    await app.map.walkTo(site.start);
    await driver.tap('Add point here');
    site.names.splice(index, 0, `P${site.names.length + 1}`);
    await atMap();
  }

  const steps = [
    save('depths'),
    save('parts'),
    abandon('depths'),
    abandon('parts'),
    async function photo() {
      const name = await reach();
      await app.map.takePhoto({ name: 'pipe.jpg', bytes: seededJpeg(++serial) });
      expected.photos.push(`${site.name} ${name}`);
      await driver.seesNo(/^Photo saved/);
      await closeSheet();
    },
    async function insertThenGoOn() {
      const name = await reach(true);
      await driver.tap('Insert point after');
      await addPoint(site.names.indexOf(name) + 1);
      await addPoint(site.names.length);
    },
    async function leaveAnInsert() {
      await reach(true);
      await driver.tap('Insert point after');
      await leave();
      await addPoint(site.names.length);
    },
    async function leaveAMove() {
      await reach(true);
      await driver.tap('Move to crosshair');
      await leaves.otherTrench();
      await atMap();
      await leaves.otherTrench();
    },
    async function leaveAForm() {
      await forms.depths(await reach().then(() => '2'));
      await leaves.restart();
    },
    leave,
  ];

  await app.map.open(await app.seed(...seeded));
  // Each step comes twice, in an order that the seed decides.
  for (const left = [...steps, ...steps]; left.length > 0;) {
    await atMap();
    await left.splice(below(left.length), 1)[0]();
  }
  await atMap();
  await expect(page.getByRole('dialog')).toHaveCount(0);

  const stored = await app.stored();
  const where = ({ trenchId, pointId }) =>
    `${sites.find(({ id }) => id === trenchId).name} ${stored.points.find(({ id }) => id === pointId).name}`;
  expect(stored.depths.map((d) => `${where(d)} ${d.depthCm}`).sort()).toEqual(
    expected.depths.sort(),
  );
  expect(stored.pointInstallations.map((p) => `${where(p)} ${p.note}`).sort()).toEqual(
    expected.parts.sort(),
  );
  expect(stored.photos.map(where).sort()).toEqual(expected.photos.sort());
  for (const { id, names, start } of sites) {
    const points = stored.points.filter(({ trenchId }) => trenchId === id);
    expect(points.sort((a, b) => a.seq - b.seq).map(({ name }) => name)).toEqual(names);
    expect(Math.max(...points.map((point) => distanceM(point, start)))).toBeLessThan(20);
  }
});
