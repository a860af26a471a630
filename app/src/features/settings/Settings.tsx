import { formatPhone } from '@society-gate/core/kit/phone';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { open } from '../../navigation/stack';
import { useActing } from '../../sync/session';
import { Choice } from '../../ui/Choice';
import { ListRow } from '../../ui/ListRow';
import { defineWords, setLanguage, useLanguage, useWords } from '../../ui/language';
import { Screen } from '../../ui/Screen';
import { SignOut } from '../auth/SignOut';
import { switcherScreen } from '../members/screens';
import { helpScreen } from '../onboarding/screens';

const settingsWords = defineWords({
  hi: { language: 'भाषा', switchTo: 'फ़्लैट या काम बदलें', help: 'यह कैसे चलता है' },
  en: { language: 'Language', switchTo: 'Switch flat or role', help: 'How it works' },
});

const LANGUAGES = [
  { value: 'hi', label: 'हिन्दी' },
  { value: 'en', label: 'English' },
] as const;

export default function Settings(): ReactElement {
  const words = useWords(settingsWords);
  const { user } = useActing();
  return (
    <Screen>
      <ListRow icon={User} title={user.name} detail={formatPhone(user.phone)} />
      <Choice label={words.language} options={LANGUAGES} value={useLanguage()} onChange={setLanguage} />
      <ListRow icon={ArrowLeftRight} title={words.switchTo} onPress={() => open(switcherScreen, {})} />
      <ListRow icon={BookOpen} title={words.help} onPress={() => open(helpScreen, {})} />
      <SignOut />
    </Screen>
  );
}
