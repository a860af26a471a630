import { flatLabel } from '@society-gate/core/kit/flat-names';
import { formatPhone } from '@society-gate/core/kit/phone';
import { Refusal } from '@society-gate/core/kit/refusal';
import { importRoster, MAX_ROSTER_BYTES, previewRoster, type RosterResult } from '@society-gate/core/roster/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import { type ReactElement, useState } from 'react';
import { useRequest } from '../../forms/action';
import { Problem } from '../../forms/Problem';
import { close } from '../../navigation/stack';
import { pickFile } from '../../platform/files';
import { refreshRevised } from '../../sync/catch-up';
import { send } from '../../sync/client';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { formatCount, joinDetails } from '../../ui/format';
import { List } from '../../ui/List';
import { ListRow } from '../../ui/ListRow';
import { useWords } from '../../ui/language';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { commonWords } from '../../ui/words';
import { rowProblems } from './problem-words';
import { rosterWords } from './words';

type Column = keyof (typeof rosterWords)['hi']['columns'];

interface Chosen {
  name: string;
  bytes: Uint8Array;
  result: RosterResult;
  isImported: boolean;
}

function Summary({ result: { rows, errors, newBlocks, newFlats }, isImported }: Chosen): ReactElement {
  const words = useWords(rosterWords);
  const newcomers = rows.filter(({ isNew }) => isNew);
  const admins = newcomers.filter(({ role }) => role === 'admin').map(({ name }) => name);
  return (
    <Card tone={isImported ? 'yes' : undefined}>
      <Text variant="title">{(isImported ? words.invited : words.willInvite)(formatCount(newcomers.length))}</Text>
      <Text variant="quiet">{words.newPlaces(newBlocks, formatCount(newFlats))}</Text>
      {newcomers.length < rows.length && (
        <Text variant="quiet">{words.already(formatCount(rows.length - newcomers.length))}</Text>
      )}
      {errors.length > 0 && (
        <Text variant="label" tone="no">
          {words.skipped(errors.length)}
        </Text>
      )}
      {admins.length > 0 && <Notice tone="waiting" text={words.newAdmins(admins.join(', '))} />}
    </Card>
  );
}

function Line({ item }: { item: RosterResult['rows' | 'errors'][number] }): ReactElement {
  const words = useWords(rosterWords);
  const problems = useWords(rowProblems);
  const { roles } = useWords(commonWords);
  if ('code' in item) return <Notice tone="no" text={`${words.line(item.line)}: ${problems[item.code]}`} />;
  return (
    <ListRow
      title={item.name}
      detail={joinDetails(item.flat && flatLabel(item.block, item.flat), roles[item.role], formatPhone(item.phone))}
    />
  );
}

export default function Import(): ReactElement {
  const words = useWords(rosterWords);
  const [chosen, setChosen] = useState<Chosen>();
  const [column, setColumn] = useState<Column>('phone');
  const request = useRequest(importRoster, words.refusals(words.columns[column]));

  async function choose(): Promise<void> {
    const file = await pickFile();
    if (!file) return;
    setChosen(undefined);
    if (file.bytes.length > MAX_ROSTER_BYTES) throw new Refusal('too_large');
    try {
      setChosen({ ...file, result: await send(previewRoster, { file: file.bytes }), isImported: false });
    } catch (error) {
      if (error instanceof Refusal && error.details.column) setColumn(error.details.column as Column);
      throw error;
    }
  }

  async function confirm(file: Chosen): Promise<void> {
    setChosen({ ...file, result: await request.send({ file: file.bytes }), isImported: true });
    await refreshRevised();
  }

  const canImport = chosen && !chosen.isImported && chosen.result.rows.some(({ isNew }) => isNew);
  const footer = (
    <>
      <Problem of={request} />
      <Row>
        <Button
          grow
          kind={chosen ? 'plain' : 'main'}
          icon={FileUp}
          label={chosen ? words.chooseAnother : words.chooseFile}
          busy={request.busy && !chosen}
          onPress={() => request.run(choose)}
        />
        {canImport && (
          <Button
            grow
            kind="main"
            label={words.confirm}
            busy={request.busy}
            onPress={() => request.run(() => confirm(chosen))}
          />
        )}
        {chosen && !canImport && <Button grow kind="main" label={words.done} onPress={close} />}
      </Row>
    </>
  );
  return (
    <Screen title={words.title} subtitle={chosen?.name} scroll={false} footer={footer}>
      <List
        header={chosen && <Summary {...chosen} />}
        items={chosen ? [...chosen.result.errors, ...chosen.result.rows] : []}
        keyOf={({ line }) => String(line)}
        renderItem={(item) => <Line item={item} />}
        empty={{ icon: FileUp, text: words.intro }}
      />
    </Screen>
  );
}
