import { Component } from 'react';

/** Shows `fallback` after a render error, until its key changes. */
export class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    render() {
        return this.state.hasFailed ? this.props.fallback : this.props.children;
    }
}
