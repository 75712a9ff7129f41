import omitBy from 'lodash/omitBy';
import * as z from 'zod';
import type { TrenchDetails } from '@/actions/trenches';
import { firmSchema, trenchSchema, type Firm, type Trench } from '@/trench/schema';
import { typedText } from '../shared/typed';

const [trench, firm] = [trenchSchema.shape, firmSchema.shape];

export const detailsForm = z
  .object({
    name: typedText(trench.name),
    purpose: typedText(trench.purpose),
    address: typedText(trench.address),
    propertyNo: typedText(trench.propertyNo),
    jobRef: typedText(trench.jobRef),
    note: typedText(trench.note),
    firmName: typedText(firm.name),
    orgNo: typedText(firm.orgNo),
    phone: typedText(firm.phone),
    email: typedText(firm.email),
    recordedBy: typedText(firm.recordedBy),
  })
  .transform(({ firmName, orgNo, phone, email, recordedBy, ...details }): TrenchDetails => {
    const given = omitBy({ name: firmName, orgNo, phone, email, recordedBy }, (value) => !value);
    return { ...details, firm: Object.keys(given).length ? given : undefined };
  });

export type DetailsValues = z.input<typeof detailsForm>;

export function detailsValues(details: Partial<Trench>, given: Firm = {}): DetailsValues {
  const {
    name = '',
    purpose = '',
    address = '',
    propertyNo = '',
    jobRef = '',
    note = '',
  } = details;
  const { name: firmName = '', orgNo = '', phone = '', email = '', recordedBy = '' } = given;
  return {
    name,
    purpose,
    address,
    propertyNo,
    jobRef,
    note,
    firmName,
    orgNo,
    phone,
    email,
    recordedBy,
  };
}
