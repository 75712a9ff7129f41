import mapValues from 'lodash/mapValues';
import omitBy from 'lodash/omitBy';
import * as z from 'zod';
import type { TrenchDetails } from '@/actions/trenches';
import { formatDay } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { firmSchema, trenchSchema, type Trench } from '@/trench/schema';
import { typedDay, typedText } from '../shared/forms/typed';

const [trench, firm] = [trenchSchema.shape, firmSchema.shape];

const fields = {
  name: typedText(trench.name),
  purpose: typedText(trench.purpose),
  address: typedText(trench.address),
  propertyNo: typedText(trench.propertyNo),
  jobRef: typedText(trench.jobRef),
  note: typedText(trench.note),
  caseNo: typedText(trench.caseNo),
  filledOn: typedDay,
  revisionNote: typedText(trench.revisionNote),
  firmName: typedText(firm.name),
  orgNo: typedText(firm.orgNo),
  phone: typedText(firm.phone),
  email: typedText(firm.email),
  recordedBy: typedText(firm.recordedBy),
};

export const detailsForm = z
  .object(fields)
  .transform(({ firmName, orgNo, phone, email, recordedBy, ...details }): TrenchDetails => {
    const given = omitBy({ name: firmName, orgNo, phone, email, recordedBy }, (value) => !value);
    return { ...details, firm: Object.keys(given).length ? given : undefined };
  });

export type DetailsValues = z.input<typeof detailsForm>;

export function detailsValues(details: Partial<Trench>, language: Language): DetailsValues {
  const { name: firmName, ...others } = details.firm ?? {};
  const filledOn = details.filledOn && formatDay(details.filledOn, language);
  const given: Partial<DetailsValues> = { ...details, ...others, firmName, filledOn };
  return mapValues(fields, (_, field) => given[field as keyof DetailsValues] ?? '');
}
