import { router, type ErrorBoundaryProps } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/notice';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';

interface TroubleProps {
  title: string;
  detail: string;
  error: unknown;
  children: ReactNode;
}

/** A whole-screen failure. It needs no navigator, since that may be what failed. */
export function Trouble({ error, children, ...words }: TroubleProps): ReactElement {
  return (
    <ScrollView role="main" contentContainerStyle={useStyles().page}>
      <EmptyState {...words}>
        {children}
        <Text variant="small" tone="muted" numberOfLines={6} selectable>
          {error instanceof Error ? error.message : String(error)}
        </Text>
      </EmptyState>
    </ScrollView>
  );
}

export function ScreenCrash({ error, retry }: ErrorBoundaryProps): ReactElement {
  const goHome = (): void => {
    router.dismissTo('/');
    void retry();
  };
  return (
    <Trouble
      title="This screen could not be shown"
      detail="Your layouts and plans are not affected."
      error={error}
    >
      <Button label="Go to layouts" icon="home" kind="primary" onPress={goHome} />
      <Button label="Try again" onPress={() => void retry()} />
    </Trouble>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  page: { flexGrow: 1, justifyContent: 'center', backgroundColor: colors.ground },
}));
