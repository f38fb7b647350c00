import { useQuery } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import { serverInfoQuery, useMe, useSignOut } from '@/features/auth';
import { PlanCard, SubscriptionRows } from '@/features/billing';
import { CrashReportsRow } from '@/features/crash-report';
import { openPage } from '@/shared/lib/open-page';
import { Card, Row, Screen, Section, toast } from '@/shared/ui';
import { IdentityCard } from './identity-card';

function to(href: Href): () => void {
  return () => router.push(href);
}

function ContactRow(): ReactElement | null {
  const address = useQuery(serverInfoQuery).data?.contactEmail;
  if (!address) return null;
  const write = (): void => {
    Linking.openURL(`mailto:${address}`).catch(() => toast(`Write to ${address}`));
  };
  return <Row icon="help-buoy-outline" title="Contact us" subtitle={address} onPress={write} />;
}

export function ProfileScreen(): ReactElement {
  const { email, emailConfirmed } = useMe();
  const signOut = useSignOut();
  return (
    <Screen title="Profile" kind="tab">
      <View className="gap-2.5">
        <IdentityCard />
        <PlanCard />
      </View>
      <Section title="Account">
        <Card rows>
          <Row
            icon="mail-outline"
            title="Email"
            subtitle={emailConfirmed ? email : `${email}\nNot confirmed yet`}
            onPress={to('/settings/email')}
          />
          <Row
            icon="notifications-outline"
            title="Notification settings"
            onPress={to('/settings/notifications')}
          />
          <SubscriptionRows />
        </Card>
      </Section>
      <Section title="Privacy">
        <Card rows>
          <Row icon="ban-outline" title="Blocked people" onPress={to('/settings/blocked')} />
          <Row icon="chatbubble-outline" title="My comments" onPress={to('/settings/comments')} />
          <Row icon="download-outline" title="Download my data" onPress={to('/settings/export')} />
          <CrashReportsRow />
        </Card>
      </Section>
      <Section title="About">
        <Card rows>
          <Row icon="reader-outline" title="Terms of use" onPress={() => openPage('/terms')} />
          <Row icon="shield-outline" title="Privacy policy" onPress={() => openPage('/privacy')} />
          <ContactRow />
        </Card>
      </Section>
      <Card rows>
        <Row icon="log-out-outline" title="Sign out" chevron={false} onPress={signOut} />
        <Row
          danger
          icon="trash-outline"
          title="Delete my account and data"
          onPress={to('/settings/delete-account')}
        />
      </Card>
    </Screen>
  );
}
