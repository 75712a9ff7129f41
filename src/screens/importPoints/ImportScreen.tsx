import FileInput from 'lucide-react-native/icons/file-input';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { countryOf } from '@/basemap/countryOf';
import type { Candidate, System } from '@/exchange/coordinates/systems';
import { systemName, withCompass } from '@/exchange/coordinates/wording';
import { placeFile, systemOf, type PlacedGroup } from '@/exchange/points/placing';
import type { PointFile } from '@/exchange/points/PointFile';
import { Refusal } from '@/i18n/Refusal';
import { coordinateTexts, importPointTexts } from '@/i18n/texts';
import type { PickedFile } from '@/storage/Files';
import { positionsOf } from '@/trench/layout';
import { partOf } from '@/trench/partOf';
import type { Progress } from '@/trench/Progress';
import { Choices } from '@/ui/Choices';
import { Empty } from '@/ui/Empty';
import { Notice } from '@/ui/Notice';
import { useLanguage } from '@/ui/useTexts';
import { JobProgress } from '../shared/commands/JobProgress';
import { useAttempt } from '../shared/commands/useAction';
import { useJob } from '../shared/commands/useJob';
import { SectionScreen } from '../shared/navigation/SectionScreen';
import type { TrenchScreenProps } from '../shared/navigation/trenchRoute';
import { ImportPreview } from './ImportPreview';
import { chooseFile, loadPointFiles, useChosenFile } from './startImport';

interface Opened {
  name: string;
  file: PointFile;
  /** The systems to choose from, when the file names none. */
  candidates: Candidate[];
}

export function ImportScreen({ records }: TrenchScreenProps): ReactElement {
  const language = useLanguage();
  const t = importPointTexts[language];
  const [job, attempt] = [useJob(), useAttempt()];
  const [opened, setOpened] = useState<Opened>();
  const [placed, setPlaced] = useState<{ system: System; groups: PlacedGroup[] }>();
  const [refused, setRefused] = useState<{ name: string; refusal: Refusal }>();

  /** The cause stays on the screen, since the user may have to read it out to the surveyor. */
  const run = (name: string, work: (progress: Progress) => Promise<void>): Promise<void> =>
    job.run(async (progress) => {
      setRefused(undefined);
      setPlaced(undefined);
      await work(progress).catch((refusal: unknown) => {
        if (!(refusal instanceof Refusal)) throw refusal;
        setRefused({ name, refusal });
      });
    });

  async function place(file: PointFile, system: System, progress: Progress): Promise<void> {
    setPlaced({ system, groups: await placeFile(file, system, progress) });
  }

  const open = useEffectEvent((picked: PickedFile) =>
    run(picked.name, async (progress) => {
      setOpened(undefined);
      const { openPointFile } = await loadPointFiles();
      const file = await openPointFile(picked, partOf(progress, 0, 0.6));
      const { candidates, system } = systemOf(file, positionsOf(records)[0]);
      setOpened({ name: picked.name, file, candidates });
      if (system) await place(file, system, partOf(progress, 0.6, 1));
    }).finally(() => picked.release?.()),
  );
  const { picked } = useChosenFile();
  useEffect(() => {
    if (!picked) return;
    useChosenFile.setState({ picked: undefined });
    void open(picked);
  }, [picked]);

  if (opened && placed) {
    const changeSystem = opened.candidates.length > 1 ? () => setPlaced(undefined) : undefined;
    return (
      <ImportPreview records={records} {...opened} {...placed} onChangeSystem={changeSystem} />
    );
  }
  const busy = job.fraction !== undefined;
  const label = opened || refused ? t.otherFile : t.chooseFile;
  return (
    <SectionScreen
      title={t.title}
      trench={records.trench}
      add={busy ? undefined : { label, icon: FileInput, onPress: () => attempt(chooseFile) }}
      footer={busy && <JobProgress job={job} label={t.reading} />}
    >
      {refused && (
        <Notice tone="error" text={`${refused.name}\n${refused.refusal.words[language]}`} />
      )}
      {!busy && opened && opened.candidates.length > 0 ? (
        <>
          <Notice text={t.whichSystem} />
          <Choices
            list
            label={coordinateTexts[language].system}
            choices={opened.candidates.map(({ system, position }) => ({
              value: system,
              label: `${systemName(system, language)}\n${withCompass(position, language, 2)}, ${countryOf(position) ? t.inNorway : t.abroad}`,
            }))}
            value={undefined}
            onChange={(system) =>
              run(opened.name, (progress) => place(opened.file, system, progress))
            }
          />
        </>
      ) : (
        !busy && <Empty icon={FileInput} title={t.none} text={t.noneHint} />
      )}
    </SectionScreen>
  );
}
