import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { useAction } from '../../forms/action';
import { Problem } from '../../forms/Problem';
import { useExplanation } from '../../forms/problems';
import { now } from '../../sync/clock';
import { type OutboxEntry, removeEntries, saveEntries } from '../../sync/outbox';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatWhen } from '../../ui/format';
import { List } from '../../ui/List';
import { useLanguage, useWords } from '../../ui/language';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { visitWords } from '../visits/words';
import { useUnsent } from './status';
import { outboxWords } from './words';

function RefusedEntry({ entry }: { entry: OutboxEntry }): ReactElement {
  const words = useWords(outboxWords);
  const action = useAction();
  const why = useExplanation(entry.refusal, {
    ...useWords(visitWords).refusals,
    already_decided: words.alreadyDecided,
  });
  return (
    <Card tone="no">
      <Text variant="title">{entry.label}</Text>
      <Text variant="quiet">{formatWhen(entry.createdAt, now(), useLanguage())}</Text>
      <Text>{why}</Text>
      <Problem of={action} />
      <Button
        label={words.sendAgain}
        onPress={() => action.run(() => saveEntries([{ ...entry, refusal: undefined }]))}
      />
      <Button label={words.acknowledge} onPress={() => action.run(() => removeEntries([entry]))} />
    </Card>
  );
}

/** Entries that the server refused. Only a person takes one off this list. */
export default function Attention(): ReactElement {
  const words = useWords(outboxWords);
  const refused = useUnsent().filter(({ refusal }) => refusal);
  return (
    <Screen title={words.title} scroll={false}>
      <List
        items={refused}
        keyOf={({ id }) => id}
        renderItem={(entry) => <RefusedEntry entry={entry} />}
        empty={{ icon: CircleCheck, text: words.allClear }}
      />
    </Screen>
  );
}
