import omit from 'lodash/omit';
import * as z from 'zod';
import type { Core } from '@/actions/Core';
import { draftPlaces, draftPreference, type Draft } from '@/actions/drafts';
import { readPreference, savePreference, type Preference } from '@/actions/preferences';
import { readTrench } from '@/actions/readTrench';
import { unitOf } from '@/trench/fall';
import { layoutOf } from '@/trench/layout';
import type { TrenchRecords } from '@/trench/records';
import { trenchPath, type PageParams } from '../shared/navigation/routes';
import { addressOf, shapeFor } from './installationAddress';

const upgradedPreference: Preference<boolean> = {
  key: 'draftsUpgraded',
  fallback: false,
  schema: z.boolean(),
};

/** Also writes out what version 1 left to a default that is now another. */
function upgraded(
  records: TrenchRecords,
  page: 'depth' | 'installation',
  params: PageParams,
  typed: Draft['typed'],
): { params: PageParams; typed: Draft['typed'] } {
  if (params.record) {
    const pipe = records.linearInstallations.find(({ id }) => id === params.record);
    return { params, typed: pipe ? { fallUnit: unitOf(pipe), ...typed } : typed };
  }
  const pointId = typeof typed.pointId === 'string' ? typed.pointId : (params.point ?? '');
  const rest = omit(typed, 'pointId', 'shape');
  if (page === 'depth')
    return { params: { point: pointId }, typed: { installationId: '', ...rest } };
  const shape = z.enum(['linear', 'point']).catch(shapeFor(params)).parse(typed.shape);
  const extent = layoutOf(records).pointById.get(params.point ?? '')?.lineId;
  return {
    params: addressOf(params, { shape, pointId }),
    typed: { fallUnit: 'percent', ...(extent && { extent }), ...rest },
  };
}

/**
 * Version 1 kept a draft under the point that its form was opened from, wherever it had been
 * stepped to. This moves each to the point that it is about, once.
 */
export async function upgradeDrafts(core: Core): Promise<void> {
  if (readPreference(core, upgradedPreference)) return;
  const state = core.state.getState();
  const owners = new Set(Object.keys(state.preferences).map((key) => key.split('/')[0]!));
  for (const owner of owners) {
    for (const { path, title } of draftPlaces(state, owner)) {
      const [, page, query = ''] = /\/(depth|installation)(?:\?(.*))?$/.exec(path) ?? [];
      if (page !== 'depth' && page !== 'installation') continue;
      const records = await readTrench(core, owner);
      const source = draftPreference(owner, path);
      const draft = readPreference(core, source);
      if (!records || !draft) continue;
      const old: PageParams = Object.fromEntries(query.split('&').map((pair) => pair.split('=')));
      const { params, typed } = upgraded(records, page, old, draft.typed);
      const newPath = trenchPath(owner, page, params);
      const target = draftPreference(owner, newPath);
      if (newPath === path) {
        await savePreference(core, source, { ...draft, typed });
      } else if (!readPreference(core, target)) {
        const [from, to] = [old, params].map(
          ({ point }) => layoutOf(records).pointById.get(point ?? '')?.name,
        );
        const place = { path: newPath, title: from && to ? title.replace(from, to) : title };
        await savePreference(core, target, { typed, place });
        await savePreference(core, source, undefined);
      }
    }
  }
  await savePreference(core, upgradedPreference, true);
}
