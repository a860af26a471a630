import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { back, LevelContext, useIsShown } from '../navigation/stack';
import { IconButton } from './Button';
import { setLanguage, useLanguage, useWords } from './language';
import { Column, Row } from './layout';
import { Text } from './Text';
import { Toast } from './Toast';
import { Touch } from './Touch';
import { useTheme } from './theme';
import { SMALL_TARGET, SPACE } from './tokens';
import { commonWords } from './words';

interface Heading {
  title: string;
  subtitle?: string;
  onTitlePress?(): void;
}

/** What the shell adds to every screen of a workspace. `home` heads the screens that have no title. */
export const ScreenChrome = createContext<{ home?: Heading; status?: ReactNode; banner?: ReactNode }>({});

interface Props extends Partial<Heading> {
  children: ReactNode;
  /** Pinned within the thumb's reach. */
  footer?: ReactNode;
  /** False when the content is a List, which scrolls by itself. */
  scroll?: boolean;
}

function LanguageSwitch(): ReactElement {
  const theme = useTheme();
  const other =
    useLanguage() === 'hi' ? ({ code: 'en', name: 'English' } as const) : ({ code: 'hi', name: 'हिन्दी' } as const);
  return (
    <Touch
      label={other.name}
      onPress={() => setLanguage(other.code)}
      style={[styles.language, { borderColor: theme.edge }]}
    >
      <Text variant="small" bold colour={theme.text}>
        {other.name}
      </Text>
    </Touch>
  );
}

function Header({ title, subtitle, onTitlePress, status }: Heading & { status?: ReactNode }): ReactElement {
  const theme = useTheme();
  const words = useWords(commonWords);
  const isPushed = useContext(LevelContext) > 0;
  const heading = (
    <>
      <Row gap="xs">
        <Text variant="title" heading lines={2}>
          {title}
        </Text>
        {onTitlePress && <ChevronDown color={theme.text} size={20} style={{ flexShrink: 0 }} />}
      </Row>
      <Row>
        {status}
        {subtitle ? (
          <Text variant="small" lines={1}>
            {subtitle}
          </Text>
        ) : null}
      </Row>
    </>
  );
  return (
    <View style={[styles.header, isPushed && styles.afterArrow]}>
      {isPushed && <IconButton icon={ArrowLeft} label={words.back} onPress={back} />}
      <Column grow gap="none">
        {onTitlePress ? (
          <Touch label={title} onPress={onTitlePress}>
            {heading}
          </Touch>
        ) : (
          heading
        )}
      </Column>
      <LanguageSwitch />
    </View>
  );
}

export function Screen({ children, footer, scroll = true, title, ...heading }: Props): ReactElement {
  const { home, status, banner } = useContext(ScreenChrome);
  const isShown = useIsShown();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Header {...(title === undefined && home ? home : { ...heading, title: title ?? '' })} status={status} />
      {isShown && banner}
      {scroll ? (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.fill} contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.fill, styles.content]}>{children}</View>
      )}
      {isShown && <Toast />}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, width: '100%', maxWidth: 720, alignSelf: 'center', paddingHorizontal: SPACE.m },
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 68, paddingVertical: 2 },
  afterArrow: { marginLeft: -SPACE.m },
  language: {
    minHeight: SMALL_TARGET,
    justifyContent: 'center',
    paddingHorizontal: SPACE.m,
    borderWidth: 1,
    borderRadius: SMALL_TARGET / 2,
  },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACE.m, paddingBottom: SPACE.s },
  footer: { gap: SPACE.s, paddingVertical: SPACE.s },
});
