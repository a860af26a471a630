import type { Flat } from '@society-gate/core/flats/contract';
import Send from 'lucide-react-native/icons/send';
import { type ReactElement, useState } from 'react';
import type { Action } from '../../../forms/action';
import { Problem } from '../../../forms/Problem';
import { useRows, useSetStatus } from '../../../sync/sets';
import { Button } from '../../../ui/Button';
import { Chip } from '../../../ui/Choice';
import { Pending } from '../../../ui/Empty';
import { Input } from '../../../ui/Input';
import { Keypad } from '../../../ui/Keypad';
import { useWords } from '../../../ui/language';
import { Row } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { Text } from '../../../ui/Text';
import { Tile, TileGrid } from '../../../ui/Tile';
import { commonWords } from '../../../ui/words';
import { flatSet, useFlatSearch } from '../../flats/data';
import { guardWords } from './words';

/** Enough for one number in every tower of a large society. */
const MOST_SHOWN = 30;
/** Until the number is complete, more than this would only slow a cheap phone down. */
const MOST_PARTIAL = 6;

interface Props {
  visitorName: string;
  flats: readonly Flat[];
  onChange(flats: readonly Flat[]): void;
  onSend(flats: readonly Flat[]): void;
  action: Action;
}

export function FlatStep({ visitorName, flats, onChange, onSend, action }: Props): ReactElement {
  const words = useWords(guardWords);
  const common = useWords(commonWords);
  const allFlats = useRows(flatSet);
  const status = useSetStatus(flatSet);
  const search = useFlatSearch();
  const [typed, setTyped] = useState('');
  const [usesKeyboard, setUsesKeyboard] = useState(false);
  const found = typed ? search(typed).filter(({ id }) => !flats.some((flat) => flat.id === id)) : [];
  const matches = found.slice(0, MOST_SHOWN).filter((flat, index) => index < MOST_PARTIAL || flat.number === typed);

  function add(flat: Flat): void {
    onChange([...flats, flat]);
    setTyped('');
    setUsesKeyboard(false);
  }

  const footer = (
    <>
      {!usesKeyboard && (
        <Keypad
          onDigit={(digit) => setTyped((before) => (before + digit).slice(0, 8))}
          onDelete={() => setTyped((before) => before.slice(0, -1))}
          extra={{ label: common.search, onPress: () => setUsesKeyboard(true) }}
        />
      )}
      <Problem of={action} />
      <Button
        kind="main"
        icon={Send}
        label={words.askFlat}
        disabled={flats.length === 0}
        onPress={() => onSend(flats)}
      />
    </>
  );
  return (
    <Screen title={words.whichFlat} subtitle={visitorName} footer={footer}>
      <Row wrap>
        {flats.map((flat) => (
          <Chip
            key={flat.id}
            selected
            label={flat.label}
            removeLabel={common.remove(flat.label)}
            onPress={() => onChange(flats.filter((kept) => kept !== flat))}
          />
        ))}
        {!usesKeyboard &&
          (typed ? (
            <Text variant="display">{typed}</Text>
          ) : (
            <Text variant="quiet">{flats.length ? words.addMore : words.typeNumber}</Text>
          ))}
      </Row>
      {usesKeyboard && (
        <Input autoFocus keyboard="search" label={words.searchFlat} value={typed} onChangeText={setTyped} />
      )}
      <TileGrid columns={matches.some(({ label }) => label.length > 7) ? 2 : 3}>
        {matches.map((flat) => (
          <Tile key={flat.id} offered label={flat.label} onPress={() => add(flat)} />
        ))}
      </TileGrid>
      <Pending status={status} />
      {status === 'ready' && allFlats.length === 0 && <Notice text={words.noFlats} />}
      {typed !== '' && allFlats.length > 0 && matches.length === 0 && <Notice tone="waiting" text={words.noSuchFlat} />}
    </Screen>
  );
}
