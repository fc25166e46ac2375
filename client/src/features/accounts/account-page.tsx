import CalendarHeart from 'lucide-react-native/icons/calendar-heart';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from '../../ui/stack.tsx';
import { Text } from '../../ui/text.tsx';
import { createStyles, RADIUS, useAppTheme } from '../../ui/theme.ts';

/** The frame of the screens that are shown while signed out. */
export function AccountPage({
  title,
  message,
  children,
}: {
  title: string;
  message: string;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.page, { paddingTop: top }]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: bottom + 24 }]}
      >
        <Column gap={16} style={styles.column}>
          <View style={styles.logo}>
            <CalendarHeart size={26} color={colors.onPrimary} />
          </View>
          <Column gap={4}>
            <Text variant="title" role="heading">
              {title}
            </Text>
            <Text tone="muted">{message}</Text>
          </Column>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: 24 },
  column: { width: '100%', maxWidth: 400 },
  logo: {
    alignSelf: 'flex-start',
    padding: 11,
    borderRadius: RADIUS.card,
    backgroundColor: colors.primary,
  },
}));
