import { formatPhone } from '@society-gate/core/kit/phone';
import { inviteMember, type Member, makeInviteCode, removeMember } from '@society-gate/core/members/contract';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { useRequest } from '../../forms/action';
import { Problem } from '../../forms/Problem';
import { host } from '../../platform/host';
import { refreshRevised } from '../../sync/catch-up';
import { now } from '../../sync/clock';
import { useActing } from '../../sync/session';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Dialog } from '../../ui/Dialog';
import { formatDay, joinDetails } from '../../ui/format';
import { useLanguage, useWords } from '../../ui/language';
import { Row } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { commonWords } from '../../ui/words';
import { memberWords } from './words';

const TONES = { active: 'yes', invited: 'waiting', lapsed: 'neutral' } as const;

function standingOf({ status, invitedUntil }: Member): keyof typeof TONES {
  if (status === 'active') return status;
  return invitedUntil > now() ? 'invited' : 'lapsed';
}

export function StatusBadge({ member }: { member: Member }): ReactElement {
  const standing = standingOf(member);
  return <Badge tone={TONES[standing]} label={useWords(memberWords).status[standing]} />;
}

function InviteCode({ id }: { id: string }): ReactElement {
  const words = useWords(memberWords);
  const language = useLanguage();
  const { societyName } = useActing().membership;
  const request = useRequest(makeInviteCode, words.refusals);
  const [made, setMade] = useState<{ code: string; expiresAt: string }>();
  const [isCopied, setCopied] = useState(false);
  if (!made) {
    return (
      <>
        <Problem of={request} />
        <Button
          label={words.makeCode}
          busy={request.busy}
          onPress={() => request.run(() => request.send({ id }).then(setMade))}
        />
      </>
    );
  }
  const code = `${made.code.slice(0, 5)} ${made.code.slice(5)}`;
  const share = async (): Promise<void> =>
    setCopied((await host.share(words.message(societyName, host.serverUrl, code))) === 'copied');
  return (
    <>
      <Text variant="display" center selectable>
        {code}
      </Text>
      <Text variant="quiet" center>
        {words.codeHint(formatDay(made.expiresAt, language))}
      </Text>
      {isCopied && <Notice tone="yes" text={words.copied} />}
      <Button kind="main" icon={Share2} label={words.share} onPress={share} />
    </>
  );
}

export function MemberDialog({ member, onClose }: { member: Member; onClose(): void }): ReactElement {
  const words = useWords(memberWords);
  const { roles } = useWords(commonWords);
  const removing = useRequest(removeMember, words.refusals);
  const renewing = useRequest(inviteMember, words.refusals);
  const [isConfirming, setConfirming] = useState(false);
  const remove = (): Promise<void> =>
    removing.run(() => removing.send({ id: member.id }).then(refreshRevised).then(onClose));
  const renew = (): Promise<void> => renewing.run(() => renewing.send(member).then(refreshRevised));
  return (
    <Dialog title={member.name} onClose={onClose}>
      <Row justify="space-between" wrap>
        <Text variant="quiet">{joinDetails(roles[member.role], member.flatLabel, formatPhone(member.phone))}</Text>
        <StatusBadge member={member} />
      </Row>
      <Problem of={renewing} />
      {standingOf(member) === 'lapsed' && (
        <Button kind="main" label={words.renew} busy={renewing.busy} onPress={renew} />
      )}
      {member.status === 'invited' && !isConfirming && <InviteCode id={member.id} />}
      {isConfirming && <Notice tone="waiting" text={words.removeWarning} />}
      <Problem of={removing} />
      <Button
        kind="danger"
        label={isConfirming ? words.confirmRemove : words.remove}
        busy={removing.busy}
        onPress={isConfirming ? remove : () => setConfirming(true)}
      />
    </Dialog>
  );
}
