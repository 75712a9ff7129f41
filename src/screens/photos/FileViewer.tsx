import Share from 'lucide-react-native/icons/share';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shareFile } from '@/device/share';
import { safeName } from '@/exchange/fileName';
import { photoTexts } from '@/i18n/texts/photos';
import { terms } from '@/i18n/texts/terms';
import { Button } from '@/ui/Button';
import { MessageHost } from '@/ui/MessageHost';
import { Overlay } from '@/ui/Overlay';
import { Pane } from '@/ui/Screen';
import { colour } from '@/ui/tokens';
import { useTexts } from '@/ui/useTexts';
import { useAction } from '../shared/useAction';

interface Props {
  title: string;
  filePath: string;
  mimeType: string;
  onClose(): void;
  children: ReactNode;
}

/** A stored file over the whole screen, with a way to hand it to another app. */
export function FileViewer({ title, filePath, mimeType, onClose, children }: Props): ReactElement {
  const { share } = useTexts(photoTexts);
  const { appName } = useTexts(terms);
  const { run } = useAction();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const fileName = (safeName(title) || appName) + filePath.slice(filePath.lastIndexOf('.'));
  const onShare = (): unknown => run(() => shareFile(filePath, { fileName, mimeType }));
  return (
    <Overlay label={title} onClose={onClose}>
      <View style={styles.paper}>
        <View
          style={{
            flex: 1,
            marginTop: top,
            marginRight: right,
            marginBottom: bottom,
            marginLeft: left,
          }}
        >
          <Pane
            title={title}
            onBack={onClose}
            body="fill"
            footer={<Button kind="main" icon={Share} label={share} onPress={onShare} />}
          >
            {children}
          </Pane>
        </View>
      </View>
      <MessageHost />
    </Overlay>
  );
}

const styles = StyleSheet.create({ paper: { flex: 1, backgroundColor: colour.paper } });
