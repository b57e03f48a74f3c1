import { configure } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';

const TIMEOUT_AFTER_RENDER_ERROR_MS = 1_000;

let renderError: unknown;

// A screen that threw is likely to throw in every test of its file, and each
// would wait out the full timeout for an element that never appears.
afterEach(() => {
  if (renderError) {
    configure({ asyncUtilTimeout: TIMEOUT_AFTER_RENDER_ERROR_MS });
  }
  renderError = undefined;
});

function recordAndRethrow({ error }: FallbackProps): never {
  renderError = error;
  throw error;
}

/** Records a render error, which the app's recovery screen would hide from a test. */
export function RenderErrorRecorder({ children }: PropsWithChildren) {
  return (
    <ErrorBoundary fallbackRender={recordAndRethrow}>{children}</ErrorBoundary>
  );
}

/** The render error of the current test, if there was one. */
export function getRenderError(): unknown {
  return renderError;
}
