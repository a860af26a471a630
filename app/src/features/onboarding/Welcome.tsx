import Fence from 'lucide-react-native/icons/fence';
import { type ReactElement, useState } from 'react';
import { host } from '../../platform/host';
import { Button } from '../../ui/Button';
import { IconBox } from '../../ui/ListRow';
import { setLanguage, useLanguage, useWords } from '../../ui/language';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { Tile, TileGrid } from '../../ui/Tile';
import { commonWords } from '../../ui/words';
import { Walkthrough } from './Walkthrough';
import { onboardingWords } from './words';

export default function Welcome({ onDone }: { onDone(): void }): ReactElement {
  const words = useWords(onboardingWords);
  const common = useWords(commonWords);
  const language = useLanguage();
  const [hasChosen, setHasChosen] = useState(false);
  if (hasChosen) return <Walkthrough onDone={onDone} />;
  return (
    <Screen
      title={common.appName}
      footer={<Button kind="main" label={common.next} onPress={() => setHasChosen(true)} />}
    >
      <Column grow gap="l" justify="center">
        <Column align="center" gap="m">
          <IconBox icon={Fence} size={112} />
          <Text variant="title" center heading>
            {words.chooseLanguage}
          </Text>
        </Column>
        <TileGrid columns={2}>
          <Tile size="large" label="हिन्दी" selected={language === 'hi'} onPress={() => setLanguage('hi')} />
          <Tile size="large" label="English" selected={language === 'en'} onPress={() => setLanguage('en')} />
        </TileGrid>
        {language === 'hi' && host.prefersEnglish() && (
          <Text variant="quiet" center>
            Your phone is in English. You can choose that here.
          </Text>
        )}
      </Column>
    </Screen>
  );
}
