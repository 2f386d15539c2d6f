import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '../component/Button';
import { EmptyState } from '../component/EmptyState';
import { ErrorBoundary } from '../component/ErrorBoundary';
import { BackButton, Screen, ScreenTitle } from '../component/Screen';

function Failed({ message, onTryAgain }: { message: string; onTryAgain(): void }) {
  const navigation = useNavigation();
  const isFirst = useRoute().name === 'Camera';
  return (
    <Screen
      header={
        <>
          {!isFirst && <BackButton onPress={navigation.goBack} />}
          <ScreenTitle>Something went wrong</ScreenTitle>
        </>
      }
    >
      <EmptyState
        icon="alert"
        message={`This screen could not be shown. Your photos and marks are safe. ${message}`}
      >
        <Button label="Try again" icon="refresh" onPress={onTryAgain} />
        {isFirst && (
          <Button
            label="Open Gallery"
            tone="plain"
            onPress={() => navigation.navigate('Gallery')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}

const failed = (message: string, tryAgain: () => void) => (
  <Failed message={message} onTryAgain={tryAgain} />
);

/** Goes round each screen. The camera, a time lapse and the marks are in the store, and carry on. */
export function Guarded({ children }: { children: ReactNode }) {
  return <ErrorBoundary fallback={failed}>{children}</ErrorBoundary>;
}
