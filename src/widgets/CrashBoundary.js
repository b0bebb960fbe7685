import PropTypes from 'prop-types';
import { Component } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { generalStrings } from '../localization';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Reports an error in rendering its children, and offers another try. */
export class CrashBoundary extends Component {
  constructor(props) {
    super(props);
    this.state = { hasCrashed: false };
  }

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    const { onError } = this.props;
    onError(error, 'render');
  }

  render() {
    const { hasCrashed } = this.state;
    const { children } = this.props;
    if (!hasCrashed) return children;
    return (
      <SafeAreaView>
        <EmptyState
          icon="circle-alert"
          title={generalStrings.crashTitle}
          message={generalStrings.crashMessage}
        >
          <Button
            label={generalStrings.tryAgain}
            onPress={() => this.setState({ hasCrashed: false })}
          />
        </EmptyState>
      </SafeAreaView>
    );
  }
}

CrashBoundary.propTypes = { onError: PropTypes.func.isRequired, children: PropTypes.node };
