import type { Task } from '@/actions/editorState';
import { formatNumber } from '@/i18n/format';
import type { Language } from '@/i18n/language';
import { refusal } from '@/i18n/Refusal';
import { editorTexts } from '@/i18n/texts/editor';
import type { Placement } from '@/trench/edits/points';
import { farFromRest } from '@/trench/farFromRest';
import { Cancelled } from '@/trench/Progress';
import type { Tables } from '@/trench/records';
import type { Position } from '@/trench/schema';
import { confirm } from '@/ui/messages';
import type { Editor } from './useEditor';

export async function underCrosshair({ map }: Editor): Promise<Position> {
  const { lat, lon } = (await map!.readCamera()).centre;
  return { lat, lon };
}

/** Where the user is aiming at the moment of the call. It never waits for a position. */
export async function aim(editor: Editor): Promise<Placement> {
  if (editor.byCrosshair) return { ...(await underCrosshair(editor)), source: 'crosshair' };
  const fix = editor.gps.currentFix();
  if (!fix) throw refusal(editorTexts, (t) => t.noFix);
  return { ...fix, source: 'gps' };
}

/** Asks about a place that may be another site, and cancels the edit on a no. */
export async function askIfFar(records: Tables, to: Position, language: Language): Promise<void> {
  const apartM = farFromRest(records, to);
  if (apartM === undefined) return;
  const t = editorTexts[language];
  const km = formatNumber(apartM / 1000, language, apartM < 10_000 ? 1 : 0);
  if (!(await confirm({ title: t.farQuestion(km), confirmLabel: t.saveFar })))
    throw new Cancelled();
}

export function canAim({ entitled, byCrosshair, gps }: Editor): boolean {
  return entitled && (byCrosshair || gps.status.kind === 'fix');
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
