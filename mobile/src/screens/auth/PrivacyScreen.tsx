import Bot from 'lucide-react-native/icons/bot';
import Database from 'lucide-react-native/icons/database';
import ExternalLink from 'lucide-react-native/icons/external-link';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Linking, View } from 'react-native';
import {
  IconTile,
  ListGroup,
  ListRow,
  PageIntro,
  ScreenScrollView,
  SectionHeader,
  StackScreen,
  Text,
} from '../../components/ui';
import { showErrorToast } from '../../services/toast';

const LICENSE_URL = 'https://creativecommons.org/licenses/by/4.0/';

const TOPICS = [
  {
    icon: Database,
    tint: 'blue',
    title: 'Where your data is held',
    text: 'Your email, chats, saved careers, plans and what Metier remembers about you are held in a Microsoft database. We don’t sell them.',
  },
  {
    icon: Bot,
    tint: 'lime',
    title: 'What the AI sees',
    text: 'To write a reply, we send your recent messages, what Metier remembers and any plan you’re discussing to an AI model service. It isn’t allowed to train on them, and we don’t send it your account email. No one else gets your data.',
  },
  {
    icon: EyeOff,
    tint: 'pink',
    title: 'No tracking',
    text: 'Metier has no analytics and no advertising. It asks for nothing on your phone beyond the network.',
  },
  {
    icon: Smartphone,
    tint: 'teal',
    title: 'On this phone',
    text: 'A copy of your recent chats, memory, careers and plans is kept so you can read them offline. Signing out removes it.',
  },
  {
    icon: Pencil,
    tint: 'green',
    title: 'You’re in control',
    text: 'In Profile you can see, edit or delete everything Metier remembers, and export your data. If you report a reply, we keep a copy to review.',
  },
  {
    icon: Trash,
    tint: 'orange',
    title: 'Leaving',
    text: 'Deleting your account signs you out at once. All your records are erased within 30 days, backups included.',
  },
] as const;

export function PrivacyScreen(): ReactElement {
  return (
    <StackScreen title="Privacy">
      <ScreenScrollView>
        <PageIntro
          title="Your story stays yours."
          description="What we keep, who sees it and how to remove it."
        />
        <View className="gap-5">
          {TOPICS.map(({ icon, tint, title, text }) => (
            <View key={title} className="flex-row gap-3">
              <IconTile icon={icon} tint={tint} />
              <View className="flex-1">
                <Text role="heading" weight="medium">
                  {title}
                </Text>
                <Text variant="small" color="secondary">
                  {text}
                </Text>
              </View>
            </View>
          ))}
        </View>
        <SectionHeader title="Where career data comes from" />
        <ListGroup>
          <ListRow
            title="U.S. Bureau of Labor Statistics"
            subtitle="Salaries, growth and openings come from its Occupational Employment and Wage Statistics and Employment Projections programs."
          />
          <ListRow
            title="O*NET® database"
            subtitle="This application includes information from the O*NET 31.0 Database by the U.S. Department of Labor, Employment and Training Administration (USDOL/ETA). Used under the CC BY 4.0 license. O*NET® is a trademark of USDOL/ETA. Metier has modified all or some of this information. USDOL/ETA has not approved, endorsed, or tested these modifications."
          />
          <ListRow
            role="link"
            title="CC BY 4.0 license"
            trailingIcon={ExternalLink}
            onPress={() => Linking.openURL(LICENSE_URL).catch(showErrorToast)}
          />
        </ListGroup>
      </ScreenScrollView>
    </StackScreen>
  );
}
