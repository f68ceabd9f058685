import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Counselor } from '../../generated/api';
import { CounselorAvatar } from './CounselorAvatar';

/** Indexes into the server's order. These three have contrasting colors. */
const COUNSELOR_INDEXES = { left: 1, center: 0, right: 4 };

/** The illustration of the empty Chat tab: the General counselor between two specialists. */
export function AvatarGroup({ counselors }: { counselors: Counselor[] }): ReactElement {
  return (
    <View className="flex-row items-center">
      <CounselorAvatar avatar={counselors[COUNSELOR_INDEXES.left]?.avatar} size="large" />
      <View className="z-10 -mx-3.5 rounded-full bg-page p-1">
        <CounselorAvatar avatar={counselors[COUNSELOR_INDEXES.center]?.avatar} size="hero" />
      </View>
      <CounselorAvatar avatar={counselors[COUNSELOR_INDEXES.right]?.avatar} size="large" />
    </View>
  );
}
