import { useState } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { RowContent } from '../../components/RowContent';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Schemas } from '../../services/api/types';
import { createThemedStyles, spacing } from '../../theme';

export function FaqItem({ entry }: { entry: Schemas['FaqEntry'] }) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <Touchable
        aria-label={entry.question}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <RowContent
          title={entry.question}
          titleColor={isExpanded ? 'primary' : 'text'}
          trailing={
            <Icon
              name={isExpanded ? 'chevron-up' : 'chevron-down'}
              color="textSecondary"
            />
          }
        />
      </Touchable>
      {isExpanded && (
        <View style={styles.answer}>
          {entry.answer.split(/\n+/).map(paragraph => (
            <Text key={paragraph} color="textSecondary">
              {paragraph}
            </Text>
          ))}
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ isNarrow }) => ({
  answer: {
    gap: spacing.sm,
    paddingHorizontal: isNarrow ? spacing.md : spacing.lg,
    paddingBottom: spacing.lg,
  },
}));
