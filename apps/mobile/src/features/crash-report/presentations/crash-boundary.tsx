import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { EmptyState } from '@/shared/ui';
import { crashReports } from '../infra/crashlytics';

function Crashed({ resetErrorBoundary }: FallbackProps): ReactElement {
  return (
    <View role="alert" className="flex-1 justify-center">
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message="Your saved ideas are safe."
        action={{ label: 'Try again', onPress: resetErrorBoundary }}
      />
    </View>
  );
}

export function CrashBoundary({ children }: { children: ReactNode }): ReactElement {
  return (
    <ErrorBoundary FallbackComponent={Crashed} onError={(error) => crashReports?.record(error)}>
      {children}
    </ErrorBoundary>
  );
}
