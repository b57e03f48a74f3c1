import { useSyncExternalStore } from 'react';
import { Modal, View } from 'react-native';
import { Button } from '../../src/components/Button';
import { Text } from '../../src/components/Text';
import type {
  ConfirmOptions,
  DialogService,
} from '../../src/platform/PlatformServices';
import { createThemedStyles, radii, spacing } from '../../src/theme';
import { createStore } from './createStore';

interface OpenDialog extends ConfirmOptions {
  resolve(isConfirmed: boolean): void;
}

const dialogStore = createStore<OpenDialog | null>(null);

function openDialog(options: ConfirmOptions): Promise<boolean> {
  return new Promise(resolve => dialogStore.setValue({ ...options, resolve }));
}

export const previewDialogs: DialogService = {
  confirm: openDialog,
  shareText: async message => {
    if (
      await openDialog({
        title: 'Share',
        message,
        confirmLabel: 'Copy',
        cancelLabel: 'Close',
      })
    ) {
      await navigator.clipboard.writeText(message);
    }
  },
};

/** Draws the dialogs that a phone's operating system would. */
export function PreviewDialogHost() {
  const styles = useStyles();
  const dialog = useSyncExternalStore(
    dialogStore.subscribe,
    dialogStore.getValue,
  );
  if (!dialog) {
    return null;
  }

  const closeDialog = (isConfirmed: boolean) => {
    dialogStore.setValue(null);
    dialog.resolve(isConfirmed);
  };

  return (
    <Modal
      transparent
      aria-label={dialog.title}
      onRequestClose={() => closeDialog(false)}
    >
      <View style={styles.scrim}>
        <View
          role="alertdialog"
          aria-label={dialog.title}
          style={styles.dialog}
        >
          <Text variant="header" align="center" maxScale={1.3}>
            {dialog.title}
          </Text>
          {dialog.message !== undefined && (
            <Text
              variant="secondary"
              color="textSecondary"
              align="center"
              maxScale={1.3}
            >
              {dialog.message}
            </Text>
          )}
          <View style={styles.buttons}>
            <Button
              label={dialog.confirmLabel}
              variant={dialog.isDestructive ? 'danger' : 'primary'}
              size="compact"
              onPress={() => closeDialog(true)}
            />
            <Button
              label={dialog.cancelLabel ?? 'Cancel'}
              variant="text"
              onPress={() => closeDialog(false)}
            />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xl,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 310,
    gap: spacing.sm,
    padding: spacing.screen,
    borderRadius: radii.dialog,
    backgroundColor: colors.surface,
  },
  buttons: { gap: spacing.xs, marginTop: spacing.sm },
}));
