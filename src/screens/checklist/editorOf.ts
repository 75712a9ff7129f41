import type { ChecklistKey } from '@/trench/checklist';
import type { TrenchRecords } from '@/trench/records';
import type { PageParams, TrenchPage } from '../shared/routes';

/** Where an item of the list is recorded. */
export function editorOf(records: TrenchRecords, key: ChecklistKey): [TrenchPage, PageParams?] {
  const pipes = records.linearInstallations;
  switch (key) {
    case 'line':
      return ['map'];
    case 'water':
    case 'sewer':
    case 'drain':
    case 'cable':
      return ['installation', { type: key }];
    case 'connection':
    case 'chamber':
      return ['installation', { kind: key }];
    // These two are fields of a pipe, so they lead to one that is there before a new one.
    case 'fall':
      return ['installation', { record: pipes.find(isDrain)?.id, type: 'drain' }];
    case 'warningTape':
      return ['installation', { record: (pipes.find(tapeUnknown) ?? pipes[0])?.id }];
    case 'depth':
      return ['depth'];
    case 'photo':
      return ['photos'];
    case 'backfill':
      return ['backfill'];
  }
}

type Pipe = TrenchRecords['linearInstallations'][number];
const isDrain = (pipe: Pipe): boolean => pipe.type === 'drain';
const tapeUnknown = (pipe: Pipe): boolean => pipe.warningTape === 'unknown';
