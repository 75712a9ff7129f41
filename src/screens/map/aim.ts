import type { Task } from '@/actions/editorState';
import { refusal } from '@/i18n/Refusal';
import { editorTexts } from '@/i18n/texts';
import type { Placement } from '@/trench/edits/points';
import type { Position } from '@/trench/schema';
import { currentFix, useGpsIs } from '../shared/gps/useGps';
import type { Editor } from './useEditor';

export async function underCrosshair({ map }: Editor): Promise<Position> {
  const { lat, lon } = (await map.readCamera()).centre;
  return { lat, lon };
}

/** Where the user is aiming at the moment of the call. It never waits for a position. */
export async function aim(editor: Editor): Promise<Placement> {
  if (editor.byCrosshair) return { ...(await underCrosshair(editor)), source: 'crosshair' };
  const fix = currentFix();
  if (!fix) throw refusal(editorTexts, (t) => t.noFix);
  return { ...fix, source: 'gps' };
}

export function useCanAim({ entitled, byCrosshair }: Editor): boolean {
  const hasFix = useGpsIs('fix');
  return entitled && (byCrosshair || hasFix);
}

/** Whether the main button adds a point or a corner where the user aims. */
const mainButtonAims = ({ task }: Editor): boolean => !task || task.kind === 'area';

/** These tasks place something at the crosshair, whether or not Crosshair mode is on. */
const needsCrosshair = (task: Task | undefined): boolean =>
  task?.kind === 'move' || task?.kind === 'figure' || (task?.kind === 'house' && !task.traced);

export const usesGps = (editor: Editor): boolean => mainButtonAims(editor) && !editor.byCrosshair;

export function usesCrosshair(editor: Editor): boolean {
  return mainButtonAims(editor) ? editor.byCrosshair : needsCrosshair(editor.task);
}
