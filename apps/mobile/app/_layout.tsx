import '../global.css';
import type { ReactElement } from 'react';
import { Providers } from '@/bootstrap/providers';
import { RootStack } from '@/bootstrap/root-stack';
import { startApp } from '@/bootstrap/start-app';
import { CrashBoundary } from '@/features/crash-report';

startApp();

export default function RootLayout(): ReactElement {
  return (
    <Providers>
      <CrashBoundary>
        <RootStack />
      </CrashBoundary>
    </Providers>
  );
}
