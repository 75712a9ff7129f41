import fs from 'node:fs';
import { readPdf } from '../../testing/readPdf';
import { expect, test } from '../chromium/fixtures';
import { Worker } from '../pages/Worker';

async function waterAndSewer(worker: Worker) {
  const { driver, words } = worker;
  const { editor, form, linearType, field } = words;
  await worker.begin('Tomt 4', 'water_sewer');
  await worker.pointAt('P1', 0, 0);
  await worker.part('wall_entry');
  await worker.beginPipe('water', '32', 'PE');
  await worker.choose(words.warningTape.yes);
  await worker.save();
  for (const type of ['sewer', 'stormwater'] as const) {
    await worker.beginPipe(type, '110', 'PVC');
    await worker.fall('17', '‰');
    await worker.save();
  }
  await worker.pointAt('P2', 3, -7);
  await worker.depth('160', `${linearType.water} 32 mm PE`);
  await worker.depth('175', `${linearType.sewer} 110 mm PVC`);
  await worker.depth('190', `${linearType.stormwater} 110 mm PVC`);
  await worker.photo();
  await worker.pointAt('P3', 6, -12);
  await worker.part('unidentified_service', 'Grey cable');
  await driver.tap(words.back);
  await worker.backfill([0, '15'], [1, '30']);

  // The next day.
  await driver.launch('/');
  await driver.tap(/^Tomt 4/);
  await driver.tap(words.section.map);
  await worker.pointAt('P4', 10, -17);
  await worker.part('stop_valve');
  await worker.depth('165', `${linearType.water} 32 mm PE`);
  await worker.photo();
  await driver.tap(editor.open('P4'));
  await driver.tap(editor.addTie);
  await driver.type(form.tie.from(1), 'SW house corner');
  await driver.type(form.tie.distance(1), '21,4');
  await driver.type(form.tie.from(2), 'SE house corner');
  await driver.type(form.tie.distance(2), ' 17.85 ');
  await worker.save();
  await driver.tap(words.close);
  await worker.pointAt('P5', 13, -21);
  await worker.part('connection');
  await driver.tap(words.back);
  await worker.backfill([6, '120']);
  await driver.sees(/^8 (of|av) 8$/);
  await driver.tap(words.trenches.closeTrench);

  // All that the homeowner needs in order to find the stop valve.
  return [
    words.pointKind.stop_valve,
    'SW house corner',
    /21[.,]4/,
    'SE house corner',
    /17[.,]85/,
    '165',
    '17 ‰',
    'Grey cable',
    words.about('25'),
    field.propertyNo,
  ];
}

async function drainage(worker: Worker) {
  const { driver, words } = worker;
  await worker.begin('Drenering', 'drainage');
  await driver.moveTo({ lat: 59.9076, lon: 10.7532, accuracyM: 8 });
  await worker.house('10', '12');
  await worker.byTape('distances');
  await worker.tapedPoint('P1', { A: '1,414', B: '11,045' });
  await worker.tapedPoint('P2', { A: '11,045', B: '1,414' });
  await driver.tap(words.cancel);
  await worker.part('chamber');
  await worker.depth('110', words.measuredFrom.foundation_top);
  await worker.byTape('turn');
  await worker.tapedPoint('P3', { P2: '14' }, words.tape.turn.right);
  await worker.tapedPoint('P4', { P3: '12' }, words.tape.turn.right);
  await driver.tap(words.cancel);
  await worker.part('chamber');
  await worker.depth('123');
  await worker.photo();
  await worker.beginPipe('drain', '110', 'PE');
  await worker.fall('200', '1:n');
  await worker.save();
  await worker.onLines(words.editor.closeRing);
  await driver.tap(words.back);
  await worker.backfill([4, '0'], [5, '40']);
  await driver.sees(/^7 (of|av) 7$/);
  return [
    '1:200',
    words.measuredFrom.foundation_top,
    words.form.layer.suggestions[4],
    words.about('52'),
  ];
}

async function fibreAndPower(worker: Worker) {
  const { driver, words } = worker;
  const { editor } = words;
  await worker.begin('Fiber og strøm', 'cable');
  await worker.pointAt('P1', 30, 0);
  await worker.pointAt('P2', 80, 20);
  await worker.beginPipe('duct', '40', 'PE');
  await worker.choose(words.warningTape.yes);
  await worker.save();
  await worker.beginPipe('cable', 'Aluminium');
  await worker.save();

  // The bend between the two was missed.
  await driver.tap(editor.open('P2'));
  await driver.tap(words.previousPoint);
  await driver.tap(editor.insertAfter);
  await worker.pointAt('P3', 60, 0);
  await worker.part('bend');

  // And the trench goes on from where the recording began.
  await worker.onLines(editor.prepend);
  await worker.pointAt('P4', 0, 0);
  await worker.depth('50');
  await worker.photo();

  await worker.tool('branch');
  await driver.tap(editor.branchFrom('P4'));
  await worker.pointAt('P5', 0, 16);
  await worker.beginPipe('duct', '40');
  await worker.save();
  await worker.tool('branch');
  await driver.tap(words.previousPoint);
  await driver.tap(editor.branchFrom('P2'));
  await worker.pointAt('P6', 96, 20);
  await driver.tap(words.back);
  await worker.backfill([0, '10']);
  await driver.sees(/^6 (of|av) 6$/);
  return [words.about('120'), `${words.lineKind.branch} 2`, /P4\s?–\s?P2/, words.pointKind.bend];
}

const phone = { width: 360, height: 640 };
const tablet = { width: 1024, height: 768 };
const settings = [
  { language: 'en', viewport: phone },
  { language: 'nb', viewport: tablet },
  { language: 'nb', viewport: phone },
  { language: 'en', viewport: tablet },
] as const;

// Each job is done in one setting. EVERY_SETTING=1 does each in all four.
for (const [index, job] of [waterAndSewer, drainage, fibreAndPower].entries()) {
  for (const { language, viewport } of process.env.EVERY_SETTING ? settings : [settings[index]]) {
    test.describe(() => {
      test.use({ locale: language === 'nb' ? 'nb-NO' : 'en-GB', viewport });
      test(`the job ${job.name}, in ${language} at ${viewport.width} dp`, async ({
        driver,
      }, info) => {
        test.slow();
        const worker = new Worker(driver, language);
        const facts = await job(worker);
        const { bytes } = await worker.report();
        fs.writeFileSync(info.outputPath('report.pdf'), bytes);
        const text = (await readPdf(bytes)).text.replace(/\s+/g, ' ');
        for (const fact of facts) expect(text).toMatch(fact);
      });
    });
  }
}
