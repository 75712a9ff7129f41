import type { TaskOf } from '@/actions/editorState';

export type TapeTask = TaskOf<'tape'>;
export type HouseTask = TaskOf<'house'>;

export function blankTape(method: TapeTask['method']): TapeTask {
  const [first, second] = [{ length: '' }, { length: '' }];
  return {
    kind: 'tape',
    method,
    length: '',
    turn: 'straight',
    angle: '90',
    first,
    second,
    side: 'left',
  };
}

export const blankHouse: HouseTask = { kind: 'house', wall: '', depth: '', headingDeg: 90 };
