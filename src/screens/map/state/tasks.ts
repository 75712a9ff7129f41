import type { Task, TaskOf } from '@/actions/editorState';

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

/** These tasks place something at the crosshair, whether or not Crosshair mode is on. */
export function needsCrosshair(task: Task | undefined): boolean {
  return task?.kind === 'move' || task?.kind === 'house' || task?.kind === 'figure';
}
