import PropTypes from 'prop-types';
import { Component } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { layoutStyles } from '../globalStyles';
import { generalStrings } from '../localization';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { PageFrame } from './PageFrame';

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
    const retry = () => this.setState({ hasCrashed: false });
    return (
      <SafeAreaView edges={['top']} style={layoutStyles.fill}>
        <PageFrame
          actions={<Button label={generalStrings.tryAgain} kind="filled" fills onPress={retry} />}
        >
          <EmptyState
            icon="circle-alert"
            title={generalStrings.crashTitle}
            message={generalStrings.crashMessage}
          />
        </PageFrame>
      </SafeAreaView>
    );
  }
}

CrashBoundary.propTypes = { onError: PropTypes.func.isRequired, children: PropTypes.node };
