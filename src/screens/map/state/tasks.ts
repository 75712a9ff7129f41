import { anchorPosition, laidLine } from '@/trench/layout';
import type { Tables } from '@/trench/records';
import type { TapeTask, Task } from './EditorState';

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

/** A task ends by itself when the point, area or line that it is about is deleted or undone. */
export function isStillPossible(records: Tables, task: Task): boolean {
  switch (task.kind) {
    case 'branch':
      return !!anchorPosition(records, { pointId: task.pointId });
    case 'move':
    case 'figure':
      return !!anchorPosition(records, task.anchor);
    case 'tape':
      return !task.pointId || !!anchorPosition(records, { pointId: task.pointId });
    case 'rename':
      return !!laidLine(records, task.lineId);
    default:
      return true;
  }
}

/** Whether cancelling would lose something measured or typed. */
export function holdsWork(task: Task): boolean {
  switch (task.kind) {
    case 'area':
      return task.corners.length > 0;
    case 'coordinates':
    case 'rename':
      return !!task.text;
    case 'tape':
      return task.length + task.first.length + task.second.length !== '';
    case 'house':
      return task.wall + task.depth !== '';
    default:
      return false;
  }
}

/** These tasks place something at the crosshair, whether or not Crosshair mode is on. */
export function needsCrosshair(task: Task | undefined): boolean {
  return task?.kind === 'move' || task?.kind === 'house' || task?.kind === 'figure';
}
