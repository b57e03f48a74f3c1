import { Fragment, type PropsWithChildren } from 'react';
import { useCircleSelection } from '../contexts/SelectedCircleContext';

/** Remounts a screen for each circle, so no state carries over to another wearer. */
function SelectedCircleLayout({ children }: PropsWithChildren) {
  const { selectedCircle } = useCircleSelection();
  return selectedCircle ? (
    <Fragment key={selectedCircle.id}>{children}</Fragment>
  ) : null;
}

export function renderSelectedCircleLayout({ children }: PropsWithChildren) {
  return <SelectedCircleLayout>{children}</SelectedCircleLayout>;
}
