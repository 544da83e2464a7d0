import { spacing } from '@baton/design';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Logo } from '../ui/Logo';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';
import { Text } from '../ui/Text';

interface SignInLayoutProps {
  title: string;
  subtitle: string;
  children: ReactNode;
  footer?: ReactNode;
}

export function SignInLayout({ title, subtitle, children, footer }: SignInLayoutProps): ReactNode {
  return (
    <Screen>
      <ScrollContent style={styles.content}>
        <Logo />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        <Text color="textMuted">{subtitle}</Text>
        <View style={styles.form}>{children}</View>
        {footer}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.xl, paddingTop: 64 },
  title: { marginTop: spacing.lg },
  form: { flexGrow: 1, gap: spacing.md, marginTop: spacing.lg },
});
