import type { LucideIcon } from 'lucide-react-native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Hammer from 'lucide-react-native/icons/hammer';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PenTool from 'lucide-react-native/icons/pen-tool';
import type { ReactElement } from 'react';
import { INTEREST_TYPE_LABELS, listTopTypes, type InterestType } from '../../domain/interestScores';
import type { InterestScores } from '../../generated/api';
import type { Tint } from '../../theme/colors';
import { IconTile, ListGroup, ListRow } from '../ui';

const TYPE_DETAILS: Record<InterestType, { icon: LucideIcon; tint: Tint; summary: string }> = {
  realistic: { icon: Hammer, tint: 'orange', summary: 'Making, fixing and working outdoors' },
  investigative: { icon: FlaskConical, tint: 'blue', summary: 'Asking why and solving problems' },
  artistic: { icon: PenTool, tint: 'pink', summary: 'Designing, writing and inventing' },
  social: { icon: HeartHandshake, tint: 'teal', summary: 'Teaching and caring for people' },
  enterprising: { icon: Megaphone, tint: 'lime', summary: 'Persuading and taking charge' },
  conventional: { icon: ListChecks, tint: 'green', summary: 'Keeping details and plans in order' },
};

export function TopInterestTypes({ scores }: { scores: InterestScores }): ReactElement {
  const topTypes = listTopTypes(scores);
  return (
    <ListGroup>
      {topTypes.map((type) => {
        const { icon, tint, summary } = TYPE_DETAILS[type];
        return (
          <ListRow
            key={type}
            leading={<IconTile icon={icon} tint={tint} />}
            title={INTEREST_TYPE_LABELS[type]}
            subtitle={summary}
          />
        );
      })}
      {topTypes.length === 0 && (
        <ListRow
          title="All six came out even"
          subtitle="Retake the quiz and go with your first reaction. Think about what you’d enjoy, not what you’re good at."
        />
      )}
    </ListGroup>
  );
}
