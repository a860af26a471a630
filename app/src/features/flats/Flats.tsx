import type { Flat } from '@society-gate/core/flats/contract';
import Building from 'lucide-react-native/icons/building';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { open } from '../../navigation/stack';
import { useRows, useSetStatus } from '../../sync/sets';
import { Button } from '../../ui/Button';
import { formatCount, joinDetails } from '../../ui/format';
import { Input } from '../../ui/Input';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useWords } from '../../ui/language';
import { Row } from '../../ui/layout';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { importScreen } from '../roster/screens';
import { AddBlock } from './AddBlock';
import { blockSet, flatSet, useFlatSearch } from './data';
import { EditFlat } from './EditFlat';
import { addFlatsScreen } from './screens';
import { flatWords } from './words';

export default function Flats(): ReactElement {
  const words = useWords(flatWords);
  const flats = useRows(flatSet);
  const blocks = useRows(blockSet);
  const status = useSetStatus(flatSet);
  const search = useFlatSearch();
  const [typed, setTyped] = useState('');
  const [isAddingBlock, setAddingBlock] = useState(false);
  const [edited, setEdited] = useState<Flat>();
  const importOffer = { label: words.importRoster, onPress: () => open(importScreen, {}) };
  const footer = (
    <Row>
      <Button grow label={words.addBlock} onPress={() => setAddingBlock(true)} />
      <Button grow kind="main" icon={Plus} label={words.addFlats} onPress={() => open(addFlatsScreen, {})} />
    </Row>
  );
  return (
    <Screen scroll={false} footer={footer}>
      {flats.length > 0 && <Input keyboard="search" label={words.search} value={typed} onChangeText={setTyped} />}
      <List
        header={<Text variant="quiet">{words.summary(formatCount(flats.length), blocks.length)}</Text>}
        items={search(typed)}
        keyOf={({ id }) => id}
        renderItem={(flat) => (
          <ListRow
            title={flat.label}
            detail={joinDetails(words.occupancies[flat.occupancy], flat.extension && words.intercom(flat.extension))}
            onPress={() => setEdited(flat)}
          />
        )}
        empty={
          flats.length
            ? { icon: Building, text: words.noMatch }
            : { icon: Building, text: words.noFlats, action: importOffer }
        }
        status={status}
      />
      {isAddingBlock && <AddBlock onClose={() => setAddingBlock(false)} />}
      {edited && <EditFlat flat={edited} onClose={() => setEdited(undefined)} />}
    </Screen>
  );
}
