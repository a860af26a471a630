import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { type ReactElement, useState } from 'react';
import { ScrollView } from 'react-native';
import { TabView } from 'react-native-tab-view';
import { useBack } from '../../navigation/stack';
import { Button } from '../../ui/Button';
import { IconBox } from '../../ui/ListRow';
import { useWords } from '../../ui/language';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SPACE } from '../../ui/tokens';
import { commonWords } from '../../ui/words';
import { onboardingWords } from './words';

const CARDS = [
  { key: 'entry', picture: UserPlus },
  { key: 'answer', picture: BellRing },
  { key: 'offline', picture: WifiOff },
  { key: 'limits', picture: ShieldCheck },
] as const;

export function Walkthrough({ onDone }: { onDone(): void }): ReactElement {
  const words = useWords(onboardingWords);
  const common = useWords(commonWords);
  const [index, setIndex] = useState(0);
  const isLast = index === CARDS.length - 1;
  useBack(() => setIndex(index - 1), index > 0);
  const footer = (
    <Row>
      {!isLast && <Button grow label={words.skip} onPress={onDone} />}
      <Button
        grow
        kind="main"
        label={isLast ? words.start : common.next}
        onPress={isLast ? onDone : () => setIndex(index + 1)}
      />
    </Row>
  );
  return (
    <Screen title={words.title} subtitle={words.step(index + 1, CARDS.length)} scroll={false} footer={footer}>
      <TabView
        navigationState={{ index, routes: [...CARDS] }}
        onIndexChange={setIndex}
        renderTabBar={() => null}
        renderScene={({ route }) => (
          <ScrollView
            contentContainerStyle={{
              flexGrow: 1,
              alignItems: 'center',
              justifyContent: 'center',
              gap: SPACE.l,
              padding: SPACE.m,
            }}
          >
            <IconBox icon={route.picture} size={140} />
            <Text variant="title" center heading>
              {words.cards[route.key].title}
            </Text>
            <Text center>{words.cards[route.key].text}</Text>
          </ScrollView>
        )}
      />
    </Screen>
  );
}
