import Waypoints from 'lucide-react-native/icons/waypoints';
import type { ReactElement } from 'react';
import { formTexts } from '@/i18n/texts/forms';
import { terms } from '@/i18n/texts/terms';
import { inPointOrder } from '@/trench/layout';
import { List } from '@/ui/List';
import { useTexts } from '@/ui/useTexts';
import { openPage } from '../shared/routes';
import { SectionScreen } from '../shared/SectionScreen';
import type { TrenchScreenProps } from '../shared/trenchRoute';
import { InstallationRow } from './InstallationRow';

export function InstallationsScreen({ records }: TrenchScreenProps): ReactElement {
  const { trench } = records;
  const t = useTexts(formTexts).installation;
  return (
    <SectionScreen
      trench={trench}
      title={useTexts(terms).section.installations}
      body="fill"
      add={{ label: t.add, onPress: () => openPage(trench.id, 'installation') }}
    >
      <List
        rows={[
          ...records.linearInstallations,
          ...inPointOrder(records, records.pointInstallations),
        ]}
        empty={{ icon: Waypoints, title: t.none, text: t.noneHint }}
        row={(installation) => <InstallationRow records={records} installation={installation} />}
      />
    </SectionScreen>
  );
}
