import { Component } from 'react';

/** Unmounts its children after a render error, and calls `onError`. */
export class ErrorBoundary extends Component {
    state = { hasFailed: false };

    static getDerivedStateFromError() {
        return { hasFailed: true };
    }

    componentDidCatch(error) {
        this.props.onError(error);
    }

    render() {
        return this.state.hasFailed ? null : this.props.children;
    }
}
