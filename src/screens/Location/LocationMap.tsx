import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '../../components/Button';
import { FixMap } from '../../components/FixMap';
import { IconButton } from '../../components/IconButton';
import { useExternalLinks } from '../../components/useExternalLinks';
import { useTabBarLayout } from '../../components/useTabBarLayout';
import { usePlatform } from '../../contexts/PlatformContext';
import { useNow } from '../../hooks/useNow';
import type { Schemas } from '../../services/api/types';
import {
  createThemedStyles,
  radii,
  shadows,
  spacing,
  useTheme,
} from '../../theme';
import { isFixStale } from '../../utils/watchState';
import { FixDetails } from './FixDetails';
import { LocateControls } from './LocateControls';

interface LocationMapProps {
  circle: Schemas['Circle'];
  fix: Schemas['Fix'];
  locateRequest: Schemas['LocateRequest'] | null;
  offlineBar: ReactNode;
}

/** The full-screen map, with the fix and its actions in a panel above the tab bar. */
export function LocationMap({
  circle,
  fix,
  locateRequest,
  offlineBar,
}: LocationMapProps) {
  const styles = useStyles();
  const { colors, isNarrow } = useTheme();
  const insets = useSafeAreaInsets();
  const { clearance } = useTabBarLayout();
  const hasMap = Boolean(usePlatform().MapView);
  const isFocused = useIsFocused();
  const { openDirections } = useExternalLinks();
  const now = useNow();
  const [recenterKey, setRecenterKey] = useState(0);
  const [panelHeight, setPanelHeight] = useState(0);

  return (
    <View style={styles.screen}>
      {hasMap && isFocused && <StatusBar style="light" />}
      <FixMap
        fix={fix}
        wearerName={circle.name}
        tone={isFixStale(fix, now) ? 'stale' : 'normal'}
        isInteractive
        recenterKey={recenterKey}
        bottomInset={clearance + panelHeight}
        style={StyleSheet.absoluteFill}
      />
      {hasMap && (
        <LinearGradient
          colors={[colors.scrim, 'transparent']}
          style={[styles.statusBarShade, { height: insets.top * 1.6 }]}
        />
      )}
      <View style={[styles.topBar, { marginTop: insets.top + spacing.md }]}>
        <View style={styles.offlineBar}>{offlineBar}</View>
        {hasMap && (
          <IconButton
            icon="crosshairs-gps"
            label="Recenter the map"
            onPress={() => setRecenterKey(key => key + 1)}
          />
        )}
      </View>
      <View
        style={[styles.panel, { marginBottom: clearance }]}
        onLayout={event => setPanelHeight(event.nativeEvent.layout.height)}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.panelContent}
        >
          <FixDetails fix={fix} wearerName={circle.name} now={now} />
          <LocateControls
            circle={circle}
            request={locateRequest}
            primaryButton={
              <Button
                label="Directions"
                icon={isNarrow ? undefined : 'directions'}
                onPress={() => openDirections(fix)}
              />
            }
          />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, isNarrow }) => ({
  screen: {
    flex: 1,
    justifyContent: 'space-between',
    backgroundColor: colors.background,
  },
  // Keeps the white status bar legible over bright imagery.
  statusBarShade: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  topBar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.sm,
    marginHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  offlineBar: { flex: 1, pointerEvents: 'none' },
  panel: {
    maxHeight: '60%',
    flexShrink: 1,
    marginHorizontal: isNarrow ? spacing.sm : 15,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
    overflow: 'hidden',
  },
  panelContent: {
    gap: isNarrow ? spacing.sm : spacing.md,
    padding: isNarrow ? spacing.md : spacing.lg,
  },
}));
