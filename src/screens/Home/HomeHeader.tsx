import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useExternalLinks } from '../../components/useExternalLinks';
import type { Schemas } from '../../services/api/types';
import { sizes, spacing, useTheme } from '../../theme';
import { getFirstName, getHeaderName } from '../../utils/names';

export function HomeHeader({ circle }: { circle: Schemas['Circle'] }) {
  const navigation = useNavigation();
  const { callPhone } = useExternalLinks();
  const { isCompact } = useTheme();

  return (
    <View style={styles.header}>
      <Touchable
        aria-label={`${circle.name}, switch circle`}
        onPress={() => navigation.navigate('Circles')}
        style={styles.wearer}
      >
        {!isCompact && <Avatar name={circle.name} size={48} isWearer />}
        <View style={styles.shrink}>
          <Text variant="secondary" color="textSecondary" maxScale={1.3}>
            Care Circle
          </Text>
          <View style={styles.nameRow}>
            <Text
              variant="header"
              weight="bold"
              color="primary"
              maxScale={1.3}
              numberOfLines={2}
              style={styles.shrink}
            >
              {getHeaderName(circle.name)}
            </Text>
            <Icon name="chevron-down" color="primary" />
          </View>
        </View>
      </Touchable>
      <IconButton
        icon="phone-outline"
        label={`Call ${getFirstName(circle.name)}`}
        onPress={() => callPhone(circle.phone)}
      />
      <IconButton
        icon="account-outline"
        label="Profile"
        onPress={() => navigation.navigate('Profile')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm + 2,
    paddingBottom: spacing.sm,
  },
  wearer: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm + 2,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  shrink: { flexShrink: 1 },
});
