import Globe from 'lucide-react-native/icons/globe';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useState, type ReactElement } from 'react';
import { Linking, View } from 'react-native';
import {
  buildCallLink,
  buildTextLink,
  DIRECTORY_LINK,
  type HelpLine,
  type HelpLink,
} from '../../domain/helpLines';
import { Button, Card, Icon, Text, useAnnouncement } from '../ui';

interface LinkProps {
  onOpenLink: (link: HelpLink) => void;
}

function CardHeading({ title, subtitle }: { title: string; subtitle: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <Icon icon={HeartHandshake} color="tealText" />
      <View className="flex-1">
        <Text role="heading" weight="semibold">
          {title}
        </Text>
        <Text variant="small" color="secondary">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

function DirectoryLink({ onOpenLink }: LinkProps): ReactElement {
  return (
    <Text
      role="link"
      variant="small"
      className="underline"
      onPress={() => onOpenLink(DIRECTORY_LINK)}
    >
      {DIRECTORY_LINK.label}
    </Text>
  );
}

function NationalContent({
  helpLine,
  onOpenLink,
}: LinkProps & { helpLine: HelpLine }): ReactElement {
  const { name, countryName, isFree, emergencyNumber } = helpLine;
  const callLink = buildCallLink(helpLine);
  const textLink = buildTextLink(helpLine);
  return (
    <>
      <CardHeading
        title={name}
        subtitle={`${isFree ? 'Free, confidential' : 'Confidential'}, any hour in ${countryName}`}
      />
      <View className="flex-row flex-wrap gap-2">
        <Button
          label={callLink.label}
          icon={Phone}
          variant="teal"
          size="dense"
          className="max-w-full grow"
          onPress={() => onOpenLink(callLink)}
        />
        <Button
          label={textLink.label}
          icon={MessageSquare}
          variant="surface"
          size="dense"
          className="max-w-full grow"
          onPress={() => onOpenLink(textLink)}
        />
      </View>
      <Text variant="small">
        If you are in danger now, call{' '}
        <Text variant="small" weight="semibold">
          {emergencyNumber}
        </Text>{' '}
        or your local emergency number. Outside {countryName}, see{' '}
        <DirectoryLink onOpenLink={onOpenLink} />.
      </Text>
    </>
  );
}

function FallbackContent({ onOpenLink }: LinkProps): ReactElement {
  return (
    <>
      <CardHeading title="Talk to someone now" subtitle="Confidential help lines by country" />
      <Button
        label="Find a help line"
        icon={Globe}
        variant="teal"
        onPress={() => onOpenLink(DIRECTORY_LINK)}
      />
      <Text variant="small">
        If you are in danger now, call your local emergency number. In many countries,{' '}
        <Text variant="small" weight="semibold">
          112
        </Text>{' '}
        works from a mobile phone. For a line near you, see{' '}
        <DirectoryLink onOpenLink={onOpenLink} />.
      </Text>
    </>
  );
}

/** Without a `helpLine`, the card refers to an international directory. */
export function HelpLineCard({ helpLine }: { helpLine: HelpLine | undefined }): ReactElement {
  const [failureMessage, setFailureMessage] = useState<string>();
  useAnnouncement(failureMessage);

  function openLink(link: HelpLink): void {
    setFailureMessage(undefined);
    Linking.openURL(link.url).catch(() => setFailureMessage(link.failureMessage));
  }

  return (
    <Card tint="teal" className="gap-3">
      {helpLine ? (
        <NationalContent helpLine={helpLine} onOpenLink={openLink} />
      ) : (
        <FallbackContent onOpenLink={openLink} />
      )}
      {failureMessage ? (
        <Text selectable role="alert" weight="semibold" color="tealText">
          {failureMessage}
        </Text>
      ) : null}
    </Card>
  );
}
