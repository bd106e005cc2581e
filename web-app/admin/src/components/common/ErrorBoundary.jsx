import { Component } from "react";

/** Confines a rendering error to `children`, so that the page keeps its state. */
class ErrorBoundary extends Component {
	state = { hasError: false };

	static getDerivedStateFromError() {
		return { hasError: true };
	}

	render() {
		return this.state.hasError ? this.props.fallback : this.props.children;
	}
}

export default ErrorBoundary;
