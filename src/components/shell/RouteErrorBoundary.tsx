import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';
import { ScrollContent } from '../ui/ScrollContent';

/** Wraps each route rather than the root layout, so that the stores keep unsaved data through a render error. */
export class RouteErrorBoundary extends Component<
  PropsWithChildren<{ isTab?: boolean }>,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <Screen title="Raidbook" isTab={this.props.isTab}>
        <ScrollContent>
          <EmptyState
            icon={TriangleAlert}
            title="Something went wrong"
            message="This screen could not be shown. Your matches have not been changed."
          >
            <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
          </EmptyState>
        </ScrollContent>
      </Screen>
    );
  }
}
