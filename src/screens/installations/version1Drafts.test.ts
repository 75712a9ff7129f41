import { expect, it, vi } from 'vitest';
import { job } from '~testing/job';
import { draftPlaces, draftPreference } from '@/actions/drafts';
import { readPreference, savePreference } from '@/actions/preferences';
import { upgradeDrafts } from './version1Drafts';

vi.mock('expo-router', () => ({}));

it('moves each draft of version 1 to what it is about, with what was typed', async () => {
  const j = await job({ points: 5 });
  const pipe = await j.pipe();
  const [p2, p4, p5] = ['P2', 'P4', 'P5'].map(j.idOf);
  const start = `/trench/${j.id}/`;
  const drafts = {
    [`depth?point=${p5}`]: { pointId: p2, depthCm: '120', reference: 'pipe_invert' },
    [`installation?point=${p5}`]: { shape: 'linear', pointId: p5, type: 'sewer', fall: '1,7' },
    'installation?kind=chamber': { pointId: p4, note: 'Lid under turf' },
    [`installation?record=${pipe.id}`]: { fall: '2' },
    layer: { material: 'Sand' },
  };
  for (const [page, typed] of Object.entries(drafts)) {
    const place = { path: start + page, title: page.startsWith('depth') ? 'Depth at P5' : '' };
    await savePreference(j.core, draftPreference(j.id, place.path), { typed, place });
  }
  await upgradeDrafts(j.core);

  const places = draftPlaces(j.core.state.getState(), j.id);
  const typedAt = (path) => readPreference(j.core, draftPreference(j.id, path)).typed;
  expect(
    Object.fromEntries(places.map(({ path }) => [path.replace(start, ''), typedAt(path)])),
  ).toEqual({
    [`depth?point=${p2}`]: { depthCm: '120', reference: 'pipe_invert', installationId: '' },
    installation: { type: 'sewer', fall: '1,7', fallUnit: 'percent', extent: j.mainId },
    [`installation?point=${p4}&kind=chamber`]: { note: 'Lid under turf', fallUnit: 'percent' },
    [`installation?record=${pipe.id}`]: { fall: '2', fallUnit: 'percent' },
    layer: { material: 'Sand' },
  });
  expect(places.map(({ title }) => title)).toContain('Depth at P2');
});
