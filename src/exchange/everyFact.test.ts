import get from 'lodash/get';
import set from 'lodash/set';
import { describe, expect, test } from 'vitest';
import { kindOf, tables } from '@/trench/records';
import { trenchSchema } from '@/trench/schema';
import { everyExport } from '~testing/everyExport';
import { fullTrench } from '~testing/fullTrench';

/** The app's own bookkeeping, which is no fact about the trench. A name covers all inside it. */
const bookkeeping = `deletions logos trench.lastPointNo readings.unfitted
  points.carriedTo points.sideChosen areas.corners.carriedTo areas.corners.sideChosen
  photos.sizeBytes photos.crc32 photos.sha256
  attachments.sizeBytes attachments.crc32 attachments.sha256`;

const inPictures = 'photos.marks attachments.underlay';
const readersNeedNot = `${inPictures} attachments.mimeType trench.countryCode`;

/** What each format has no place for. docs/exports.md says the same in words. */
const leftOut = {
  geojson: '',
  csv: `trench.purpose trench.note trench.jobRef trench.address trench.propertyNo trench.caseNo
    trench.firm trench.alsoRecordedBy trench.status trench.filledOn trench.revisionNote
    trench.countryCode trench.example trench.copiedAt trench.createdAt trench.updatedAt trench.closedAt`,
  kml: readersNeedNot,
  dxf: readersNeedNot,
  kof: `${readersNeedNot} readings photos points.found points.importedFrom points.createdAt
    areas.corners.found areas.corners.importedFrom`,
};

/** Each field that holds a value, as the way to it. An anchor counts as one field. */
function fieldsOf(schema, way = []) {
  const { type, innerType, element, shape, options } = schema.def;
  if (innerType) return fieldsOf(innerType, way);
  if (type === 'array') return fieldsOf(element, [...way, '*']);
  if (type === 'union' && way.length === 0) return options.flatMap((each) => fieldsOf(each, way));
  // A reading's kind cannot change alone, and shows in which fields it has.
  if (type === 'literal') return [];
  if (type !== 'object') return [{ way, schema }];
  return Object.entries(shape)
    .filter(([name]) => way.length > 0 || !['id', 'trenchId'].includes(name))
    .flatMap(([name, inner]) => fieldsOf(inner, [...way, name]));
}

const fields = [
  ...fieldsOf(trenchSchema).map(({ way, schema }) => ({ way: ['trench', ...way], schema })),
  ...tables.flatMap((table) =>
    fieldsOf(kindOf(table).schema).map(({ way, schema }) => ({
      way: [table, '*', ...way],
      schema,
    })),
  ),
];
const nameOf = ({ way }) => way.filter((step) => step !== '*').join('.');
const isIn = (list, name) => list.split(/\s+/).some((each) => `${name}.`.startsWith(`${each}.`));

function placesOf(value, [step, ...rest], way = []) {
  if (step === undefined) return [way];
  const keys = step === '*' ? Object.keys(value ?? []) : value ? [step] : [];
  return keys.flatMap((key) => placesOf(value[key], rest, [...way, key]));
}

function otherValues(value, schema, field) {
  if (schema.def.type === 'boolean') return [!value];
  if (value === undefined) return [];
  if (schema.def.type === 'enum') return schema.options.filter((option) => option !== value);
  if (typeof value === 'object') return [{ pointId: 'p3' }, { pointId: 'p1' }];
  if (typeof value === 'number') return /^l(at|on)$/.test(field) ? [value + 1e-5] : [value + 25];
  if (/[pP]ointId$/.test(field)) return field === 'parentPointId' ? ['p1'] : ['p1', 'p2'];
  if (field === 'lineId') return value === 'branch' ? ['main'] : [];
  if (field.endsWith('Id')) return [undefined];
  return [/^2027-/.test(value) ? value.replace('2027', '2026') : `${value}x`];
}

/** The DXF's handles count up from one file to the next. */
async function exported(records) {
  const files = await everyExport(records);
  return {
    ...files,
    dxf: files.dxf
      .split('ENTITIES\n')[1]
      .match(/.*\n.*\n/g)
      .filter((pair) => !/^(5|3[3-9]\d)\n/.test(pair))
      .join(''),
  };
}

/** The formats that come out otherwise when this field, in any record, has another value. */
async function formatsHolding({ way, schema }, unchanged) {
  const holding = new Set();
  for (const place of placesOf(fullTrench(), way)) {
    for (const other of otherValues(get(fullTrench(), place), schema, way.at(-1)).slice(0, 2)) {
      const changed = await exported(set(structuredClone(fullTrench()), place, other));
      for (const format in changed) if (changed[format] !== unchanged[format]) holding.add(format);
    }
  }
  return holding;
}

describe('a field of the schema is in each export, or on the list of what that leaves out', () => {
  const byName = Object.groupBy(fields, nameOf);
  test.each(Object.keys(byName))('%s', async (name) => {
    const unchanged = await exported(fullTrench());
    const holding = new Set();
    for (const field of byName[name])
      for (const format of await formatsHolding(field, unchanged)) holding.add(format);
    const expected = Object.keys(leftOut).filter(
      (format) => !isIn(`${bookkeeping} ${leftOut[format]}`, name),
    );
    expect([...holding].sort()).toEqual(expected.sort());
  });
});
