import { Component } from 'react';
import FailureScreen from './FailureScreen';

export default class RenderErrorBoundary extends Component {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    if (!this.state.hasFailed) return this.props.children;
    return <FailureScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
