import type { Flat } from '@society-gate/core/flats/contract';
import { VisitorDetails } from '@society-gate/core/visits/contract';
import { type ReactElement, useEffect, useState } from 'react';
import { v4 as uuid } from 'uuid';
import type * as v from 'valibot';
import { useAction } from '../../../forms/action';
import { useCheckedForm } from '../../../forms/form';
import { close, useBack } from '../../../navigation/stack';
import { useRows } from '../../../sync/sets';
import { enqueue } from '../../../sync/writes';
import { Button } from '../../../ui/Button';
import { Dialog } from '../../../ui/Dialog';
import { joinDetails } from '../../../ui/format';
import { useWords } from '../../../ui/language';
import { flatSet, searchOf } from '../../flats/data';
import { draftPhoto, draftVisit, hereAndNow } from '../data';
import { FlatStep } from './FlatStep';
import { VisitorStep } from './VisitorStep';
import { guardWords } from './words';

type Visitor = v.InferOutput<typeof VisitorDetails>;

const BLANK = { purpose: 'guest', visitorName: '', company: '', visitorPhone: '', vehicleReg: '' } as const;

/** One visit for each flat. They share a group, and the photo, which is sent once. */
function logEntry(visitor: Visitor, flats: readonly Flat[], jpeg?: string): Promise<void> {
  const groupId = uuid();
  const when = hereAndNow();
  const visits = flats.map((flat, index) => {
    const id = index === 0 ? groupId : uuid();
    return draftVisit(
      { ...visitor, ...when, id, groupId, flatId: flat.id },
      { lane: id, label: joinDetails(flat.label, visitor.visitorName) },
    );
  });
  const photo = jpeg ? [draftPhoto({ id: groupId, jpeg }, { lane: groupId, label: visitor.visitorName })] : [];
  return enqueue([...visits, ...photo]);
}

export default function NewEntry(): ReactElement {
  const words = useWords(guardWords);
  const action = useAction();
  // Indexes the flats while the guard reads the first step.
  const flatRows = useRows(flatSet);
  useEffect(() => void setTimeout(() => searchOf(flatRows)), [flatRows]);
  const [visitor, setVisitor] = useState<Visitor>();
  const [flats, setFlats] = useState<readonly Flat[]>([]);
  const [jpeg, setJpeg] = useState<string>();
  const [isLeaving, setLeaving] = useState(false);
  const form = useCheckedForm(VisitorDetails, BLANK, action, async (checked) => setVisitor(checked));
  const { visitorName, company, visitorPhone, vehicleReg } = form.watch();
  const hasTyped = Boolean(jpeg || visitorPhone || vehicleReg || (visitorName && visitorName !== company));
  useBack(() => (visitor ? setVisitor(undefined) : setLeaving(true)), Boolean(visitor) || hasTyped);

  if (visitor) {
    const send = (chosen: readonly Flat[]): Promise<void> =>
      action.run(() => logEntry(visitor, chosen, jpeg).then(close));
    return (
      <FlatStep visitorName={visitor.visitorName} flats={flats} onChange={setFlats} onSend={send} action={action} />
    );
  }
  return (
    <>
      <VisitorStep form={form} jpeg={jpeg} onPhoto={setJpeg} />
      {isLeaving && (
        <Dialog title={words.leaveTitle} onClose={() => setLeaving(false)}>
          <Button kind="danger" label={words.leave} onPress={close} />
          <Button kind="main" label={words.stay} onPress={() => setLeaving(false)} />
        </Dialog>
      )}
    </>
  );
}
