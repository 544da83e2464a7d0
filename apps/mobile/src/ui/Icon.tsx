import type { ColorName } from '@baton/design';
import { createIconSet } from '@react-native-vector-icons/common';
import type { ReactNode } from 'react';

import { ICON_GLYPHS } from './iconGlyphs';
import { useColors } from './theme';

// The material-design-icons package links this font into both native projects.
const MaterialDesignIcons = createIconSet(ICON_GLYPHS, {
  postScriptName: 'MaterialDesignIcons',
  fontFileName: 'MaterialDesignIcons.ttf',
});

export type IconName = keyof typeof ICON_GLYPHS;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** Without a label, screen readers skip the icon. */
  label?: string;
}

export function Icon({ name, size = 22, color = 'textMuted', label }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <MaterialDesignIcons
      name={name}
      size={size}
      color={colors[color]}
      role="img"
      aria-label={label}
      aria-hidden={!label}
    />
  );
}
