/** Keys in `localStorage` that control the preview. Tests set them too. */
export const PREVIEW_KEYS = {
  /** `granted`, `silent` (granted, but muted) or `denied`; unset before the prompt. */
  notificationPermission: 'preview.notificationPermission',
  pushToken: 'preview.pushToken',
  /** `true` keeps pushes from covering the header. */
  arePushesHidden: 'preview.arePushesHidden',
  /** `true` imitates a build without a map key. */
  isMapMissing: 'preview.isMapMissing',
  /** `2` doubles the type scale. */
  fontScale: 'preview.fontScale',
} as const;

/** Dispatched on `window` after `fontScale` changes, to apply it without a reload. */
export const FONT_SCALE_EVENT = 'preview:fontScale';

export const SECURE_STORAGE_PREFIX = 'secure.';
