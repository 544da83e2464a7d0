import { radius, spacing } from '@baton/design';
import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from './theme';

interface CardProps {
  children: ReactNode;
  isHighlighted?: boolean;
}

/** A bordered group, with a divider between its children. */
export function Card({ children, isHighlighted }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.card, isHighlighted && styles.highlighted]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <View style={styles.divider} />}
            {child}
          </Fragment>
        ))}
    </View>
  );
}

const useStyles = createStyles(colors => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderRadius: radius.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  highlighted: { borderColor: colors.accent },
  divider: { backgroundColor: colors.border, height: 1, marginHorizontal: spacing.lg },
}));
