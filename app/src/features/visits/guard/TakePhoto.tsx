import Camera from 'lucide-react-native/icons/camera';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../../forms/action';
import { Problem } from '../../../forms/Problem';
import { PhotoCamera } from '../../../platform/camera';
import type { CameraHandle } from '../../../platform/camera.types';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { useWords } from '../../../ui/language';
import { Notice } from '../../../ui/Notice';
import { RADIUS } from '../../../ui/tokens';
import { guardWords } from './words';

export function TakePhoto({ onTaken, onClose }: { onTaken(jpeg: string): void; onClose(): void }): ReactElement {
  const words = useWords(guardWords);
  const action = useAction();
  const camera = useRef<CameraHandle>(null);
  const [isUnavailable, setUnavailable] = useState(false);
  const onUnavailable = useCallback(() => setUnavailable(true), []);

  async function take(): Promise<void> {
    if (camera.current) onTaken(await camera.current.take());
    onClose();
  }

  return (
    <Dialog title={words.photo} onClose={onClose}>
      {isUnavailable ? (
        <Notice tone="waiting" text={words.noCamera} action={{ label: words.ok, onPress: onClose }} />
      ) : (
        <>
          <View style={{ height: 300, borderRadius: RADIUS, overflow: 'hidden' }}>
            <PhotoCamera ref={camera} onUnavailable={onUnavailable} />
          </View>
          <Problem of={action} />
          <Button
            kind="main"
            icon={Camera}
            label={words.takePhoto}
            busy={action.busy}
            onPress={() => action.run(take)}
          />
        </>
      )}
    </Dialog>
  );
}
