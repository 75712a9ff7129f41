import fs from 'node:fs';
import { readPdf } from '../../testing/readPdf';
import { expect, test } from '../chromium/fixtures';
import { Worker } from '../pages/Worker';

/** Under a driveway and a lawn, to the street main. Nothing has to go in a note. */
async function waterAndSewer(worker: Worker) {
  const { driver, words } = worker;
  const { editor, form, linearType, field } = words;
  const [water, sewer, stormwater] = [
    `${linearType.water} 32 mm PE`,
    `${linearType.sewer} 110 mm PVC`,
    `${linearType.stormwater} 110 mm PVC`,
  ];
  const [driveway, lawn] = form.stretch.names;
  const [streetMain] = editor.existingNames;
  await worker.begin('Tomt 4', 'water_sewer', { [field.propertyNo]: '12/345' });
  await worker.pointAt('P1', 0, 0);
  await worker.part('wall_entry');
  await worker.offeredPipes();
  await worker.pointAt('P2', 3, -7);
  await worker.depths({ [water]: '1,8 m', [sewer]: '230', [stormwater]: '215cm' });
  await worker.photo();
  await worker.pointAt('P3', 6, -12);
  await worker.part('crossing', {
    [form.installation.depthToTop]: '55',
    [field.direction]: '60°',
    [field.owner]: 'Elvia',
  });
  await driver.tap(words.back);
  await driver.tap(words.section.installations);
  await driver.tap(new RegExp(sewer));
  await worker.fall('17', '‰');
  await driver.tap(new RegExp(`^${form.installation.laid('')}`));
  await driver.type(field.laidOn, '3.10.25');
  await worker.save(/\/installations$/);
  await driver.tap(words.back);
  await worker.backfill([0, '15'], [1, '60'], [6, '150', 'hasTape']);

  // The next day.
  await driver.launch('/');
  await driver.tap(/^Tomt 4/);
  await driver.tap(words.section.map);
  await worker.pointAt('P4', 10, -17);
  await worker.part('stop_valve');
  await worker.depths({ [water]: '165' });
  await worker.photo();
  await driver.tap(editor.open('P4'));
  await driver.tap(editor.addTie);
  await driver.type(form.tie.from(1), 'SW house corner');
  await driver.type(form.tie.distance(1), '21,4 m');
  await driver.type(form.tie.from(2), 'SE house corner');
  await driver.type(form.tie.distance(2), ' 17.85 ');
  await worker.save();
  await driver.tap(words.close);
  await worker.pointAt('P5', 13, -21);
  await worker.part('tapping');
  await worker.part('connection');
  await worker.existingLine(streetMain, [3, -27], [23, -15]);
  await driver.tap(words.back);

  await driver.tap(words.section.backfill);
  await worker.stretch(driveway, 'P3', words.contents.wholeTrench);
  await worker.layers([5, '20'], [8, '5']);
  await worker.stretch(lawn, 'P5', words.contents.restOfTrench);
  await worker.layers([7, '25']);
  await driver.seesNo(form.layer.suggestions[8]);
  await driver.tap(words.back);
  await driver.sees(/^8 (of|av) 8$/);
  await driver.tap(words.trenches.closeTrench);

  return [
    // All that the homeowner needs in order to find the stop valve.
    words.pointKind.stop_valve,
    'SW house corner',
    /21[.,]4/,
    'SE house corner',
    /17[.,]85/,
    '165',
    '17 ‰',
    /3 Oct 2025|03\.10\.2025/,
    words.pointKind.tapping,
    'Elvia',
    words.contents.angleToLine('60'),
    ...[streetMain, driveway, lawn],
    '12/345',
  ];
}

async function drainage(worker: Worker) {
  const { driver, words } = worker;
  await worker.begin('Drenering', 'drainage');
  await driver.moveTo({ lat: 59.9076, lon: 10.7532, accuracyM: 8 });
  await worker.tape.house('10', '12');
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
    words.contents.measuredFrom(words.measuredFrom.foundation_top),
    words.form.layer.suggestions[4],
    /52\sm/,
  ];
}

async function fibreAndPower(worker: Worker) {
  const { driver, words } = worker;
  const { editor } = words;
  await worker.begin('Fiber og strøm', 'cable');
  await worker.pointAt('P1', 30, 0);
  await worker.pointAt('P2', 80, 20);
  const colours = words.form.installation.colours.slice(0, 3);
  await worker.likePipes('duct', ['40', 'PE'], colours);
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
  await worker.depths(
    Object.fromEntries(colours.map((each) => [`${words.linearType.duct} 40 mm PE, ${each}`, '60'])),
  );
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
  await worker.backfill([0, '10'], [2, '20', 'holdsPipes']);
  await driver.sees(/^6 (of|av) 6$/);
  return [
    words.about('120'),
    `${words.lineKind.branch} 2`,
    /P4\s?–\s?P2/,
    words.pointKind.bend,
    ...colours,
  ];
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
        for (const fact of facts) expect.soft(text).toMatch(fact);
      });
    });
  }
}
