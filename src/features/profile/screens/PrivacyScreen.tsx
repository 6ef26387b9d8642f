import { Screen } from '@/shared/ui/Screen';
import { ScreenHeader } from '@/shared/ui/ScreenHeader';
import { Section } from '@/shared/ui/Section';
import { Typography } from '@/shared/ui/Typography';

import { PRIVACY_TOPICS } from '../domain/privacyTopics';

export function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader backTo="/profile" eyebrow="Privacy" title="Your kicks stay with you" />
      {PRIVACY_TOPICS.map(({ title, text }) => (
        <Section key={title} title={title}>
          <Typography color="secondary">{text}</Typography>
        </Section>
      ))}
    </Screen>
  );
}
