import { Image } from 'expo-image';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { logoPreference, saveLogo } from '@/actions/firm';
import { savePreference } from '@/actions/preferences';
import { pickFile } from '@/device/pickFile';
import { settingsTexts, terms } from '@/i18n/texts';
import { Button, IconButton } from '@/ui/Button';
import { Across } from '@/ui/Stack';
import { size } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useAction } from '../shared/commands/useAction';
import { useCore, usePreference } from '../shared/state/useCore';

export function LogoPicture({ jpegBase64 }: { jpegBase64: string }): ReactElement {
  const source = { uri: `data:image/jpeg;base64,${jpegBase64}` };
  const label = useTexts(terms).field.logo;
  return (
    <Image source={source} accessibilityLabel={label} contentFit="contain" style={styles.logo} />
  );
}

export function FirmLogo(): ReactElement {
  const core = useCore();
  const t = useTexts(settingsTexts);
  const { run } = useAction();
  const logo = usePreference(logoPreference);

  async function choose(): Promise<void> {
    const picked = await pickFile(['image/*']);
    if (picked) await saveLogo(core, picked).finally(() => picked.release?.());
  }

  return (
    <Across>
      {!!logo && <LogoPicture jpegBase64={logo} />}
      <Button grow icon={ImagePlus} label={t.chooseLogo} onPress={() => run(choose)} />
      {!!logo && (
        <IconButton
          icon={Trash}
          label={t.removeLogo}
          onPress={() => run(() => savePreference(core, logoPreference, undefined))}
        />
      )}
    </Across>
  );
}

const styles = StyleSheet.create({ logo: { width: 2 * size.touch, height: size.touch } });
