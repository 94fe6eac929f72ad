import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/notice';
import { Screen } from '@/ui/screen';

export function Missing({ what }: { what: 'layout' | 'plan' | 'page' }): ReactElement {
  return (
    <Screen title="Not found">
      <EmptyState
        title={`This ${what} is not here`}
        detail="It may have been deleted, or the link may come from another device."
      >
        <Button
          label="Go to layouts"
          icon="home"
          kind="primary"
          onPress={() => router.dismissTo('/')}
        />
      </EmptyState>
    </Screen>
  );
}
