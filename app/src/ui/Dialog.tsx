import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBack } from '../navigation/stack';
import { IconButton } from './Button';
import { useWords } from './language';
import { Row } from './layout';
import { Text } from './Text';
import { useTheme, useWide } from './theme';
import { SPACE } from './tokens';
import { commonWords } from './words';

/** A sheet at the foot of a phone's screen, and a box in the middle of a wide one. */
export function Dialog({
  title,
  onClose,
  children,
}: {
  title: string;
  onClose(): void;
  children: ReactNode;
}): ReactElement {
  const theme = useTheme();
  const words = useWords(commonWords);
  const isWide = useWide();
  const { bottom } = useSafeAreaInsets();
  useBack(onClose);
  return (
    <Modal transparent onRequestClose={onClose} aria-label={title}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { justifyContent: isWide ? 'center' : 'flex-end' }]}
      >
        <View
          style={[
            styles.sheet,
            isWide && styles.box,
            { backgroundColor: theme.ground, borderColor: theme.line, paddingBottom: bottom + SPACE.l },
          ]}
        >
          <Row justify="space-between">
            <Text variant="title" heading>
              {title}
            </Text>
            <IconButton icon={X} label={words.close} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, alignItems: 'center', backgroundColor: 'rgba(0, 0, 0, 0.6)' },
  sheet: {
    width: '100%',
    maxWidth: 520,
    maxHeight: '92%',
    gap: SPACE.s,
    paddingTop: SPACE.s,
    paddingHorizontal: SPACE.l,
    borderTopWidth: 1,
    borderTopLeftRadius: 20,
    borderTopRightRadius: 20,
  },
  box: { borderRadius: 20 },
  content: { gap: SPACE.m },
});
