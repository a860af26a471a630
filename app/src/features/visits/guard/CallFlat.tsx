import { type Decision, REASONS, type Reason, type Visit } from '@society-gate/core/visits/contract';
import { isParcel } from '@society-gate/core/visits/rules';
import Check from 'lucide-react-native/icons/check';
import Footprints from 'lucide-react-native/icons/footprints';
import Package from 'lucide-react-native/icons/package';
import Phone from 'lucide-react-native/icons/phone';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import Smartphone from 'lucide-react-native/icons/smartphone';
import User from 'lucide-react-native/icons/user';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useAction } from '../../../forms/action';
import { Problem } from '../../../forms/Problem';
import { useRows } from '../../../sync/sets';
import { enqueue } from '../../../sync/writes';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { useWords } from '../../../ui/language';
import { Column } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Section } from '../../../ui/Section';
import { Text } from '../../../ui/Text';
import { Tile, TileGrid } from '../../../ui/Tile';
import type { Icon } from '../../../ui/theme';
import { flatSet } from '../../flats/data';
import { draftChange } from '../data';
import { visitWords } from '../words';
import { guardWords } from './words';

const REASON_ICONS: Record<Reason, Icon> = {
  intercom: Phone,
  visitor_phoned: Smartphone,
  sent_someone: Footprints,
  resident_at_gate: User,
  no_answer: PhoneMissed,
};

/** How to reach the flat without its phone number, and then a record of what it said. */
export function CallFlat({
  visit,
  mayDecide,
  onClose,
}: {
  visit: Visit;
  mayDecide: boolean;
  onClose(): void;
}): ReactElement {
  const words = useWords(guardWords);
  const { answers } = useWords(visitWords);
  const action = useAction();
  const [reason, setReason] = useState<Reason>();
  const extension = useRows(flatSet).find(({ id }) => id === visit.flatId)?.extension;
  const record = (state: Decision): Promise<void> => action.run(() => enqueue([draftChange(visit, { state, reason })]));

  if (reason && mayDecide) {
    return (
      <Dialog title={`${visit.flatLabel} · ${words.whatAnswer}`} onClose={() => setReason(undefined)}>
        <Problem of={action} />
        {reason !== 'no_answer' && (
          <Button kind="yes" icon={Check} label={answers.approved} onPress={() => record('approved')} />
        )}
        <Button kind="danger" icon={X} label={answers.declined} onPress={() => record('declined')} />
        {isParcel(visit) && (
          <Button icon={Package} label={answers.left_at_gate} onPress={() => record('left_at_gate')} />
        )}
      </Dialog>
    );
  }
  return (
    <Dialog title={`${visit.flatLabel} · ${words.callFlat}`} onClose={onClose}>
      {extension ? (
        <Column gap="none" align="center">
          <Text variant="quiet">{words.intercom}</Text>
          <Text variant="display" tone="waiting">
            {extension}
          </Text>
        </Column>
      ) : (
        <Text>{words.noIntercom}</Text>
      )}
      {mayDecide ? (
        <Section title={words.howAsked}>
          <TileGrid columns={2}>
            {REASONS.filter((tile) => extension || tile !== 'intercom').map((tile) => (
              <Tile
                key={tile}
                size="small"
                icon={REASON_ICONS[tile]}
                label={words.reasons[tile]}
                onPress={() => setReason(tile)}
              />
            ))}
          </TileGrid>
        </Section>
      ) : (
        <Notice text={words.askToOpenApp} />
      )}
    </Dialog>
  );
}
