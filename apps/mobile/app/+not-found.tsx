import { Redirect } from 'expo-router';
import type { ReactElement } from 'react';
import { useSession } from '@/features/auth/services/session';

const HOMES = {
  'signed-out': '/welcome',
  'needs-profile': '/set-up',
  'deletion-pending': '/deletion-pending',
  ready: '/',
} as const;

export default function NotFound(): ReactElement {
  return <Redirect href={HOMES[useSession((session) => session.stage) ?? 'signed-out']} />;
}
