import { acceptInvitation, type Membership, redeemInviteCode } from '@society-gate/core/members/contract';
import Building from 'lucide-react-native/icons/building';
import House from 'lucide-react-native/icons/house';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import { type ComponentProps, type ReactElement, useEffect } from 'react';
import { useRequest } from '../../forms/action';
import { Field } from '../../forms/Field';
import { useCheckedForm } from '../../forms/form';
import { Problem } from '../../forms/Problem';
import { closeAll } from '../../navigation/stack';
import { catchUp, refreshAccount } from '../../sync/catch-up';
import { actAs, useSession } from '../../sync/session';
import { Badge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { joinDetails } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { useWords } from '../../ui/language';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { commonWords } from '../../ui/words';
import { Personas } from '../auth/Personas';
import { SignOut } from '../auth/SignOut';
import { memberWords } from './words';

const ROLE_ICONS = { resident: House, guard: Shield, admin: Building, shopkeeper: Store };

function enter({ id }: Membership): void {
  actAs(id);
  closeAll();
}

async function join(accepting: Promise<Membership>): Promise<void> {
  const membership = await accepting;
  await refreshAccount();
  enter(membership);
}

type RowProps = { membership: Membership } & Pick<ComponentProps<typeof ListRow>, 'trailing' | 'onPress'>;

function MembershipRow({ membership: { role, flatLabel, societyName }, ...row }: RowProps): ReactElement {
  const { roles } = useWords(commonWords);
  return <ListRow {...row} icon={ROLE_ICONS[role]} title={joinDetails(flatLabel, roles[role])} detail={societyName} />;
}

/** Where a person accepts invitations and chooses which flat, role or society to act in. */
export default function Switcher(): ReactElement {
  const words = useWords(memberWords);
  const { memberships = [], membership: current } = useSession() ?? {};
  const invitations = memberships.filter(({ status }) => status === 'invited');
  const active = memberships.filter(({ status }) => status === 'active');
  const accepting = useRequest(acceptInvitation, {});
  const redeeming = useRequest(redeemInviteCode, words.refusals);
  const form = useCheckedForm(redeemInviteCode.input, { code: '' }, redeeming, (input) => join(redeeming.send(input)));
  useEffect(() => void catchUp(), []);
  return (
    <Screen title={words.choose}>
      {invitations.length > 0 && (
        <Section title={words.invitations}>
          <Problem of={accepting} />
          {invitations.map((invitation) => (
            <MembershipRow
              key={invitation.id}
              membership={invitation}
              trailing={
                <Button
                  kind="main"
                  label={words.accept}
                  onPress={() => accepting.run(() => join(accepting.send({ id: invitation.id })))}
                />
              }
            />
          ))}
        </Section>
      )}
      {active.map((membership) => (
        <MembershipRow
          key={membership.id}
          membership={membership}
          trailing={membership.id === current?.id && <Badge tone="yes" label={words.current} />}
          onPress={() => enter(membership)}
        />
      ))}
      {memberships.length === 0 && <Notice text={words.notInvited} />}
      <Personas />
      <Field form={form} name="code" keyboard="capitals" label={words.inviteCode} />
      <Problem of={redeeming} />
      <Button
        kind={memberships.length ? 'plain' : 'main'}
        label={words.useCode}
        busy={redeeming.busy}
        onPress={form.submit}
      />
      {!current && <SignOut />}
    </Screen>
  );
}
