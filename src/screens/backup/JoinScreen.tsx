import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { deleteJoined, joinTrenches } from '@/actions/backup/joinTrenches';
import { planAtAGlance } from '@/drawing/glance';
import { formatNumber, lines } from '@/i18n/format';
import { backupTexts, controlTexts, mergeTexts } from '@/i18n/texts';
import { join, meetingOf, wereJoined } from '@/trench/merge/join';
import type { TrenchRecords } from '@/trench/records';
import { Button } from '@/ui/Button';
import { Drawing } from '@/ui/Drawing';
import { confirm, toast } from '@/ui/messages';
import { Notice } from '@/ui/Notice';
import { Text } from '@/ui/Text';
import { useLanguage, useTexts } from '@/ui/useTexts';
import { JobProgress } from '../shared/commands/JobProgress';
import { useAction } from '../shared/commands/useAction';
import { useJob } from '../shared/commands/useJob';
import { useRecording } from '../shared/commands/useRecording';
import { PointPicker } from '../shared/forms/PointPicker';
import { goBack, trenchPath } from '../shared/navigation/routes';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { useCore } from '../shared/state/useCore';
import { useTrench } from '../shared/state/useTrench';
import { useTrenchList } from '../shared/state/useTrenchList';
import { EntitlementNotice } from '../subscription/EntitlementNotice';
import { TrenchRow } from '../trenchList/TrenchRow';
import { UnfinishedNotice } from '../unfinished/UnfinishedNotice';
import { countsText, mergeLines } from './wording';

function ChooseOther(props: { records: TrenchRecords; onChoose(id: string): void }): ReactElement {
  const { trench, points } = props.records;
  const [t, { showMore }] = [useTexts(mergeTexts), useTexts(backupTexts)];
  const near = points[0];
  const { summaries, loadMore } = useTrenchList({ near });
  const others = summaries?.filter((summary) => summary.trench.id !== trench.id);
  const [limit, setLimit] = useState(10);
  return (
    <SectionScreen trench={trench} title={t.joinTitle}>
      {others && <Text>{others.length > 0 ? t.chooseOther : t.noOther}</Text>}
      <View>
        {others?.slice(0, limit).map((summary) => (
          <TrenchRow
            key={summary.trench.id}
            summary={summary}
            from={near}
            onPress={() => props.onChoose(summary.trench.id)}
          />
        ))}
      </View>
      {(others?.length ?? 0) > limit && (
        <Button kind="quiet" label={showMore} onPress={() => (setLimit(limit + 10), loadMore())} />
      )}
    </SectionScreen>
  );
}

interface PlanProps {
  records: TrenchRecords;
  otherId: string;
  onChooseAnother(): void;
}

function JoinPlan({ records, otherId, onChooseAnother }: PlanProps): ReactElement {
  const [t, controls, language] = [useTexts(mergeTexts), useTexts(controlTexts), useLanguage()];
  const [core, job, { run, busy }] = [useCore(), useJob(), useAction()];
  const { entitled, mayEdit } = useRecording(records);
  const [pointId, setPointId] = useState<string>();
  const [width, setWidth] = useState(328);
  const loaded = useTrench(otherId);
  const { trench } = records;
  const other = typeof loaded === 'string' ? undefined : loaded.records;
  if (!other || job.fraction !== undefined) {
    return (
      <SectionScreen trench={trench} title={t.joinTitle}>
        <JobProgress job={job} label={t.joining} />
      </SectionScreen>
    );
  }
  const { name } = other.trench;
  const meeting = meetingOf(records, other, pointId);
  const plan = join(records, other, pointId, core.newId);
  const drawing = planAtAGlance(plan.records, { width, height: 180 });
  // After an earlier join, the other trench may hold corrections that this one has not taken.
  const isFirstJoin = !wereJoined(records, other);
  const notes = mergeLines(plan, language);

  async function joinNow(): Promise<void> {
    const request = { trenchId: trench.id, otherId, pointId };
    const joined =
      (await mayEdit()) && (await job.run((progress) => joinTrenches(core, request, progress)));
    if (!joined) return;
    const agreed =
      isFirstJoin &&
      joined.leftOut.length === 0 &&
      (await confirm({
        title: t.deleteOther(name),
        text: t.deleteOtherWhy,
        confirmLabel: controls.delete,
        cancelLabel: t.keepIt,
        danger: true,
      }));
    if (agreed) await deleteJoined(core, trench.id, otherId);
    toast(t.joined);
    goBack(trenchPath(trench.id));
  }

  return (
    <SectionScreen
      trench={trench}
      title={t.joinTitle}
      footer={
        <>
          {!entitled && <EntitlementNotice pinned />}
          <Button
            kind="main"
            label={t.join}
            disabled={!entitled || plan.added.length === 0}
            onPress={() => run(joinNow)}
          />
        </>
      }
    >
      {plan.added.length > 0 && <Text>{t.brings(name, countsText(plan.added, language))}</Text>}
      {plan.added.length === 0 && !busy && <Text>{t.bringsNothing(name)}</Text>}
      <View onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width)}>
        {drawing && <Drawing drawing={drawing} />}
      </View>
      {meeting && (
        <>
          <PointPicker
            records={records}
            label={t.meetsAt}
            value={meeting.ours.id}
            onChange={setPointId}
          />
          <Text>
            {t.gap(meeting.ours.name, meeting.theirs.name, formatNumber(meeting.gapM, language, 1))}
          </Text>
        </>
      )}
      {notes.length > 0 && <Notice tone="quiet" text={lines(notes)} />}
      <UnfinishedNotice records={other} />
      <Button label={t.chooseAnother} onPress={onChooseAnother} />
    </SectionScreen>
  );
}

export function JoinScreen({ records }: TrenchScreenProps): ReactElement {
  const [otherId, setOtherId] = useState<string>();
  return otherId ? (
    <JoinPlan records={records} otherId={otherId} onChooseAnother={() => setOtherId(undefined)} />
  ) : (
    <ChooseOther records={records} onChoose={setOtherId} />
  );
}
