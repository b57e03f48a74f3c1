import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Text } from '../../components/Text';
import { spacing } from '../../theme';

interface PersonHeadingProps {
  name: string;
  subtitle: string;
  isWearer?: boolean;
}

export function PersonHeading({
  name,
  subtitle,
  isWearer,
}: PersonHeadingProps) {
  return (
    <View style={styles.heading}>
      <Avatar name={name} size={68} isWearer={isWearer} />
      <View style={styles.texts}>
        <Text role="heading" variant="headline" align="center">
          {name}
        </Text>
        <Text variant="secondary" color="textSecondary" align="center">
          {subtitle}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { alignItems: 'center', gap: spacing.sm },
  texts: { alignSelf: 'stretch' },
});
