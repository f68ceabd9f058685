import { createAvatar } from '@dicebear/core';
import * as thumbs from '@dicebear/thumbs';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import type { Avatar } from '../../generated/api';

const DIAMETERS = { button: 28, header: 36, row: 44, card: 52, large: 60, hero: 84 };

interface CounselorAvatarProps {
  /** Undefined shows an empty circle while the counselor loads. */
  avatar: Avatar | undefined;
  size?: keyof typeof DIAMETERS;
}

function createAvatarSvg({ backgroundColor, shapeColor, eyes, mouth }: Avatar): string {
  return createAvatar(thumbs, {
    seed: shapeColor,
    backgroundColor: [backgroundColor],
    shapeColor: [shapeColor],
    eyes: [eyes],
    mouth: [mouth],
    eyesColor: ['ffffff'],
    mouthColor: ['ffffff'],
    shapeRotation: [-6, 6],
    shapeOffsetX: [0],
    shapeOffsetY: [0],
    faceRotation: [-10, 10],
    faceOffsetX: [-4, 4],
    faceOffsetY: [-5],
    scale: 72,
    translateY: 12,
    // The View clips instead. DiceBear's mask has one id, which collides between avatars in a browser.
    clip: false,
  }).toString();
}

/** Decorative: the counselor's name is always beside it. */
export function CounselorAvatar({ avatar, size = 'row' }: CounselorAvatarProps): ReactElement {
  const svg = useMemo(() => avatar && createAvatarSvg(avatar), [avatar]);
  const dimensions = { width: DIAMETERS[size], height: DIAMETERS[size] };
  return (
    <View aria-hidden className="overflow-hidden rounded-full" style={dimensions}>
      {svg ? <SvgXml xml={svg} {...dimensions} /> : <View className="flex-1 bg-border" />}
    </View>
  );
}
