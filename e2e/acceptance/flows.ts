import * as backup from './backupChecks';
import * as habits from './fieldHabits';
import type { Flow } from './Flow';
import * as recording from './recordingChecks';
import * as report from './reportChecks';

/** What both drivers run: Chromium in `acceptance.spec.ts`, the phones in `acceptance.test.ts`. */
export const flows: Record<string, Flow> = {
  'check 1: a new drainage trench is listed, with its checklist at 0 of 7': recording.newTrench,
  'check 2: two GPS points draw a line and tick it': recording.gpsPoint,
  'check 3: with location denied, the crosshair adds the map’s centre': recording.permissionDenied,
  'check 4: a branch leaves from point 2': recording.branch,
  'check 5: a depth and a photo are saved in airplane mode': recording.offlineRecording,
  'check 6: an exported photo has no metadata': recording.photoMetadata,
  'check 7: a depth of 2500 is refused, and 0 is saved': recording.depthLimit,
  'check 8: a lapsed user cannot add, but can export and delete': report.expiredEntitlement,
  'check 9: the report has a map in Oslo, and none in Berlin': report.norwayReport,
  'check 10: a backup restores two trenches identically': backup.zipRoundTrip,
  'check 11: a backup of version 99 is refused and changes nothing': backup.badImport,
  'check 12: the report passes no judgement on a depth of 10 cm': report.noJudgements,
  'a point with a depth and a photo takes three taps': habits.threeTaps,
  'a double tap on Save makes one record': habits.doubleTapOnSave,
  'a half-filled form survives Back and a kill': habits.halfFilledForm,
};
