import * as z from 'zod';
import type { FactNames, Kind } from '../Kind';
import { limits } from '../limits';
import { day, id, inTrench, label, note, time } from './fields';

export const firmSchema = z.object({
  name: label.optional(),
  orgNo: label.optional(),
  phone: label.optional(),
  email: label.optional(),
  recordedBy: label.optional(),
});

export const trenchSchema = z.object({
  id,
  name: z.string().min(1).max(limits.nameChars),
  purpose: z.enum(['water_sewer', 'drainage', 'cable', 'other']),
  note: note.optional(),
  jobRef: label.optional(),
  address: label.optional(),
  propertyNo: label.optional(),
  caseNo: label.optional(),
  firm: firmSchema.optional(),
  /** The colleagues whose records have been added to it. */
  alsoRecordedBy: z.array(firmSchema).max(limits.listEntries).optional(),
  status: z.enum(['open', 'closed']),
  /** It starts as the day of the first closing, and only the user changes it. */
  filledOn: day.optional(),
  revisionNote: note.optional(),
  countryCode: z.string().max(3).optional(),
  /** The highest number given to a point, so that a deleted point's name is not used again. */
  lastPointNo: z.int().min(0).optional(),
  example: z.boolean().optional(),
  /** When it was imported beside its original. */
  copiedAt: time.optional(),
  createdAt: time,
  updatedAt: time,
  closedAt: time.optional(),
});

export const trenchFactNames: FactNames<Trench> = {
  name: 'name',
  purpose: 'purpose',
  note: 'note',
  jobRef: 'job_ref',
  address: 'address',
  propertyNo: 'property_no',
  caseNo: 'case_no',
  firm: 'firm',
  alsoRecordedBy: 'also_recorded_by',
  status: 'status',
  filledOn: 'filled_on',
  revisionNote: 'revision_note',
  countryCode: 'country_code',
  lastPointNo: null,
  example: 'example',
  copiedAt: 'copied_at',
  createdAt: 'created_at',
  updatedAt: 'updated_at',
  closedAt: 'closed_at',
};

/** The firm's logo. It is a record of its own, so that an edit does not write it again. */
export const logoSchema = z.object({
  ...inTrench,
  jpegBase64: z.base64().max(Math.ceil(limits.logoBytes / 3) * 4),
});

export const logoKind: Kind<typeof logoSchema> = {
  schema: logoSchema,
  most: 1,
  references: {},
  facts: { jpegBase64: null },
};

/** Bears the id of a record deleted here, so that a colleague's copy does not bring it back. */
const deletionSchema = z.object(inTrench);

export const deletionKind: Kind<typeof deletionSchema> = {
  schema: deletionSchema,
  references: {},
  facts: {},
};

export type Firm = z.infer<typeof firmSchema>;
export type Trench = z.infer<typeof trenchSchema>;
