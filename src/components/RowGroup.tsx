import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles, spacing } from '../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionLabel } from './SectionLabel';
import { Text } from './Text';

interface RowGroupProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'testID'
> {
  label?: string;
  /** Explanatory text under the card. */
  footnote?: string;
  /** Draws a border in place of the shadow, for use on a surface such as a sheet. */
  isOutlined?: boolean;
  children: ReactNode;
}

/** A card of rows with a divider between each two children. */
export function RowGroup({
  label,
  footnote,
  isOutlined = false,
  children,
  ...props
}: RowGroupProps) {
  const styles = useStyles();
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={styles.group}>
      {label !== undefined && <SectionLabel>{label}</SectionLabel>}
      <Card isPadded={false} style={isOutlined && styles.outlined} {...props}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footnote !== undefined && (
        <Text variant="secondary" color="textSecondary" style={styles.footnote}>
          {footnote}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  group: { gap: spacing.sm },
  outlined: { boxShadow: [], borderWidth: 1, borderColor: colors.border },
  footnote: { marginHorizontal: spacing.xs },
}));
